import * as SecureStore from 'expo-secure-store';
import { createSecretStore } from './createSecretStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('stores a secret so that a locked phone can read it and no backup holds it', async () => {
  await createSecretStore().set('identity', 'c0ffee');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('identity', 'c0ffee', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('rejects for an unreadable secret instead of reporting it absent', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(createSecretStore().get('identity')).rejects.toThrow('User interaction is not allowed');
});

test('deletes a secret by its key', async () => {
  await createSecretStore().delete('identity');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('identity', expect.anything());
});

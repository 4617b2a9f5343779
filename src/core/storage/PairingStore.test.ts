import { FakeProcess } from '../../../dev/fakes/FakeProcess';
import { FakeDatabase } from '../../../dev/fakes/system/FakeDatabase';
import { FakeSecretStore } from '../../../dev/fakes/system/FakeSecretStore';
import { loadSqlJsInNode } from '../../../dev/fakes/system/loadSqlJsInNode';
import { createPairedDevice } from './createPairedDevice';
import { openStorage } from './openStorage';

const OLD_SECRET = new Uint8Array(32).fill(1);
const NEW_SECRET = new Uint8Array(32).fill(2);

beforeEach(() => {
  jest.useFakeTimers();
});

/** Returns a store that has one parent, and has not read its secret yet. */
async function openStoreWithParent() {
  const process = new FakeProcess();
  const platform = {
    database: new FakeDatabase(process, loadSqlJsInNode),
    secretStore: new FakeSecretStore(process),
  };
  const identity = { remoteDeviceId: 'deviceId', remotePublicKey: 'publicKey' };
  const parent = { ...createPairedDevice(identity, 'Kitchen'), parentPremium: false };
  await (await openStorage(platform, jest.fn())).parents.savePairing(parent, OLD_SECRET);
  const { parents } = await openStorage(platform, jest.fn());
  return { parents, parent, secretStore: platform.secretStore };
}

function delayNextRead(secretStore: FakeSecretStore) {
  jest.spyOn(secretStore, 'get').mockImplementationOnce((key) => {
    const value = secretStore.entries.get(key) ?? null;
    return new Promise((resolve) => setTimeout(() => resolve(value), 1_000));
  });
}

test('keeps a pairing whose secret cannot be read', async () => {
  const { parents, parent, secretStore } = await openStoreWithParent();
  secretStore.isReadable = false;
  await expect(parents.getSecret(parent)).rejects.toThrow('unreadable');
  expect(parents.isPaired(parent.id)).toBe(true);

  secretStore.isReadable = true;

  expect(await parents.getSecret(parent)).toEqual(OLD_SECRET);
});

test('keeps a new secret that is saved during a slow read', async () => {
  const { parents, parent, secretStore } = await openStoreWithParent();
  delayNextRead(secretStore);

  await Promise.all([
    parents.getSecret(parent),
    parents.savePairing(parent, NEW_SECRET),
    jest.runAllTimersAsync(),
  ]);

  expect(await parents.getSecret(parent)).toEqual(NEW_SECRET);
});

test('does not restore a secret that is deleted during a slow read', async () => {
  const { parents, parent, secretStore } = await openStoreWithParent();
  delayNextRead(secretStore);

  await Promise.all([parents.getSecret(parent), parents.deleteSecret(parent.id), jest.runAllTimersAsync()]);

  expect(await parents.getSecret(parent)).toBeNull();
});

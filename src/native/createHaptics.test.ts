import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { Vibration } from 'react-native';
import { createHaptics } from './createHaptics';

jest.mock('expo-haptics');
jest.useFakeTimers();

test("plays the system's error feedback", () => {
  jest.mocked(notificationAsync).mockResolvedValueOnce();

  createHaptics({ logError: jest.fn() }).playFeedback('error');

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Error);
});

test('logs feedback that the device cannot play', async () => {
  const logger = { logError: jest.fn() };
  jest.mocked(selectionAsync).mockRejectedValueOnce(new Error('No vibrator'));

  createHaptics(logger).playFeedback('selection');
  await jest.runAllTimersAsync();

  expect(logger.logError).toHaveBeenCalledWith('playFeedback', new Error('No vibrator'));
});

test("vibrates for longer than Android's limit for touch feedback", () => {
  createHaptics({ logError: jest.fn() }).vibrate();

  expect(Vibration.vibrate).toHaveBeenCalledWith(1_200);
});

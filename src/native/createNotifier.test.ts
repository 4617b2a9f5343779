import { nativeNotifyKit } from '../../test/support/native/nativeNotifyKit';
import { Platform } from 'react-native';
import notifee, { AlarmType, AndroidImportance } from 'react-native-notify-kit';
import type { SystemNotification } from '../core/platform/Notifier';
import { createNotifier } from './createNotifier';

const NOTIFICATION: SystemNotification = {
  id: 'watchdog-0',
  channel: 'watchdog',
  channelName: 'Monitoring stopped',
  title: 'Monitoring stopped',
  body: 'Open the app.',
};

afterEach(() => jest.clearAllMocks());

async function displayNotification(overrides: Partial<SystemNotification>) {
  await createNotifier().display({ ...NOTIFICATION, ...overrides });
  return nativeNotifyKit.displayNotification.mock.lastCall?.[0];
}

test("keeps markup in a camera's name as text", async () => {
  const notification = await displayNotification({ title: '<b>Tom & Mia</b>', body: '<b>Tom & Mia</b>' });

  const expectedText = Platform.select({
    ios: '<b>Tom & Mia</b>',
    android: '&lt;b&gt;Tom &amp; Mia&lt;/b&gt;',
  });
  expect(notification).toMatchObject({ title: expectedText, body: expectedText });
});

test('displays a notification with an empty body', async () => {
  await expect(displayNotification({ body: '' })).resolves.toMatchObject({ id: 'watchdog-0' });
});

test('marks a watchdog notification so that it passes Focus and Do Not Disturb', async () => {
  const notification = await displayNotification({ channel: 'watchdog' });

  const urgency = Platform.select<unknown>({
    ios: notification?.ios?.interruptionLevel,
    android: notification?.android?.category,
  });
  expect(urgency).toBe(Platform.select({ ios: 'timeSensitive', android: 'alarm' }));
});

test.each([
  ['watchdog', Platform.select({ ios: 'alarm.wav', android: 'alarm' })],
  ['alert', 'default'],
  ['alarm', Platform.select({ ios: 'alarm.wav', android: undefined })],
] as const)('the %s channel has the sound %s', async (channel, expectedSound) => {
  const notification = await displayNotification({ channel });

  const androidChannel = nativeNotifyKit.createChannel.mock.lastCall?.[0];
  expect(Platform.select({ ios: notification?.ios?.sound, android: androidChannel?.sound })).toBe(
    expectedSound,
  );
});

test('creates a high-importance channel with the translated name on Android', async () => {
  await displayNotification({ channel: 'alert', channelName: 'Hinweise' });

  const expectedChannel = { id: 'alert', name: 'Hinweise', importance: AndroidImportance.HIGH };
  const expectedCalls = Platform.select({ ios: [], android: [[expect.objectContaining(expectedChannel)]] });
  expect(nativeNotifyKit.createChannel.mock.calls).toEqual(expectedCalls);
});

test('schedules with the alarm type that Doze does not delay', async () => {
  const timestamp = Date.now() + 60_000;

  await createNotifier().schedule(NOTIFICATION, timestamp);

  expect(nativeNotifyKit.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'watchdog-0' }),
    expect.objectContaining({ timestamp, alarmManager: { type: AlarmType.SET_ALARM_CLOCK } }),
  );
});

test('a displayed notification replaces a scheduled one with the same id', async () => {
  const cancelTrigger = jest.spyOn(notifee, 'cancelTriggerNotification');

  await createNotifier().display(NOTIFICATION);

  expect(cancelTrigger).toHaveBeenCalledWith('watchdog-0');
});

test('a scheduled notification replaces a displayed one with the same id', async () => {
  const cancelDisplayed = jest.spyOn(notifee, 'cancelDisplayedNotification');

  await createNotifier().schedule(NOTIFICATION, Date.now() + 60_000);

  expect(cancelDisplayed).toHaveBeenCalledWith('watchdog-0');
});

test('cancels a notification by its id', async () => {
  const cancelNotification = jest.spyOn(notifee, 'cancelNotification');

  await createNotifier().cancel('watchdog-0');

  expect(cancelNotification).toHaveBeenCalledWith('watchdog-0');
});

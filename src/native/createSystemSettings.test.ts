import { nativeNotifyKit } from '../../test/support/native/nativeNotifyKit';
import { setOperatingSystem } from '../../test/support/native/setOperatingSystem';
import { Linking, Platform } from 'react-native';
import notifee, { AndroidNotificationSetting } from 'react-native-notify-kit';
import { createSystemSettings } from './createSystemSettings';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'en-US' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

test("lists the language tags in the user's order", () => {
  expect(createSystemSettings().getLanguageTags()).toEqual(['de-CH', 'en-US']);
});

test("reads the system's clock format", () => {
  expect(createSystemSettings().uses24HourClock()).toBe(true);
});

test('only Android can refuse exact alarms', async () => {
  nativeNotifyKit.getNotificationSettings.mockResolvedValueOnce({
    android: { alarm: AndroidNotificationSetting.DISABLED },
  });

  const canSchedule = await createSystemSettings().canScheduleExactAlarms();

  expect(canSchedule).toBe(Platform.select({ ios: true, android: false }));
});

test.each([
  ['notifications', 'openNotificationSettings'],
  ['exactAlarms', 'openAlarmPermissionSettings'],
  ['batteryOptimization', 'openBatteryOptimizationSettings'],
] as const)('Android: opens the %s page with %s', async (page, method) => {
  setOperatingSystem('android');
  const openPage = jest.spyOn(notifee, method).mockResolvedValue();

  await createSystemSettings().openPage(page);

  expect(openPage).toHaveBeenCalledTimes(1);
});

test("iOS: opens the app's settings for notifications", async () => {
  setOperatingSystem('ios');

  await createSystemSettings().openPage('notifications');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

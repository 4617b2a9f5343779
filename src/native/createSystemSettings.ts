import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';
import notifee, { AndroidNotificationSetting } from 'react-native-notify-kit';
import type { SettingsPage, SystemSettings } from '../core/platform/SystemSettings';

const ANDROID_PAGE_OPENERS: Record<SettingsPage, () => Promise<void>> = {
  app: () => Linking.openSettings(),
  notifications: () => notifee.openNotificationSettings(),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  batteryOptimization: () => notifee.openBatteryOptimizationSettings(),
};

export function createSystemSettings(): SystemSettings {
  const isIos = Platform.OS === 'ios';
  return {
    operatingSystem: isIos ? 'ios' : 'android',
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
    async canScheduleExactAlarms() {
      const { android } = await notifee.getNotificationSettings();
      return android.alarm !== AndroidNotificationSetting.DISABLED;
    },
    isBatteryOptimizationEnabled: isBatteryOptimizationEnabledAsync,
    openPage: (page) => (isIos ? Linking.openSettings() : ANDROID_PAGE_OPENERS[page]()),
  };
}

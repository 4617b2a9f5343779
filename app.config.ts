import type { ExpoConfig } from 'expo/config';
import englishStrings from './src/i18n/system/en.json';

const APPLICATION_ID = 'com.privatebabymonitor.app';
const BACKGROUND_COLOR = '#0B0E17';
export const SPLASH_SCREEN = {
  image: './assets/icons/splash.png',
  imageWidth: 192,
  backgroundColor: BACKGROUND_COLOR,
};
const ACCENT_COLOR = '#F5BD6F';
const LANGUAGES = ['en', 'es', 'fr', 'de', 'pt', 'ja', 'zh-Hans'];

// docs/phones.md gives the reason for each permission.
const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.CHANGE_WIFI_MULTICAST_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_CAMERA',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];

const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY', // react-native-notify-kit
  'android.permission.CHANGE_NETWORK_STATE', // react-native-tcp-socket
  'android.permission.READ_EXTERNAL_STORAGE', // expo-file-system
  'android.permission.SYSTEM_ALERT_WINDOW', // Expo's project template
  'android.permission.USE_BIOMETRIC', // androidx.biometric, through expo-secure-store
  'android.permission.USE_FINGERPRINT', // androidx.biometric, through expo-secure-store
  'android.permission.WRITE_EXTERNAL_STORAGE', // expo-file-system
  'android.permission.WRITE_SETTINGS', // expo-brightness
];

const config: ExpoConfig = {
  name: englishStrings.android.app_name,
  slug: 'private-baby-monitor',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icons/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./src/i18n/system/${language}.json`])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: {
      NSBonjourServices: ['_nursery._tcp'],
      NSCameraUsageDescription: englishStrings.ios.NSCameraUsageDescription,
      NSLocalNetworkUsageDescription: englishStrings.ios.NSLocalNetworkUsageDescription,
      NSMicrophoneUsageDescription: englishStrings.ios.NSMicrophoneUsageDescription,
      UIBackgroundModes: ['audio'],
    },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      backgroundColor: BACKGROUND_COLOR,
      backgroundImage: './assets/icons/adaptive-background.png',
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
  },
  plugins: [
    // The iOS 27 SDK requires the UIKit scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    // Android crops the splash image to a circle of 192 dp.
    ['expo-splash-screen', SPLASH_SCREEN],
    ['expo-status-bar', { style: 'light' }],
    './plugins/withAndroidResources.ts',
    './plugins/withForegroundService.ts',
    './plugins/withIosSounds.ts',
    './plugins/withIosSourceMap.ts',
    './plugins/withOptionalHardware.ts',
    './plugins/withoutDeviceTransfer.ts',
    './plugins/withoutLibraryComponents.ts',
  ],
};

export default config;

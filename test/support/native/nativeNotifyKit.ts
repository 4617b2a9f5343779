import { NativeModules } from 'react-native';
import type { AndroidChannel, Notification } from 'react-native-notify-kit';

const AUTHORIZED_SETTINGS = { authorizationStatus: 1, android: { alarm: 1 } };

/** The native side of react-native-notify-kit. The library's JavaScript, which validates every option, is real. */
export const nativeNotifyKit = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getConstants: () => ({ ANDROID_API_LEVEL: 36 }),
  createChannel: jest.fn<Promise<void>, [AndroidChannel]>(() => Promise.resolve()),
  displayNotification: jest.fn<Promise<void>, [Notification]>(() => Promise.resolve()),
  createTriggerNotification: jest.fn(() => Promise.resolve()),
  cancelAllNotificationsWithIds: jest.fn(() => Promise.resolve()),
  cancelNotification: jest.fn(() => Promise.resolve()),
  cancelDisplayedNotification: jest.fn(() => Promise.resolve()),
  cancelTriggerNotification: jest.fn(() => Promise.resolve()),
  getNotificationSettings: jest.fn(() => Promise.resolve<object>(AUTHORIZED_SETTINGS)),
  requestPermission: jest.fn(() => Promise.resolve<object>(AUTHORIZED_SETTINGS)),
};

NativeModules.NotifeeApiModule = nativeNotifyKit;

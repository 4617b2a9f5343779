import { NativeModules } from 'react-native';

/** The native side of react-native-background-actions. The library's JavaScript is real. */
export const nativeBackgroundActions = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  start: jest.fn(() => Promise.resolve()),
  stop: jest.fn(() => Promise.resolve()),
  updateNotification: jest.fn(() => Promise.resolve()),
};

NativeModules.RNBackgroundActions = nativeBackgroundActions;

import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { advanceScreens } from './advanceScreens';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/**
 * Gives the app that is rendered next Android's Back button, and returns the function that presses it.
 * As on Android, the latest listener is called first, and the app exits unless a listener returns true.
 */
export function installAndroidBack() {
  const listeners = new Set<BackListener>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return async function pressBack() {
    const result = { hasExited: true };
    const event = { type: 'hardwareBackPress', timeStamp: performance.now() };
    act(() => {
      result.hasExited = ![...listeners].reverse().some((listener) => listener(event));
    });
    await advanceScreens();
    return result;
  };
}

import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Platform } from 'react-native';
import type { Display } from '../core/platform/Display';
import type { Logger } from '../core/platform/Logger';
import { logRejection } from '../core/runtime/logRejection';
import { SerialQueue } from '../core/runtime/SerialQueue';

const KEEP_AWAKE_TAG = 'monitor';

function isAppActive(): boolean {
  return AppState.currentState === 'active';
}

/** Stores each request, and applies it whenever the app is active: in the background Android may have no window. */
export function createDisplay(logger: Logger): Display {
  const queue = new SerialQueue();
  let isKeepAwakeEnabled = false;
  let requestedBrightness: number | null = null;
  let userBrightness: number | null = null;

  async function applyKeepAwake(): Promise<void> {
    if (!isAppActive()) return;
    // expo-keep-awake ignores an active tag, even after Android has replaced the window.
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
    if (isKeepAwakeEnabled) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  }

  async function applyAndroidBrightness(): Promise<void> {
    if (!isAppActive()) return;
    if (requestedBrightness === null) await Brightness.restoreSystemBrightnessAsync();
    else await Brightness.setBrightnessAsync(requestedBrightness);
  }

  // iOS has one brightness for all apps, so the user's value is also restored while the app is not active.
  async function applyIosBrightness(): Promise<void> {
    const brightness = isAppActive() ? requestedBrightness : null;
    if (brightness !== null) {
      userBrightness ??= await Brightness.getBrightnessAsync();
      await Brightness.setBrightnessAsync(brightness);
    } else if (userBrightness !== null) {
      await Brightness.setBrightnessAsync(userBrightness);
      userBrightness = null;
    }
  }

  const applyBrightness = Platform.OS === 'ios' ? applyIosBrightness : applyAndroidBrightness;

  AppState.addEventListener('change', () => {
    logRejection(logger, 'applyBrightness', queue.enqueue(applyBrightness));
    logRejection(logger, 'applyKeepAwake', queue.enqueue(applyKeepAwake));
  });

  return {
    setKeepAwake(isEnabled) {
      isKeepAwakeEnabled = isEnabled;
      return queue.enqueue(applyKeepAwake);
    },
    setBrightness(brightness) {
      requestedBrightness = brightness;
      return queue.enqueue(applyBrightness);
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}

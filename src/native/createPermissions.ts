import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';
import { AppState, Platform } from 'react-native';
import notifee, { AuthorizationStatus, type NotificationSettings } from 'react-native-notify-kit';
import type Zeroconf from 'react-native-zeroconf';
import { SERVICE_TYPE } from '../core/platform/Discovery';
import type { PermissionName, Permissions, PermissionStatus } from '../core/platform/Permissions';

const NOTIFICATION_PROMPT_API_LEVEL = 33;

interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

function createCapturePermission(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): Permission {
  function toStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  }

  return {
    getStatus: async () => toStatus(await getResponse()),
    async request() {
      // Android pauses the app for every request, even of a granted permission.
      const { granted } = await getResponse();
      return granted ? 'granted' : toStatus(await requestResponse());
    },
  };
}

function createNotificationPermission(): Permission {
  // Android reports DENIED before its first prompt too.
  let canPromptOnAndroid = Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PROMPT_API_LEVEL;

  function toStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
    return canPromptOnAndroid ? 'undetermined' : 'denied';
  }

  return {
    getStatus: async () => toStatus(await notifee.getNotificationSettings()),
    async request() {
      const settings = await notifee.requestPermission();
      canPromptOnAndroid = false;
      return toStatus(settings);
    },
  };
}

function waitUntilActive(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

function createLocalNetworkPermission(zeroconf: Zeroconf): Permission {
  async function checkAccess(): Promise<PermissionStatus> {
    const result = await zeroconf.checkLocalNetworkAccess({
      type: SERVICE_TYPE.name,
      protocol: SERVICE_TYPE.protocol,
    });
    // `unknown` means no refusal and no answer, as without Wi-Fi, which the app reports separately.
    if (result !== 'denied') return 'granted';
    if (AppState.currentState === 'active') return 'denied';
    // The check also times out as denied while the prompt is open, during which the app is inactive.
    await waitUntilActive();
    return checkAccess();
  }

  return {
    // iOS has no query, and an earlier answer is stale once the user has been in Settings.
    getStatus: () => Promise.resolve(Platform.OS === 'ios' ? 'undetermined' : 'granted'),
    request: checkAccess,
  };
}

export function createPermissions(zeroconf: Zeroconf): Permissions {
  const permissions: Record<PermissionName, Permission> = {
    camera: createCapturePermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
    microphone: createCapturePermission(
      Camera.getMicrophonePermissionsAsync,
      Camera.requestMicrophonePermissionsAsync,
    ),
    localNetwork: createLocalNetworkPermission(zeroconf),
    notifications: createNotificationPermission(),
  };
  return {
    getStatus: (name) => permissions[name].getStatus(),
    request: (name) => permissions[name].request(),
  };
}

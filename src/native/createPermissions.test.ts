import { installAppState } from '../../test/support/native/installAppState';
import { nativeNotifyKit } from '../../test/support/native/nativeNotifyKit';
import { nativeZeroconf } from '../../test/support/native/nativeZeroconf';
import { setOperatingSystem } from '../../test/support/native/setOperatingSystem';
import { Camera, PermissionStatus } from 'expo-camera';
import { Platform } from 'react-native';
import { AuthorizationStatus } from 'react-native-notify-kit';
import Zeroconf from 'react-native-zeroconf';
import { createPermissions } from './createPermissions';

const DENIED_SETTINGS = { authorizationStatus: AuthorizationStatus.DENIED };

jest.useFakeTimers();

afterEach(() => jest.clearAllMocks());

function createResponse(status: PermissionStatus, canAskAgain: boolean) {
  return { status, canAskAgain, granted: status === PermissionStatus.GRANTED, expires: 'never' as const };
}

function setAndroidApiLevel(apiLevel: number) {
  setOperatingSystem('android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

describe('camera and microphone', () => {
  test.each([
    [PermissionStatus.UNDETERMINED, true, 'undetermined'],
    [PermissionStatus.GRANTED, true, 'granted'],
    [PermissionStatus.DENIED, true, 'undetermined'],
    [PermissionStatus.DENIED, false, 'denied'],
  ])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
    jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(createResponse(status, canAskAgain));

    await expect(createPermissions(new Zeroconf()).getStatus('camera')).resolves.toBe(expected);
  });

  test("a request resolves with the user's answer", async () => {
    jest
      .spyOn(Camera, 'getMicrophonePermissionsAsync')
      .mockResolvedValue(createResponse(PermissionStatus.UNDETERMINED, true));
    jest
      .spyOn(Camera, 'requestMicrophonePermissionsAsync')
      .mockResolvedValue(createResponse(PermissionStatus.DENIED, false));

    await expect(createPermissions(new Zeroconf()).request('microphone')).resolves.toBe('denied');
  });

  test('a granted permission is not requested from the system again', async () => {
    jest
      .spyOn(Camera, 'getCameraPermissionsAsync')
      .mockResolvedValue(createResponse(PermissionStatus.GRANTED, true));
    const requestPermission = jest.spyOn(Camera, 'requestCameraPermissionsAsync');

    await createPermissions(new Zeroconf()).request('camera');

    expect(requestPermission).not.toHaveBeenCalled();
  });
});

describe('notifications', () => {
  test.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
  ])('iOS: authorizationStatus %d is %s', async (authorizationStatus, expected) => {
    setOperatingSystem('ios');
    nativeNotifyKit.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });

    await expect(createPermissions(new Zeroconf()).getStatus('notifications')).resolves.toBe(expected);
  });

  test.each([
    [33, 'undetermined'],
    [32, 'denied'],
  ])('Android API level %d: disabled notifications are %s before a request', async (apiLevel, expected) => {
    setAndroidApiLevel(apiLevel);
    nativeNotifyKit.getNotificationSettings.mockResolvedValueOnce(DENIED_SETTINGS);

    await expect(createPermissions(new Zeroconf()).getStatus('notifications')).resolves.toBe(expected);
  });

  test('Android: a refused request is denied', async () => {
    setAndroidApiLevel(33);
    nativeNotifyKit.requestPermission.mockResolvedValueOnce(DENIED_SETTINGS);

    await expect(createPermissions(new Zeroconf()).request('notifications')).resolves.toBe('denied');
  });
});

describe('local network', () => {
  test('the status is read without the check, which would prompt', async () => {
    const status = await createPermissions(new Zeroconf()).getStatus('localNetwork');

    expect(status).toBe(Platform.select({ ios: 'undetermined', android: 'granted' }));
    expect(nativeZeroconf.checkLocalNetworkAccess).not.toHaveBeenCalled();
  });

  test.each([
    ['granted', 'granted'],
    ['unknown', 'granted'],
    ['denied', 'denied'],
  ])('iOS: a request with the check result %s is %s', async (result, expected) => {
    setOperatingSystem('ios');
    installAppState();
    nativeZeroconf.checkLocalNetworkAccess.mockResolvedValueOnce(result);

    await expect(createPermissions(new Zeroconf()).request('localNetwork')).resolves.toBe(expected);
  });

  test('iOS: the status is undetermined after a refusal, so that it is checked again', async () => {
    setOperatingSystem('ios');
    installAppState();
    nativeZeroconf.checkLocalNetworkAccess.mockResolvedValueOnce('denied');
    const permissions = createPermissions(new Zeroconf());

    await permissions.request('localNetwork');

    await expect(permissions.getStatus('localNetwork')).resolves.toBe('undetermined');
  });

  test('iOS: a user who allows access after the check has timed out is granted', async () => {
    setOperatingSystem('ios');
    const setAppState = installAppState();
    nativeZeroconf.checkLocalNetworkAccess.mockResolvedValueOnce('denied');
    const result = createPermissions(new Zeroconf()).request('localNetwork');
    setAppState('inactive');
    await jest.runAllTimersAsync();

    setAppState('active');

    await expect(result).resolves.toBe('granted');
  });
});

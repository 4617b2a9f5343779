import { PermissionsAndroid, Platform } from 'react-native';
import type { CameraOptics } from '../../modules/camera-optics';
import { nativeCameraOptics } from '../../test/support/native/localModules';
import { nativeWebRtc } from '../../test/support/native/nativeWebRtc';
import { createMediaCapture } from './createMediaCapture';

const CONSTRAINTS = { deviceId: '0', width: 1280, height: 720, frameRate: 24 };
const MAIN_CAMERA: CameraOptics = {
  deviceId: '0',
  facing: 'back',
  isVirtual: false,
  fieldOfViewDegrees: 70,
  maxZoom: 8,
  formats: [{ width: 1280, height: 720, maxFrameRate: 30 }],
};

function setPermission(isGranted: boolean) {
  nativeWebRtc.requestPermission.mockResolvedValue(isGranted);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(isGranted ? 'granted' : 'denied');
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(true);
});

test('lists only the cameras that WebRTC can open', async () => {
  nativeCameraOptics.listCameras.mockResolvedValueOnce([MAIN_CAMERA, { ...MAIN_CAMERA, deviceId: '4' }]);

  await expect(createMediaCapture().listCameras()).resolves.toEqual([MAIN_CAMERA]);
});

test('reports a missing field of view as null', async () => {
  nativeCameraOptics.listCameras.mockResolvedValueOnce([{ ...MAIN_CAMERA, fieldOfViewDegrees: undefined }]);

  const [camera] = await createMediaCapture().listCameras();

  expect(camera?.fieldOfViewDegrees).toBeNull();
});

test('opens the requested camera and format, without the microphone', async () => {
  await createMediaCapture().openCamera(CONSTRAINTS);

  expect(nativeWebRtc.getUserMedia.mock.lastCall?.[0]).toEqual({
    video: expect.objectContaining(CONSTRAINTS),
  });
});

test('rejects when the permission is denied', async () => {
  setPermission(false);

  await expect(createMediaCapture().openCamera(CONSTRAINTS)).rejects.toMatchObject({ name: 'SecurityError' });
});

test("leaves the caller's constraints unchanged", async () => {
  const camera = await createMediaCapture().openCamera(CONSTRAINTS);
  const constraints = { ...CONSTRAINTS };

  await camera.applyConstraints(constraints);
  await camera.applyConstraints(constraints);

  expect(constraints).toEqual(CONSTRAINTS);
});

test('attaches the zoom frame processor only on Android', async () => {
  await createMediaCapture().openCamera(CONSTRAINTS);

  const expectedCalls = Platform.select({ android: [['video-track', ['zoom']]], ios: [] });
  expect(nativeWebRtc.mediaStreamTrackSetVideoEffects.mock.calls).toEqual(expectedCalls);
});

test('zooms the new camera after a switch', async () => {
  const camera = await createMediaCapture().openCamera(CONSTRAINTS);
  await camera.applyConstraints({ ...CONSTRAINTS, deviceId: '2' });

  await camera.setZoom(3);

  expect(nativeCameraOptics.setZoom).toHaveBeenCalledWith('2', 3);
});

test('zooms the previous camera after a failed switch', async () => {
  const camera = await createMediaCapture().openCamera(CONSTRAINTS);
  nativeWebRtc.mediaStreamTrackApplyConstraints.mockRejectedValueOnce(new Error('Error switching camera'));
  await Promise.allSettled([camera.applyConstraints({ ...CONSTRAINTS, deviceId: '2' })]);

  await camera.setZoom(3);

  expect(nativeCameraOptics.setZoom).toHaveBeenCalledWith('0', 3);
});

test('frees the native track and its stream on release', async () => {
  const camera = await createMediaCapture().openCamera(CONSTRAINTS);

  camera.release();

  expect(nativeWebRtc.mediaStreamTrackRelease).toHaveBeenCalledWith('video-track');
  expect(nativeWebRtc.mediaStreamRelease).toHaveBeenCalledWith('capture-stream');
});

test('turns off every filter for unprocessed audio', async () => {
  await createMediaCapture().openMicrophone('unprocessed');

  expect(nativeWebRtc.getUserMedia.mock.lastCall?.[0]).toEqual({
    audio: {
      googAutoGainControl: false,
      googEchoCancellation: false,
      googHighpassFilter: false,
      googNoiseSuppression: false,
    },
  });
});

test("keeps WebRTC's default filters for voice", async () => {
  await createMediaCapture().openMicrophone('voice');

  expect(nativeWebRtc.getUserMedia.mock.lastCall?.[0]).toEqual({ audio: {} });
});

import { Platform } from 'react-native';
import { mediaDevices, type MediaStreamTrack } from 'react-native-webrtc';
import * as z from 'zod';
import { cameraOpticsModule, ZOOM_EFFECT_NAME } from '../../modules/camera-optics';
import type {
  AudioProcessing,
  CameraDescriptor,
  CameraSource,
  CaptureConstraints,
  MediaCapture,
} from '../core/platform/MediaCapture';
import type { MediaKind } from '../core/platform/WebRtc';

// Android reads only these legacy keys, which the library's types omit. iOS ignores audio constraints.
const AUDIO_CONSTRAINTS: Record<AudioProcessing, object> = {
  unprocessed: {
    googAutoGainControl: false,
    googEchoCancellation: false,
    googHighpassFilter: false,
    googNoiseSuppression: false,
  },
  voice: {},
};

const deviceListSchema = z.array(z.object({ deviceId: z.string() }));

interface OpenTrack {
  track: MediaStreamTrack;
  release: () => void;
}

// One kind per call: a combined request resolves with one track when one permission is denied.
async function openTrack(kind: MediaKind, constraints: object): Promise<OpenTrack> {
  const stream = await mediaDevices.getUserMedia({ [kind]: constraints });
  const [track] = stream.getTracks();
  if (!track) {
    stream.release();
    throw new Error(`getUserMedia returned no track of kind ${kind}`);
  }
  return {
    track,
    release() {
      track.stop();
      stream.release();
    },
  };
}

async function listCameras(): Promise<CameraDescriptor[]> {
  const [cameras, devices] = await Promise.all([
    cameraOpticsModule.listCameras(),
    mediaDevices.enumerateDevices(),
  ]);
  const openableDeviceIds = deviceListSchema.parse(devices).map(({ deviceId }) => deviceId);
  return cameras
    .filter(({ deviceId, formats }) => openableDeviceIds.includes(deviceId) && formats.length > 0)
    .map((camera) => ({ ...camera, fieldOfViewDegrees: camera.fieldOfViewDegrees ?? null }));
}

async function openCamera(initialConstraints: CaptureConstraints): Promise<CameraSource> {
  const { track, release } = await openTrack('video', initialConstraints);
  if (Platform.OS === 'android') track._setVideoEffect(ZOOM_EFFECT_NAME);
  let { deviceId } = initialConstraints;

  return {
    track,
    release,
    async applyConstraints(constraints) {
      // applyConstraints writes facingMode into its argument, so it gets a copy.
      await track.applyConstraints({ ...constraints });
      deviceId = constraints.deviceId;
    },
    setZoom: (zoom) => cameraOpticsModule.setZoom(deviceId, zoom),
  };
}

export function createMediaCapture(): MediaCapture {
  return {
    listCameras,
    openCamera,
    openMicrophone: (processing) => openTrack('audio', AUDIO_CONSTRAINTS[processing]),
  };
}

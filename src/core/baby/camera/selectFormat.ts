import { QUALITIES, type Quality } from '../../models/cameraSettings';
import type { CameraDescriptor, CameraFormat, CaptureConstraints } from '../../platform/MediaCapture';

const PREFERRED_ASPECT_RATIO = 16 / 9;

const QUALITY_TARGETS: Record<Quality, { height: number; frameRate: number }> = {
  low: { height: 480, frameRate: 15 },
  medium: { height: 720, frameRate: 24 },
  high: { height: 1080, frameRate: 30 },
};

/** Returns `requestedQuality`, or the highest level below it that `camera` supports. */
export function selectQuality(camera: CameraDescriptor, requestedQuality: Quality): Quality {
  const candidates = QUALITIES.slice(0, QUALITIES.indexOf(requestedQuality) + 1).reverse();
  return candidates.find((quality) => listSufficientFormats(camera, quality).length > 0) ?? 'low';
}

/** Chooses one of the camera's own formats, because an unsupported size silently becomes another one. */
export function selectConstraints(camera: CameraDescriptor, quality: Quality): CaptureConstraints {
  const target = QUALITY_TARGETS[quality];
  const sufficientFormats = listSufficientFormats(camera, quality);
  const candidates = sufficientFormats.length > 0 ? sufficientFormats : [...camera.formats];
  const [format] = candidates.sort(
    (first, second) =>
      Math.abs(first.height - target.height) - Math.abs(second.height - target.height) ||
      getAspectRatioError(first) - getAspectRatioError(second),
  );
  if (!format) throw new Error(`camera ${camera.deviceId} has no formats`);
  const frameRate = Math.min(target.frameRate, format.maxFrameRate);
  return { deviceId: camera.deviceId, width: format.width, height: format.height, frameRate };
}

function listSufficientFormats({ formats }: CameraDescriptor, quality: Quality): CameraFormat[] {
  const { height, frameRate } = QUALITY_TARGETS[quality];
  return formats.filter((format) => format.height >= height && format.maxFrameRate >= frameRate);
}

function getAspectRatioError({ width, height }: CameraFormat): number {
  return Math.abs(width / height - PREFERRED_ASPECT_RATIO);
}

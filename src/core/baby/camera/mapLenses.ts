import type { Lens } from '../../models/cameraSettings';
import type { CameraDescriptor } from '../../platform/MediaCapture';

const MIN_MAIN_FIELD_OF_VIEW_DEGREES = 50;
const MAX_MAIN_FIELD_OF_VIEW_DEGREES = 90;

/** Each lens's magnification relative to the main camera. Macro, depth and 5× cameras fall outside these. */
const MAGNIFICATION_RANGES: readonly { lens: Lens; min: number; max: number }[] = [
  { lens: '0.5', min: 0, max: 0.75 },
  { lens: '1', min: 0.995, max: 1.005 },
  { lens: '2', min: 1.5, max: 2.6 },
  { lens: '3', min: 2.6, max: 4 },
];

export type LensMap = Partial<Record<Lens, CameraDescriptor>>;

/** Assigns at most one camera to each lens. A device without a back camera uses its front camera as 1×. */
export function mapLenses(cameras: readonly CameraDescriptor[]): LensMap {
  const usableCameras = cameras.filter(({ formats }) => formats.length > 0);
  const backCameras = usableCameras.filter(({ facing }) => facing === 'back');
  const mainCamera = backCameras.find(canBeMainCamera) ?? backCameras[0] ?? usableCameras[0];
  if (!mainCamera) return {};

  // Android may offer its main sensor only through a virtual camera, which then stays the 1× lens.
  const lensMap: LensMap = { '1': mainCamera };
  for (const { lens, min, max } of MAGNIFICATION_RANGES) {
    const physicalCamera = backCameras.find((camera) => {
      const magnification = getMagnification(camera, mainCamera);
      return !camera.isVirtual && magnification !== null && magnification >= min && magnification < max;
    });
    if (physicalCamera) lensMap[lens] = physicalCamera;
  }
  return lensMap;
}

function canBeMainCamera({ fieldOfViewDegrees }: CameraDescriptor): boolean {
  if (fieldOfViewDegrees === null) return true;
  return (
    fieldOfViewDegrees >= MIN_MAIN_FIELD_OF_VIEW_DEGREES &&
    fieldOfViewDegrees <= MAX_MAIN_FIELD_OF_VIEW_DEGREES
  );
}

function getMagnification(camera: CameraDescriptor, mainCamera: CameraDescriptor): number | null {
  if (!camera.fieldOfViewDegrees || !mainCamera.fieldOfViewDegrees) return null;
  return getSceneWidth(mainCamera.fieldOfViewDegrees) / getSceneWidth(camera.fieldOfViewDegrees);
}

/** Returns the width of the scene at unit distance. */
function getSceneWidth(fieldOfViewDegrees: number): number {
  const halfAngleRadians = (fieldOfViewDegrees / 2) * (Math.PI / 180);
  return 2 * Math.tan(halfAngleRadians);
}

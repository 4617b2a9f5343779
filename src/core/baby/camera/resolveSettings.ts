import { LENSES, MIN_ZOOM, type CameraSettings, type SettingsState } from '../../models/cameraSettings';
import { isOverheating, type ThermalState } from '../../models/deviceStatus';
import type { CaptureConstraints } from '../../platform/MediaCapture';
import type { LensMap } from './mapLenses';
import { selectConstraints, selectQuality } from './selectFormat';

// Hardware reports digital zoom of 100× and more, which leaves no usable picture.
const MAX_USEFUL_ZOOM = 5;

interface ResolvedSettings {
  settings: SettingsState;
  constraints: CaptureConstraints;
}

/** Fits `requested` to the hardware. Heat lowers the capture format and leaves the chosen quality as it is. */
export function resolveSettings(
  requested: CameraSettings,
  lensMap: LensMap,
  thermalState: ThermalState,
): ResolvedSettings {
  const lens = lensMap[requested.lens] ? requested.lens : '1';
  const camera = lensMap[lens];
  if (!camera) throw new Error('lensMap has no camera');
  const maxZoom = Math.max(MIN_ZOOM, Math.min(camera.maxZoom, MAX_USEFUL_ZOOM));
  const quality = selectQuality(camera, requested.quality);
  const availableLenses = LENSES.filter((candidate) => lensMap[candidate]);
  return {
    settings: { lens, zoom: Math.min(requested.zoom, maxZoom), quality, availableLenses, maxZoom },
    constraints: selectConstraints(camera, isOverheating(thermalState) ? 'low' : quality),
  };
}

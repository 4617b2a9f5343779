import { useSnapshot, type Snapshot } from 'valtio';
import type { PairedCamera } from '../../../core/models/records';
import { useParentServices } from '../../contexts';

/** Returns undefined once the camera is deleted. */
export function usePairedCamera(cameraId: string): Snapshot<PairedCamera> | undefined {
  const { devices } = useSnapshot(useParentServices().cameras.state);
  return devices.find((camera) => camera.id === cameraId);
}

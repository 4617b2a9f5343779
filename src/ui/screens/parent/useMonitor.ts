import type { CameraMonitor } from '../../../core/parent/monitor/CameraMonitor';
import { useParentServices } from '../../contexts';
import { useProxySelector } from '../../hooks/useProxySelector';

/** Returns the camera's monitor, and re-renders only when monitoring starts or stops. */
export function useMonitor(cameraId: string): CameraMonitor | undefined {
  const { monitoring } = useParentServices();
  return useProxySelector(monitoring.state, () => monitoring.findMonitor(cameraId));
}

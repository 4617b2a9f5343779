import { useCallback, useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';
import type { CameraMonitor } from '../../../../core/parent/monitor/CameraMonitor';
import { useParentServices } from '../../../contexts';

/** Returns the camera's monitor, and re-renders only when monitoring starts or stops. */
export function useMonitor(cameraId: string): CameraMonitor | undefined {
  const { monitoring } = useParentServices();
  const subscribeToMonitors = useCallback(
    (onChange: () => void) => subscribe(monitoring.state, onChange),
    [monitoring],
  );
  return useSyncExternalStore(subscribeToMonitors, () => monitoring.findMonitor(cameraId));
}

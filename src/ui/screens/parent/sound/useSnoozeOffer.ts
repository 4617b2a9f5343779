import { useSnapshot } from 'valtio';
import { useParentServices } from '../../../contexts';
import { useMonitoredCameras } from '../useMonitoredCameras';

interface SnoozeOffer {
  cameraNames: string[];
  snoozeCameras: () => void;
}

/** Returns the offer to snooze the muted cameras that are chiming, or null when none is or the view is locked. */
export function useSnoozeOffer(): SnoozeOffer | null {
  const { liveView, monitoring } = useParentServices();
  const { isLocked } = useSnapshot(liveView.state);
  const alertingCameraIds = useSnapshot(monitoring.state)
    .monitors.filter(({ soundAlerts }) => soundAlerts.isActive && !soundAlerts.isSnoozed)
    .map(({ cameraId }) => cameraId);
  const cameras = useMonitoredCameras().filter(
    ({ id, isMuted }) => isMuted && alertingCameraIds.includes(id),
  );
  if (isLocked || cameras.length === 0) return null;
  return {
    cameraNames: cameras.map(({ name }) => name),
    snoozeCameras: () => cameras.forEach(({ id }) => monitoring.findMonitor(id)?.soundAlerts.snooze()),
  };
}

import { useSnapshot, type Snapshot } from 'valtio';
import type { MonitorState } from '../../../core/parent/monitor/CameraMonitor';
import { useParentServices } from '../../contexts';

/** Returns undefined while the camera is not monitored. */
export function useMonitorState(cameraId: string): Snapshot<MonitorState> | undefined {
  const { monitors } = useSnapshot(useParentServices().monitoring.state);
  return monitors.find((monitor) => monitor.cameraId === cameraId);
}

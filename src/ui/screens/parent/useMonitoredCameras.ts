import { useSnapshot } from 'valtio';
import type { LinkState } from '../../../core/parent/monitor/LinkMonitor';
import type { SoundState } from '../../../core/parent/sound/SoundMonitor';
import { useParentServices } from '../../contexts';

export interface MonitoredCamera {
  id: string;
  name: string;
  isMuted: boolean;
  link: Pick<LinkState, 'status' | 'hint'>;
  sound: Pick<SoundState, 'status' | 'changedAt'>;
}

/** Ordered from the longest monitored. */
export function useMonitoredCameras(): MonitoredCamera[] {
  const { cameras, monitoring } = useParentServices();
  const { devices } = useSnapshot(cameras.state);
  const { monitors } = useSnapshot(monitoring.state);
  return monitors.flatMap(({ cameraId, link, sound }) => {
    const camera = devices.find(({ id }) => id === cameraId);
    return camera ? [{ id: cameraId, name: camera.name, isMuted: camera.view.muted, link, sound }] : [];
  });
}

import type { MonitoredCamera } from '../useMonitoredCameras';

function getUrgency({ link, sound }: MonitoredCamera): number {
  if (link.status !== 'live') return 2;
  return sound.status === 'sound' ? 1 : 0;
}

/** Puts faults first and sounds next, because a locked view cannot be scrolled to them. */
export function sortByUrgency(cameras: readonly MonitoredCamera[]): MonitoredCamera[] {
  return [...cameras].sort((first, second) => getUrgency(second) - getUrgency(first));
}

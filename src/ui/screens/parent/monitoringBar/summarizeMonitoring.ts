import type { MonitoredCamera } from '../useMonitoredCameras';

/** From the most to the least urgent. */
const CONDITIONS = ['fault', 'sound', 'connecting', 'unknown', 'quiet'] as const;
type Condition = (typeof CONDITIONS)[number];

export interface MonitoringSummary {
  condition: Condition;
  /** The cameras that are in `condition`. */
  cameras: [MonitoredCamera, ...MonitoredCamera[]];
}

function getCondition({ link, sound }: MonitoredCamera): Condition {
  if (link.status === 'live') return sound.status;
  return link.status === 'connecting' ? 'connecting' : 'fault';
}

/** Returns the most urgent condition, so `quiet` means that every camera is quiet. Null without cameras. */
export function summarizeMonitoring(cameras: readonly MonitoredCamera[]): MonitoringSummary | null {
  for (const condition of CONDITIONS) {
    const [first, ...rest] = cameras.filter((camera) => getCondition(camera) === condition);
    if (first) return { condition, cameras: [first, ...rest] };
  }
  return null;
}

import type { CameraStatus } from '../monitor/cameraStatus';
import type { Presence } from './locateDevice';

export type Availability = 'online' | 'offline' | 'checking' | 'unknown' | 'needsUpdate' | 'needsPairing';

interface AvailabilityFacts {
  hasSecret: boolean;
  isOnWifi: boolean;
  /** Undefined while the camera is not monitored. */
  status: CameraStatus | undefined;
  /** Undefined until a probe has ended. */
  presence: Presence | undefined;
}

/** A monitored camera's `status` is more recent than its `presence`, so it takes precedence. */
export function getAvailability({ hasSecret, isOnWifi, status, presence }: AvailabilityFacts): Availability {
  if (!hasSecret) return 'needsPairing';
  if (status === 'live') return 'online';
  if (status === 'offline' || status === 'stopped') return 'offline';
  if (!isOnWifi || status === 'reconnecting') return 'unknown';
  switch (presence) {
    case undefined:
      return 'checking';
    case 'unreachable':
      return 'offline';
    case 'unsupportedVersion':
      return 'needsUpdate';
    default:
      return 'online';
  }
}

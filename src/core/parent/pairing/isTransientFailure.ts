import type { PairingFailure } from './pairingResult';

/** Returns whether the same PIN or QR code can still succeed after `reason`. */
export function isTransientFailure(reason: PairingFailure): boolean {
  return reason === 'unreachable' || reason === 'rateLimited' || reason === 'noWifi';
}

import type { RejectionCode } from '../../protocol/errors';
import type { PairingRefusal } from '../../protocol/messages/pairingMessages';
import type { QrCodeError } from '../../protocol/messages/qrCode';
import type { DiscoveredDevice } from '../discovery/DiscoveryService';

export type PairingFailure =
  | Exclude<RejectionCode, 'unknownKey'>
  | PairingRefusal
  | QrCodeError
  | 'invalidPin'
  /** This PIN value was already submitted 5 times. */
  | 'tooManyAttempts'
  | 'noWifi'
  | 'unreachable'
  /** A Baby Device answers, and none shows a PIN. */
  | 'noOpenOffer'
  | 'cameraLimitReached'
  | 'saveFailed';

export type PairingResult =
  | { status: 'paired'; cameraId: string; isNew: boolean }
  | { status: 'failed'; reason: PairingFailure }
  /** No attempt was made. The user picks one of `devices`, and the PIN is submitted again. */
  | { status: 'severalOffers'; devices: DiscoveredDevice[] };

export function createFailure(reason: PairingFailure): PairingResult {
  return { status: 'failed', reason };
}

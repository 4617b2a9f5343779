import { bytesToNumberBE } from '@noble/curves/utils.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { MAX_PIN_ATTEMPTS, PIN_LENGTH } from '../../models/pin';
import { deriveOfferId } from '../crypto/keyDerivation';
import { RejectionError } from '../errors';

export const OFFER_LIFETIME_MS = 5 * 60_000;

/** A single-use PIN and QR nonce, with the count of guesses that remain. */
export class PairingOffer {
  readonly pin = generatePin();
  readonly nonce: Uint8Array = randomBytes(32);
  readonly offerId = deriveOfferId(this.nonce);
  /** Wall-clock time, because a monotonic clock stops while the device sleeps. */
  readonly expiresAt = Date.now() + OFFER_LIFETIME_MS;
  private remainingAttemptCount = MAX_PIN_ATTEMPTS;
  private finishedAttemptCount = 0;
  private isRevoked = false;

  /** `onLocked` is called when the last attempt has failed. */
  constructor(private readonly onLocked: () => void) {}

  getStatus(): 'open' | 'expired' | 'locked' {
    if (this.remainingAttemptCount === 0) return 'locked';
    return this.isCurrent() ? 'open' : 'expired';
  }

  assertOpen(): void {
    const status = this.getStatus();
    if (status !== 'open') throw new RejectionError(status === 'locked' ? 'offerLocked' : 'offerExpired');
  }

  /** Spends one attempt before `attempt` starts and never refunds it, so parallel and abandoned runs count. */
  async runPinAttempt(attempt: () => Promise<void>): Promise<void> {
    this.assertOpen();
    this.remainingAttemptCount -= 1;
    try {
      await attempt();
    } finally {
      this.finishedAttemptCount += 1;
      if (this.finishedAttemptCount === MAX_PIN_ATTEMPTS && this.isCurrent()) {
        this.revoke();
        this.onLocked();
      }
    }
  }

  /** Returns true for the first run that completes while the offer is current, and false for every other. */
  consume(): boolean {
    const wasCurrent = this.isCurrent();
    this.revoke();
    return wasCurrent;
  }

  revoke(): void {
    this.isRevoked = true;
  }

  private isCurrent(): boolean {
    return !this.isRevoked && Date.now() < this.expiresAt;
  }
}

function generatePin(): string {
  // Reducing 256 random bits modulo one million leaves a bias below 2^-236.
  const value = bytesToNumberBE(randomBytes(32)) % BigInt(10 ** PIN_LENGTH);
  return value.toString().padStart(PIN_LENGTH, '0');
}

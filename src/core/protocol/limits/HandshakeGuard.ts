import { bytesToHex } from '@noble/hashes/utils.js';
import { KEY_LENGTH } from '../crypto/keyPair';
import { ProtocolError, RejectionError } from '../errors';

const TOKEN_REFILL_INTERVAL_MS = 500;
const MAX_TOKEN_COUNT = 10;
const MAX_RECENT_KEY_COUNT = 256;

/** Limits the curve operations that other devices can cause, since each blocks the JavaScript thread. */
export class HandshakeGuard {
  /** For each host, the time at which its token bucket is full again. */
  private readonly fullAtMsByHost = new Map<string, number>();
  private readonly recentEphemeralKeys: string[] = [];

  consumeRateToken(remoteHost: string): void {
    const nowMs = performance.now();
    for (const [host, fullAtMs] of this.fullAtMsByHost) {
      if (fullAtMs <= nowMs) this.fullAtMsByHost.delete(host);
    }
    const fullAtMs = (this.fullAtMsByHost.get(remoteHost) ?? nowMs) + TOKEN_REFILL_INTERVAL_MS;
    if (fullAtMs - nowMs > MAX_TOKEN_COUNT * TOKEN_REFILL_INTERVAL_MS)
      throw new RejectionError('rateLimited');
    this.fullAtMsByHost.set(remoteHost, fullAtMs);
  }

  /** `firstMessage` is handshake message 1, which begins with the initiator's ephemeral key. */
  rejectReplay(firstMessage: Uint8Array): void {
    const ephemeralKey = bytesToHex(firstMessage.subarray(0, KEY_LENGTH));
    if (this.recentEphemeralKeys.includes(ephemeralKey)) {
      throw new ProtocolError(`ephemeralKey ${ephemeralKey} was already used`);
    }
    this.recentEphemeralKeys.push(ephemeralKey);
    if (this.recentEphemeralKeys.length > MAX_RECENT_KEY_COUNT) this.recentEphemeralKeys.shift();
  }
}

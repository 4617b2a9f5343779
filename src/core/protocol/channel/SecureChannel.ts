import type * as z from 'zod';
import type { TransportCiphers } from '../crypto/SymmetricState';
import { IDLE_TIMEOUT_MS } from '../timeouts';
import type { FramedConnection } from './FramedConnection';
import { MAX_FRAME_LENGTH } from './framing';
import { decodeJson, encodeJson } from './json';

/** Exchanges JSON messages, one Noise transport message each. */
export class SecureChannel<Incoming, Outgoing extends object> {
  /** `incomingSchema` yields null for a message that is to be ignored. */
  constructor(
    private readonly connection: FramedConnection,
    private readonly ciphers: TransportCiphers,
    private readonly incomingSchema: z.ZodType<Incoming | null>,
  ) {}

  /** Rejects with a ConnectionError, after which the owner must close the channel. */
  async receive(): Promise<Incoming> {
    for (;;) {
      const ciphertext = await this.connection.readFrame(MAX_FRAME_LENGTH);
      const plaintext = this.ciphers.receiveCipher.decrypt(ciphertext);
      this.connection.setDeadline(IDLE_TIMEOUT_MS);
      const message = decodeJson(plaintext, this.incomingSchema);
      if (message !== null) return message;
    }
  }

  send(message: Outgoing): void {
    this.connection.writeFrame(this.encryptMessage(message));
  }

  close(finalMessage?: Outgoing): void {
    this.connection.close(finalMessage && this.encryptMessage(finalMessage));
  }

  private encryptMessage(message: Outgoing): Uint8Array {
    return this.ciphers.sendCipher.encrypt(encodeJson(message));
  }
}

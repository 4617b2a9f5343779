import { chacha20poly1305 } from '@noble/ciphers/chacha.js';
import { createView } from '@noble/ciphers/utils.js';
import { ProtocolError } from '../errors';

export const TAG_LENGTH = 16;
const NONCE_LENGTH = 12;
const NONCE_COUNTER_OFFSET = 4;

/** Noise's CipherState: a key (k) and a message counter (n). */
export class CipherState {
  private messageCount = 0;

  constructor(private readonly key: Uint8Array) {}

  encrypt(plaintext: Uint8Array, associatedData?: Uint8Array): Uint8Array {
    return chacha20poly1305(this.key, this.takeNonce(), associatedData).encrypt(plaintext);
  }

  decrypt(ciphertext: Uint8Array, associatedData?: Uint8Array): Uint8Array {
    try {
      return chacha20poly1305(this.key, this.takeNonce(), associatedData).decrypt(ciphertext);
    } catch (cause) {
      throw new ProtocolError(`ciphertext of ${ciphertext.length} bytes failed authentication`, { cause });
    }
  }

  private takeNonce(): Uint8Array {
    const nonce = new Uint8Array(NONCE_LENGTH);
    const isLittleEndian = true;
    createView(nonce).setBigUint64(NONCE_COUNTER_OFFSET, BigInt(this.messageCount), isLittleEndian);
    this.messageCount += 1;
    return nonce;
  }
}

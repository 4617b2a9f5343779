import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { CipherState } from './CipherState';

const HASH_LENGTH = 32;

export interface TransportCiphers {
  sendCipher: CipherState;
  receiveCipher: CipherState;
}

/** Noise's SymmetricState: the chaining key (ck) and the handshake hash (h). */
export class SymmetricState {
  chainingKey: Uint8Array;
  handshakeHash: Uint8Array;
  private cipher: CipherState | null = null;

  /** `protocolName` is longer than 32 bytes, so Noise hashes it instead of padding it. */
  constructor(protocolName: string) {
    this.handshakeHash = sha256(utf8ToBytes(protocolName));
    this.chainingKey = this.handshakeHash;
  }

  mixHash(data: Uint8Array): void {
    this.handshakeHash = sha256(concatBytes(this.handshakeHash, data));
  }

  mixKey(keyMaterial: Uint8Array): void {
    const [chainingKey, cipherKey] = this.deriveKeys(keyMaterial);
    this.chainingKey = chainingKey;
    this.cipher = new CipherState(cipherKey);
  }

  mixKeyAndHash(keyMaterial: Uint8Array): void {
    const [chainingKey, hashInput, cipherKey] = this.deriveKeys(keyMaterial);
    this.chainingKey = chainingKey;
    this.mixHash(hashInput);
    this.cipher = new CipherState(cipherKey);
  }

  encryptAndHash(plaintext: Uint8Array): Uint8Array {
    const ciphertext = this.getCipher().encrypt(plaintext, this.handshakeHash);
    this.mixHash(ciphertext);
    return ciphertext;
  }

  decryptAndHash(ciphertext: Uint8Array): Uint8Array {
    const plaintext = this.getCipher().decrypt(ciphertext, this.handshakeHash);
    this.mixHash(ciphertext);
    return plaintext;
  }

  /** Noise's Split. */
  createTransportCiphers(isInitiator: boolean): TransportCiphers {
    const [initiatorKey, responderKey] = this.deriveKeys(new Uint8Array());
    return {
      sendCipher: new CipherState(isInitiator ? initiatorKey : responderKey),
      receiveCipher: new CipherState(isInitiator ? responderKey : initiatorKey),
    };
  }

  private getCipher(): CipherState {
    if (!this.cipher) throw new Error('cipher is not initialized: the pattern must begin with a psk token');
    return this.cipher;
  }

  private deriveKeys(keyMaterial: Uint8Array): [Uint8Array, Uint8Array, Uint8Array] {
    const output = hkdf(sha256, keyMaterial, this.chainingKey, undefined, 3 * HASH_LENGTH);
    return [
      output.slice(0, HASH_LENGTH),
      output.slice(HASH_LENGTH, 2 * HASH_LENGTH),
      output.slice(2 * HASH_LENGTH),
    ];
  }
}

import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { KEY_LENGTH } from './keyPair';
import type { HandshakeResult } from './NoiseHandshake';

const IDENTIFIER_LENGTH = 16;

function deriveBytes(keyMaterial: Uint8Array, label: string, length: number, salt?: Uint8Array): Uint8Array {
  return hkdf(sha256, keyMaterial, salt, utf8ToBytes(`pbm1 ${label}`), length);
}

export function deriveOfferId(nonce: Uint8Array): string {
  return bytesToHex(deriveBytes(nonce, 'offer id', IDENTIFIER_LENGTH));
}

/** `secret` is the CPace session key in mode `pin`, and the offer's nonce in mode `qr`. */
export function derivePairingKeys(mode: 'pin' | 'qr', secret: Uint8Array): Uint8Array[] {
  const keys = deriveBytes(secret, `${mode} psk`, 2 * KEY_LENGTH);
  return [keys.slice(0, KEY_LENGTH), keys.slice(KEY_LENGTH)];
}

export function deriveSharedSecret({
  chainingKey,
  handshakeHash,
}: Pick<HandshakeResult, 'chainingKey' | 'handshakeHash'>): Uint8Array {
  return deriveBytes(chainingKey, 'shared secret', KEY_LENGTH, handshakeHash);
}

export function deriveKeyId(sharedSecret: Uint8Array): string {
  return bytesToHex(deriveBytes(sharedSecret, 'key id', IDENTIFIER_LENGTH));
}

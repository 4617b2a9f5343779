import { x25519 } from '@noble/curves/ed25519.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { ProtocolError } from '../errors';

export const KEY_LENGTH = 32;

export interface KeyPair {
  privateKey: Uint8Array;
  publicKey: Uint8Array;
}

export function createKeyPair(privateKey: Uint8Array = randomBytes(KEY_LENGTH)): KeyPair {
  // x25519.getPublicKey first builds a table, which takes about half a second on Hermes.
  return { privateKey, publicKey: x25519.scalarMult(privateKey, x25519.GuBytes) };
}

export function computeDiffieHellman(keyPair: KeyPair, remotePublicKey: Uint8Array): Uint8Array {
  try {
    return x25519.scalarMult(keyPair.privateKey, remotePublicKey);
  } catch (cause) {
    throw new ProtocolError('remotePublicKey is not a valid X25519 key', { cause });
  }
}

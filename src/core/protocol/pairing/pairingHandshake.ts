import { bytesToHex, hexToBytes, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { RemoteIdentity } from '../../models/records';
import { decodeJson, encodeJson } from '../channel/json';
import { CPace } from '../crypto/CPace';
import { derivePairingKeys } from '../crypto/keyDerivation';
import type { KeyPair } from '../crypto/keyPair';
import { NoiseHandshake } from '../crypto/NoiseHandshake';
import { PAIRING_PATTERN } from '../crypto/noisePatterns';
import { identityPayloadSchema } from '../messages/pairingMessages';
import { CONNECTION_NONCE_LENGTH, type PairingConnect } from '../messages/plaintextMessages';

// The steps of pairing that both devices perform alike.

export interface LocalIdentity {
  deviceId: string;
  name: string;
  keyPair: KeyPair;
}

export interface NamedRemoteIdentity extends RemoteIdentity {
  name: string;
}

export interface CompletedPairing extends NamedRemoteIdentity {
  sharedSecret: Uint8Array;
}

/** What the `connect` and `pairingStatus` messages established. */
export interface PairingContext {
  isInitiator: boolean;
  mode: PairingConnect['mode'];
  prologue: Uint8Array;
  /** The Parent Device's connectionNonce followed by the Baby Device's, in hex. */
  connectionNonces: string;
}

export function createConnectionNonce(): string {
  return bytesToHex(randomBytes(CONNECTION_NONCE_LENGTH));
}

export function createPinExchange(context: PairingContext, pin: string): CPace {
  return new CPace({
    isInitiator: context.isInitiator,
    password: utf8ToBytes(pin),
    channelIdentifier: context.prologue,
    sessionId: hexToBytes(context.connectionNonces),
  });
}

export function createPairingHandshake(
  { isInitiator, mode, prologue }: PairingContext,
  secret: Uint8Array,
  staticKeyPair: KeyPair,
): NoiseHandshake {
  const preSharedKeys = derivePairingKeys(mode, secret);
  return new NoiseHandshake({
    pattern: PAIRING_PATTERN,
    isInitiator,
    prologue,
    preSharedKeys,
    staticKeyPair,
  });
}

export function writeIdentity(handshake: NoiseHandshake, { deviceId, name }: LocalIdentity): Uint8Array {
  return handshake.writeMessage(encodeJson({ deviceId, name }));
}

export function readIdentity(handshake: NoiseHandshake, handshakeMessage: Uint8Array): NamedRemoteIdentity {
  const { deviceId, name } = decodeJson(handshake.readMessage(handshakeMessage), identityPayloadSchema);
  return { remoteDeviceId: deviceId, name, remotePublicKey: bytesToHex(handshake.getRemoteStaticKey()) };
}

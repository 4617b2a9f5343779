import type { RemoteIdentity } from '../../models/records';
import type { FramedConnection } from '../channel/FramedConnection';
import { openConnection, type ConnectionTarget } from '../channel/openConnection';
import { receiveHandshake, receivePakeShare, sendHandshake, sendPakeShare } from '../channel/plaintext';
import { SecureChannel } from '../channel/SecureChannel';
import { deriveOfferId, deriveSharedSecret } from '../crypto/keyDerivation';
import { ProtocolError, RejectionError } from '../errors';
import { pairingOutcomeSchema, type PairingRefusal } from '../messages/pairingMessages';
import type { PairingStatus } from '../messages/plaintextMessages';
import { PAIRING_TIMEOUT_MS } from '../timeouts';
import {
  createPairingHandshake,
  createPinExchange,
  readIdentity,
  writeIdentity,
  type CompletedPairing,
  type LocalIdentity,
  type PairingContext,
} from './pairingHandshake';
import { requestPairingStatus } from './requestPairingStatus';

/** `deviceId` names the Baby Device that is expected to answer. */
export type PairingCredential =
  | { mode: 'pin'; deviceId: string; pin: string }
  | { mode: 'qr'; deviceId: string; nonce: Uint8Array; publicKey: string };

interface PairingRequest {
  identity: LocalIdentity;
  credential: PairingCredential;
  /** Asked before the Baby Device stores anything. */
  hasCapacityFor: (camera: RemoteIdentity) => boolean;
}

type InitiatorResult =
  | { status: 'paired'; pairing: CompletedPairing }
  | { status: 'failed'; reason: PairingRefusal | 'cameraLimitReached' };

/** The Parent Device's side of one pairing run. Rejects with a ConnectionError. */
export async function initiatePairing(
  target: ConnectionTarget,
  request: PairingRequest,
): Promise<InitiatorResult> {
  const connection = await openConnection(target);
  try {
    return await runPairing(connection, request);
  } finally {
    connection.close();
  }
}

async function runPairing(
  connection: FramedConnection,
  { identity, credential, hasCapacityFor }: PairingRequest,
): Promise<InitiatorResult> {
  const { pairingStatus, context } = await requestPairingStatus(connection, credential.mode);
  assertOfferIsOpen(pairingStatus, credential);
  connection.setDeadline(PAIRING_TIMEOUT_MS);

  const secret =
    credential.mode === 'pin'
      ? await exchangePakeShares(connection, context, credential.pin)
      : credential.nonce;
  const handshake = createPairingHandshake(context, secret, identity.keyPair);
  sendHandshake(connection, handshake.writeMessage());

  const camera = readIdentity(handshake, await receiveHandshake(connection));
  if (credential.mode === 'qr' && camera.remotePublicKey !== credential.publicKey) {
    throw new ProtocolError(`remotePublicKey ${camera.remotePublicKey} differs from the QR code's pk`);
  }
  if (!hasCapacityFor(camera)) return { status: 'failed', reason: 'cameraLimitReached' };
  sendHandshake(connection, writeIdentity(handshake, identity));

  const result = handshake.getResult();
  const outcome = await new SecureChannel(connection, result, pairingOutcomeSchema).receive();
  if (outcome.type === 'pairingRefused') return { status: 'failed', reason: outcome.reason };
  return { status: 'paired', pairing: { ...camera, sharedSecret: deriveSharedSecret(result) } };
}

function assertOfferIsOpen(
  { deviceId, status, offerId }: PairingStatus,
  credential: PairingCredential,
): void {
  if (deviceId !== credential.deviceId) {
    throw new ProtocolError(`deviceId ${deviceId} answered instead of ${credential.deviceId}`);
  }
  if (credential.mode === 'pin' && status === 'locked') throw new RejectionError('offerLocked');
  const isOtherOffer = credential.mode === 'qr' && offerId !== deriveOfferId(credential.nonce);
  if (status !== 'open' || isOtherOffer) throw new RejectionError('offerExpired');
}

async function exchangePakeShares(
  connection: FramedConnection,
  context: PairingContext,
  pin: string,
): Promise<Uint8Array> {
  const exchange = createPinExchange(context, pin);
  sendPakeShare(connection, exchange.share);
  return exchange.deriveSessionKey(await receivePakeShare(connection));
}

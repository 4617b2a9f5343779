import { concatBytes } from '@noble/hashes/utils.js';
import type { FramedConnection } from '../channel/FramedConnection';
import { encodeJson } from '../channel/json';
import {
  receiveHandshake,
  receivePakeShare,
  sendHandshake,
  sendPakeShare,
  sendPlaintext,
} from '../channel/plaintext';
import { deriveSharedSecret } from '../crypto/keyDerivation';
import { RejectionError } from '../errors';
import type { HandshakeGuard } from '../limits/HandshakeGuard';
import type { PairingOutcome } from '../messages/pairingMessages';
import type { PairingConnect } from '../messages/plaintextMessages';
import { PAIRING_TIMEOUT_MS } from '../timeouts';
import {
  createConnectionNonce,
  createPairingHandshake,
  createPinExchange,
  readIdentity,
  writeIdentity,
  type CompletedPairing,
  type LocalIdentity,
  type PairingContext,
} from './pairingHandshake';
import type { PairingOffer } from './PairingOffer';

export interface PairingHost {
  getIdentity(): LocalIdentity;
  getOffer(): PairingOffer | null;
  storeParent(offer: PairingOffer, pairing: CompletedPairing): Promise<PairingOutcome>;
}

interface PairingResponder {
  connection: FramedConnection;
  host: PairingHost;
  guard: HandshakeGuard;
}

interface PairingRun extends PairingResponder {
  context: PairingContext;
  offer: PairingOffer;
}

/** The Baby Device's side of one pairing run, after the `connect` message. A probe ends after the status. */
export async function respondToPairing(
  responder: PairingResponder,
  connect: PairingConnect,
  connectPayload: Uint8Array,
): Promise<void> {
  const { connection, host, guard } = responder;
  connection.setDeadline(PAIRING_TIMEOUT_MS);
  const offer = host.getOffer();
  const connectionNonce = createConnectionNonce();
  const statusPayload = sendPlaintext(connection, {
    type: 'pairingStatus',
    status: offer?.getStatus() ?? 'none',
    deviceId: host.getIdentity().deviceId,
    offerId: offer?.offerId ?? null,
    connectionNonce,
  });
  const context = {
    isInitiator: false,
    mode: connect.mode,
    prologue: concatBytes(connectPayload, statusPayload),
    connectionNonces: connect.connectionNonce + connectionNonce,
  };

  const firstMessage = await (connect.mode === 'pin'
    ? receivePakeShare(connection)
    : receiveHandshake(connection));
  if (!offer) throw new RejectionError('offerExpired');
  offer.assertOpen();
  guard.consumeRateToken(connection.remoteHost);
  const run = { ...responder, context, offer };
  if (connect.mode === 'pin') await offer.runPinAttempt(() => verifyPin(run, firstMessage));
  else await completeHandshake(run, offer.nonce, firstMessage);
}

async function verifyPin(run: PairingRun, remoteShare: Uint8Array): Promise<void> {
  const exchange = createPinExchange(run.context, run.offer.pin);
  sendPakeShare(run.connection, exchange.share);
  const secret = exchange.deriveSessionKey(remoteShare);
  await completeHandshake(run, secret, await receiveHandshake(run.connection));
}

async function completeHandshake(
  run: PairingRun,
  secret: Uint8Array,
  firstMessage: Uint8Array,
): Promise<void> {
  const { connection, host, guard, context, offer } = run;
  const identity = host.getIdentity();
  const handshake = createPairingHandshake(context, secret, identity.keyPair);
  try {
    handshake.readMessage(firstMessage);
  } catch {
    throw new RejectionError(context.mode === 'pin' ? 'incorrectPin' : 'offerExpired');
  }
  guard.rejectReplay(firstMessage);
  sendHandshake(connection, writeIdentity(handshake, identity));

  const parent = readIdentity(handshake, await receiveHandshake(connection));
  const result = handshake.getResult();
  const outcome: PairingOutcome = offer.consume()
    ? await host.storeParent(offer, { ...parent, sharedSecret: deriveSharedSecret(result) })
    : { type: 'pairingRefused', reason: 'offerExpired' };
  connection.close(result.sendCipher.encrypt(encodeJson(outcome)));
}

import { concatBytes } from '@noble/hashes/utils.js';
import type { FramedConnection } from '../channel/FramedConnection';
import { openConnection, type ConnectionTarget } from '../channel/openConnection';
import { receivePlaintext, sendPlaintext } from '../channel/plaintext';
import { pairingStatusSchema, PROTOCOL_VERSION, type PairingStatus } from '../messages/plaintextMessages';
import { FIRST_FRAME_TIMEOUT_MS } from '../timeouts';
import { createConnectionNonce, type PairingContext } from './pairingHandshake';

/** Exchanges the first two frames of pairing. */
export async function requestPairingStatus(
  connection: FramedConnection,
  mode: PairingContext['mode'],
): Promise<{ pairingStatus: PairingStatus; context: PairingContext }> {
  connection.setDeadline(FIRST_FRAME_TIMEOUT_MS);
  const connectionNonce = createConnectionNonce();
  const connectPayload = sendPlaintext(connection, {
    type: 'connect',
    v: PROTOCOL_VERSION,
    mode,
    connectionNonce,
  });
  const { message: pairingStatus, payload } = await receivePlaintext(connection, pairingStatusSchema);
  const context = {
    isInitiator: true,
    mode,
    prologue: concatBytes(connectPayload, payload),
    connectionNonces: connectionNonce + pairingStatus.connectionNonce,
  };
  return { pairingStatus, context };
}

/** Asks a Baby Device for the state of its offer. This costs it no attempt and no curve operation. */
export async function probeDevice(target: ConnectionTarget): Promise<PairingStatus> {
  const connection = await openConnection(target);
  try {
    const { pairingStatus } = await requestPairingStatus(connection, 'pin');
    return pairingStatus;
  } finally {
    connection.close();
  }
}

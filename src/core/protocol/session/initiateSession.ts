import type { SocketAddress, Transport } from '../../platform/Transport';
import { openConnection, type ConnectionTarget } from '../channel/openConnection';
import { receiveHandshake, sendHandshake, sendPlaintext } from '../channel/plaintext';
import { SecureChannel } from '../channel/SecureChannel';
import { deriveKeyId } from '../crypto/keyDerivation';
import { NoiseHandshake } from '../crypto/NoiseHandshake';
import { SESSION_PATTERN } from '../crypto/noisePatterns';
import { ConnectionError, RejectionError } from '../errors';
import { PROTOCOL_VERSION } from '../messages/plaintextMessages';
import { babyMessageSchema, type ParentChannel } from '../messages/sessionMessages';
import { HELLO_TIMEOUT_MS } from '../timeouts';

interface SessionRequest {
  transport: Transport;
  addresses: readonly SocketAddress[];
  sharedSecret: Uint8Array;
  /** Cancels the handshakes, and closes the channel after that. */
  signal: AbortSignal;
}

export interface OpenedSession {
  channel: ParentChannel;
  address: SocketAddress;
}

/**
 * The Parent Device's side of the session handshake. It tries all addresses together, keeps the first one
 * that proves `sharedSecret` and closes the others. The caller sends `hello`.
 */
export async function initiateSession(request: SessionRequest): Promise<OpenedSession> {
  const { transport, addresses, sharedSecret, signal } = request;
  const attempts = addresses.map((address) => ({ address, controller: new AbortController() }));
  function abortAttempts(exceptAddress?: SocketAddress): void {
    for (const { address, controller } of attempts) if (address !== exceptAddress) controller.abort();
  }
  signal.addEventListener('abort', () => abortAttempts());

  const results = await Promise.allSettled(
    attempts.map(async ({ address, controller }) => {
      const channel = await performHandshake({ transport, address, signal: controller.signal }, sharedSecret);
      if (controller.signal.aborted) throw new ConnectionError(`attempt on ${address.host} was aborted`);
      abortAttempts(address);
      return { channel, address };
    }),
  );

  const errors: unknown[] = [];
  for (const result of results) {
    if (result.status === 'fulfilled') return result.value;
    errors.push(result.reason);
  }
  throw (
    errors.find((error) => error instanceof RejectionError) ??
    new ConnectionError(`none of ${addresses.length} addresses completed the handshake`, { cause: errors })
  );
}

async function performHandshake(target: ConnectionTarget, sharedSecret: Uint8Array): Promise<ParentChannel> {
  const connection = await openConnection(target);
  try {
    connection.setDeadline(HELLO_TIMEOUT_MS);
    const keyId = deriveKeyId(sharedSecret);
    const prologue = sendPlaintext(connection, {
      type: 'connect',
      v: PROTOCOL_VERSION,
      mode: 'session',
      keyId,
    });
    const handshake = new NoiseHandshake({
      pattern: SESSION_PATTERN,
      isInitiator: true,
      prologue,
      preSharedKeys: [sharedSecret],
    });
    sendHandshake(connection, handshake.writeMessage());
    handshake.readMessage(await receiveHandshake(connection));
    return new SecureChannel(connection, handshake.getResult(), babyMessageSchema);
  } catch (error) {
    connection.close();
    throw error;
  }
}

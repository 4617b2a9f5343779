import type { PairedParent } from '../../models/records';
import type { FramedConnection } from '../channel/FramedConnection';
import { receiveHandshake, sendHandshake } from '../channel/plaintext';
import { SecureChannel } from '../channel/SecureChannel';
import { NoiseHandshake } from '../crypto/NoiseHandshake';
import { SESSION_PATTERN } from '../crypto/noisePatterns';
import { ProtocolError, RejectionError } from '../errors';
import type { HandshakeGuard } from '../limits/HandshakeGuard';
import { parentMessageSchema, type BabyChannel, type Hello } from '../messages/sessionMessages';
import { HELLO_TIMEOUT_MS } from '../timeouts';

export interface ParentCredential {
  parent: PairedParent;
  sharedSecret: Uint8Array;
}

export interface AuthenticatedSession {
  parent: PairedParent;
  hello: Hello;
  channel: BabyChannel;
}

interface SessionResponder {
  connection: FramedConnection;
  guard: HandshakeGuard;
  findCredential: (keyId: string) => Promise<ParentCredential | null>;
}

/** The Baby Device's side of the session handshake. Message 1 can be replayed, so only `hello` authenticates. */
export async function respondToSession(
  { connection, guard, findCredential }: SessionResponder,
  keyId: string,
  prologue: Uint8Array,
): Promise<AuthenticatedSession> {
  connection.setDeadline(HELLO_TIMEOUT_MS);
  const firstMessage = await receiveHandshake(connection);
  guard.consumeRateToken(connection.remoteHost);
  const credential = await findCredential(keyId);
  if (!credential) throw new RejectionError('unknownKey');

  const { parent, sharedSecret } = credential;
  const handshake = new NoiseHandshake({
    pattern: SESSION_PATTERN,
    isInitiator: false,
    prologue,
    preSharedKeys: [sharedSecret],
  });
  handshake.readMessage(firstMessage);
  guard.rejectReplay(firstMessage);
  sendHandshake(connection, handshake.writeMessage());

  const channel: BabyChannel = new SecureChannel(connection, handshake.getResult(), parentMessageSchema);
  const hello = await channel.receive();
  if (hello.type !== 'hello') throw new ProtocolError(`first message has type ${hello.type}, expected hello`);
  if (hello.deviceId !== parent.remoteDeviceId) {
    // The parent has lost its identity key and taken a new deviceId. Only pairing again repairs that.
    channel.close({ type: 'bye', reason: 'unpaired' });
    throw new ProtocolError(`hello.deviceId ${hello.deviceId} differs from ${parent.remoteDeviceId}`);
  }
  return { parent, hello, channel };
}

import { bytesToHex, hexToBytes } from '@noble/ciphers/utils.js';
import * as z from 'zod';
import { RejectionError, type RejectionCode } from '../errors';
import {
  errorSchema,
  handshakeSchema,
  pakeShareSchema,
  type PlaintextMessage,
} from '../messages/plaintextMessages';
import type { FramedConnection } from './FramedConnection';
import { decodeJson, encodeJson } from './json';

const MAX_PLAINTEXT_FRAME_LENGTH = 1024;
const envelopeSchema = z.object({ type: z.string() });

/** Returns the exact bytes that were sent, which the handshake's prologue covers. */
export function sendPlaintext(connection: FramedConnection, message: PlaintextMessage): Uint8Array {
  const payload = encodeJson(message);
  connection.writeFrame(payload);
  return payload;
}

/** Throws a RejectionError when an `error` message arrives in place of the expected one. */
export async function receivePlaintext<Message>(
  connection: FramedConnection,
  schema: z.ZodType<Message>,
): Promise<{ message: Message; payload: Uint8Array }> {
  const payload = await connection.readFrame(MAX_PLAINTEXT_FRAME_LENGTH);
  if (decodeJson(payload, envelopeSchema).type === 'error') {
    throw new RejectionError(decodeJson(payload, errorSchema).code);
  }
  return { message: decodeJson(payload, schema), payload };
}

export function sendHandshake(connection: FramedConnection, handshakeMessage: Uint8Array): void {
  sendPlaintext(connection, { type: 'handshake', data: bytesToHex(handshakeMessage) });
}

export async function receiveHandshake(connection: FramedConnection): Promise<Uint8Array> {
  const { message } = await receivePlaintext(connection, handshakeSchema);
  return hexToBytes(message.data);
}

export function sendPakeShare(connection: FramedConnection, share: Uint8Array): void {
  sendPlaintext(connection, { type: 'pakeShare', share: bytesToHex(share) });
}

export async function receivePakeShare(connection: FramedConnection): Promise<Uint8Array> {
  const { message } = await receivePlaintext(connection, pakeShareSchema);
  return hexToBytes(message.share);
}

export function rejectConnection(connection: FramedConnection, code: RejectionCode): void {
  connection.close(encodeJson({ type: 'error', code } satisfies PlaintextMessage));
}

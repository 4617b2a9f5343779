import * as z from 'zod';
import { PROTOCOL_VERSION } from './plaintextMessages';
import { createHexSchema, portSchema } from './schemaBuilders';

const versionedCodeSchema = z.object({ v: z.int(), id: z.uuid() });

const pairingCodeSchema = versionedCodeSchema.extend({
  v: z.literal(PROTOCOL_VERSION),
  // A scanner has to guess the character set, so the stored name comes from the handshake.
  name: z.string(),
  host: z.ipv4(),
  port: portSchema,
  nonce: createHexSchema(32),
  pk: createHexSchema(32),
});
export type PairingCode = z.infer<typeof pairingCodeSchema>;

export type QrCodeError = 'foreignCode' | 'newerCode';
type QrCodeResult = { status: 'valid'; code: PairingCode } | { status: 'invalid'; reason: QrCodeError };

export function encodeQrCode(code: Omit<PairingCode, 'v'>): string {
  return JSON.stringify({ v: PROTOCOL_VERSION, ...code });
}

export function parseQrCode(text: string): QrCodeResult {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    return { status: 'invalid', reason: 'foreignCode' };
  }
  const code = pairingCodeSchema.safeParse(value).data;
  if (code) return { status: 'valid', code };
  const version = versionedCodeSchema.safeParse(value).data?.v ?? PROTOCOL_VERSION;
  return { status: 'invalid', reason: version > PROTOCOL_VERSION ? 'newerCode' : 'foreignCode' };
}

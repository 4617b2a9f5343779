import * as z from 'zod';
import { REJECTION_CODES } from '../errors';
import { createHexSchema } from './schemaBuilders';

export const PROTOCOL_VERSION = 1;
export const CONNECTION_NONCE_LENGTH = 16;

/** The part of `connect` that every version shares. */
export const versionSchema = z.object({ type: z.literal('connect'), v: z.int() });

const pairingConnectSchema = versionSchema.extend({
  mode: z.enum(['pin', 'qr']),
  connectionNonce: createHexSchema(CONNECTION_NONCE_LENGTH),
});
export type PairingConnect = z.infer<typeof pairingConnectSchema>;

export const connectSchema = z.discriminatedUnion('mode', [
  pairingConnectSchema,
  versionSchema.extend({ mode: z.literal('session'), keyId: createHexSchema(16) }),
]);

export const pairingStatusSchema = z.object({
  type: z.literal('pairingStatus'),
  status: z.enum(['none', 'open', 'expired', 'locked']),
  deviceId: z.uuid(),
  offerId: createHexSchema(16).nullable(),
  connectionNonce: createHexSchema(CONNECTION_NONCE_LENGTH),
});
export type PairingStatus = z.infer<typeof pairingStatusSchema>;
export type OfferStatus = PairingStatus['status'];

export const pakeShareSchema = z.object({ type: z.literal('pakeShare'), share: createHexSchema(32) });

export const handshakeSchema = z.object({
  type: z.literal('handshake'),
  data: z.string().regex(/^(?:[0-9a-f]{2})+$/),
});

export const errorSchema = z.object({ type: z.literal('error'), code: z.enum(REJECTION_CODES) });

export type PlaintextMessage = z.infer<
  | typeof connectSchema
  | typeof pairingStatusSchema
  | typeof pakeShareSchema
  | typeof handshakeSchema
  | typeof errorSchema
>;

import * as z from 'zod';
import { nameSchema } from '../../models/name';
import { createMessageUnion } from './schemaBuilders';

/** The payload of handshake messages 2 and 3. */
export const identityPayloadSchema = z.object({ deviceId: z.uuid(), name: nameSchema });

const pairingRefusalSchema = z.enum(['parentLimitReached', 'remoteSaveFailed', 'offerExpired']);
export type PairingRefusal = z.infer<typeof pairingRefusalSchema>;

export const pairingOutcomeSchema = createMessageUnion([
  z.object({ type: z.literal('pairingComplete') }),
  z.object({ type: z.literal('pairingRefused'), reason: pairingRefusalSchema }),
]);
export type PairingOutcome = NonNullable<z.infer<typeof pairingOutcomeSchema>>;

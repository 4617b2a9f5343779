import * as z from 'zod';
import {
  cameraSettingsSchema,
  settingsErrorReasonSchema,
  settingsStateSchema,
} from '../../models/cameraSettings';
import { deviceStatusSchema, nightLightLevelSchema } from '../../models/deviceStatus';
import { nameSchema } from '../../models/name';
import { SILENCE_LEVEL_DB } from '../../models/soundLevel';
import { videoSubscriptionSchema } from '../../models/videoSubscription';
import type { SecureChannel } from '../channel/SecureChannel';
import { createMessageUnion } from './schemaBuilders';

const iceSchema = z.object({
  type: z.literal('ice'),
  candidate: z.string().max(1024),
  sdpMid: z.string().max(32).nullish(),
  sdpMLineIndex: z.int().min(0).nullish(),
});

const byeSchema = z.object({
  type: z.literal('bye'),
  reason: z.enum(['stopped', 'unpaired', 'replaced', 'premiumRequired', 'viewerLimitReached']),
});
export type ByeReason = z.infer<typeof byeSchema>['reason'];

const helloSchema = z.object({
  type: z.literal('hello'),
  deviceId: z.uuid(),
  premium: z.boolean(),
  name: nameSchema,
});
export type Hello = z.infer<typeof helloSchema>;

/** What a Parent Device sends. */
export const parentMessageSchema = createMessageUnion([
  helloSchema,
  z.object({ type: z.literal('offer'), sdp: z.string() }),
  iceSchema,
  cameraSettingsSchema.extend({ type: z.literal('setSettings'), requestId: z.int() }),
  videoSubscriptionSchema.extend({ type: z.literal('setVideoSubscription') }),
  z.object({ type: z.literal('setPremiumStatus'), premium: z.boolean() }),
  z.object({ type: z.literal('setTalkbackEnabled'), enabled: z.boolean() }),
  z.object({ type: z.literal('setNightLightLevel'), level: nightLightLevelSchema }),
  z.object({ type: z.literal('heartbeat') }),
  byeSchema,
]);
export type ParentMessage = NonNullable<z.infer<typeof parentMessageSchema>>;

/** What a Baby Device sends. */
export const babyMessageSchema = createMessageUnion([
  z.object({ type: z.literal('answer'), sdp: z.string() }),
  iceSchema,
  settingsStateSchema.extend({ type: z.literal('settingsState'), requestId: z.int().optional() }),
  z.object({ type: z.literal('settingsError'), requestId: z.int(), reason: settingsErrorReasonSchema }),
  z.object({ type: z.literal('soundLevel'), levelDb: z.number().min(SILENCE_LEVEL_DB).max(0).nullable() }),
  deviceStatusSchema.extend({ type: z.literal('deviceStatus') }),
  byeSchema,
]);
export type BabyMessage = NonNullable<z.infer<typeof babyMessageSchema>>;

/** The Parent Device's end of a session. */
export type ParentChannel = SecureChannel<BabyMessage, ParentMessage>;
/** The Baby Device's end of a session. */
export type BabyChannel = SecureChannel<ParentMessage, BabyMessage>;

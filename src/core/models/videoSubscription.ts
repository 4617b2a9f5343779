import * as z from 'zod';

export const videoSubscriptionSchema = z.object({
  enabled: z.boolean(),
  /** The picture's shorter side in pixels. Null asks for the full capture size. */
  maxHeight: z.int().positive().nullable(),
});
export type VideoSubscription = Readonly<z.infer<typeof videoSubscriptionSchema>>;

export const NO_VIDEO: VideoSubscription = { enabled: false, maxHeight: null };
export const FULL_VIDEO: VideoSubscription = { enabled: true, maxHeight: null };

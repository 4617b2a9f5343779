import * as z from 'zod';

/** The live views that are open, from the bottom of the stack to its top. */
export const liveViewSchema = z.object({
  isGridOpen: z.boolean(),
  singleCameraId: z.string().nullable(),
  isNightMode: z.boolean(),
});
export type LiveView = z.infer<typeof liveViewSchema>;

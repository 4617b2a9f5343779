import * as z from 'zod';

export const viewPrefsSchema = z.object({
  rotation: z.literal([0, 90, 180, 270]),
  fit: z.enum(['fit', 'fill']),
  mirrored: z.boolean(),
  muted: z.boolean(),
});
export type ViewPrefs = z.infer<typeof viewPrefsSchema>;
export type Rotation = ViewPrefs['rotation'];

export const DEFAULT_VIEW_PREFS: Readonly<ViewPrefs> = {
  rotation: 0,
  fit: 'fit',
  mirrored: false,
  muted: false,
};

const NEXT_ROTATION: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };

export function getNextRotation(rotation: Rotation): Rotation {
  return NEXT_ROTATION[rotation];
}

import * as z from 'zod';

export const LENSES = ['0.5', '1', '2', '3'] as const;
const lensSchema = z.enum(LENSES);
export type Lens = z.infer<typeof lensSchema>;

const qualitySchema = z.enum(['low', 'medium', 'high']);
export type Quality = z.infer<typeof qualitySchema>;
/** In ascending order. */
export const QUALITIES = qualitySchema.options;

export const MIN_ZOOM = 1;

export const cameraSettingsSchema = z.object({
  lens: lensSchema,
  zoom: z.number().min(MIN_ZOOM),
  quality: qualitySchema,
});
export type CameraSettings = z.infer<typeof cameraSettingsSchema>;

/** The settings in effect on a Baby Device, with what its hardware offers. */
export const settingsStateSchema = cameraSettingsSchema.extend({
  availableLenses: z.array(lensSchema).max(LENSES.length),
  maxZoom: z.number().min(MIN_ZOOM),
});
export type SettingsState = z.infer<typeof settingsStateSchema>;

export const settingsErrorReasonSchema = z.enum(['lensUnavailable', 'cameraUnavailable']);
export type SettingsErrorReason = z.infer<typeof settingsErrorReasonSchema>;

export const DEFAULT_CAMERA_SETTINGS: Readonly<CameraSettings> = { lens: '1', zoom: 1, quality: 'medium' };

export function pickCameraSettings({ lens, zoom, quality }: CameraSettings): CameraSettings {
  return { lens, zoom, quality };
}

export function areCameraSettingsEqual(first: CameraSettings, second: CameraSettings): boolean {
  return first.lens === second.lens && first.zoom === second.zoom && first.quality === second.quality;
}

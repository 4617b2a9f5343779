import * as z from 'zod';

const SEARCH_PARAMETER = 'device';

const permissionNameSchema = z.enum(['camera', 'microphone', 'localNetwork', 'notifications']);
const permissionStatusSchema = z.enum(['undetermined', 'granted', 'denied']);
const cameraFormatSchema = z.object({ width: z.int(), height: z.int(), maxFrameRate: z.int() });

const deviceOptionsSchema = z.object({
  /** Selects the device's address and storage. */
  deviceNumber: z.int().min(1).max(200),
  /** Devices reach each other when they have the same `networkName`. */
  networkName: z.string().default('home'),
  /** Without UI, the device runs the app's services alone. */
  hasUi: z.boolean().default(true),
  operatingSystem: z.enum(['ios', 'android']).optional(),
  languageTags: z.array(z.string()).optional(),
  /** An omitted permission is granted. Like `isPremium`, this applies to the first launch. */
  permissions: z.partialRecord(permissionNameSchema, permissionStatusSchema).optional(),
  isPremium: z.boolean().optional(),
  /** Small formats let many devices run at once. */
  cameraFormats: z.array(cameraFormatSchema).optional(),
  hasSingleLens: z.boolean().default(false),
  /** Delivers upright frames, as a phone that stands on its short edge does. */
  isCameraPortrait: z.boolean().default(false),
  /** The gate stops media while the fake link is down. It passes every frame through a worker. */
  hasMediaGate: z.boolean().default(true),
  /** Adds noise to each frame, which makes bitrates realistic. */
  hasSensorNoise: z.boolean().default(false),
  /** Draws the capture time into each frame, for `getFrameAgeMs`. */
  hasCaptureTimestamp: z.boolean().default(false),
});

export type DeviceOptions = z.output<typeof deviceOptionsSchema>;
export type DeviceOptionsInput = z.input<typeof deviceOptionsSchema>;

export function formatDeviceUrl(options: DeviceOptionsInput): string {
  return `/?${SEARCH_PARAMETER}=${encodeURIComponent(JSON.stringify(options))}`;
}

/** Returns null when `search` names no device. */
export function parseDeviceOptions(search: string): DeviceOptions | null {
  const json = new URLSearchParams(search).get(SEARCH_PARAMETER);
  return json === null ? null : deviceOptionsSchema.parse(JSON.parse(json));
}

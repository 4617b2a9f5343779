import * as z from 'zod';

const thermalStateSchema = z.enum(['nominal', 'fair', 'serious', 'critical']);
export type ThermalState = z.infer<typeof thermalStateSchema>;

/** `silent` is digital silence: samples arrive and all of them are zero. */
const microphoneStateSchema = z.enum(['active', 'silent', 'unavailable']);
export type MicrophoneState = z.infer<typeof microphoneStateSchema>;

const cameraStateSchema = z.enum(['starting', 'active', 'unavailable', 'overheated']);
export type CameraState = z.infer<typeof cameraStateSchema>;

/** Level 0 is off. */
export const NIGHT_LIGHT_LEVELS = [0, 1, 2, 3] as const;
export const nightLightLevelSchema = z.literal(NIGHT_LIGHT_LEVELS);
export type NightLightLevel = z.infer<typeof nightLightLevelSchema>;

export const deviceStatusSchema = z.object({
  batteryLevel: z.number().min(0).max(1).nullable(),
  isCharging: z.boolean(),
  thermalState: thermalStateSchema,
  cameraState: cameraStateSchema,
  microphoneState: microphoneStateSchema,
  nightLightLevel: nightLightLevelSchema,
});
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;

/** `batteryLevel` is 0 to 1, or null when unknown. `isCharging` is also true when plugged in and full. */
export type BatteryStatus = Pick<DeviceStatus, 'batteryLevel' | 'isCharging'>;

export type BatteryWarning = 'low' | 'critical';

const LOW_BATTERY_PERCENT = 20;
const CRITICAL_BATTERY_PERCENT = 10;

export function getBatteryWarning({ batteryLevel, isCharging }: BatteryStatus): BatteryWarning | null {
  if (batteryLevel === null) return null;
  // Phones report a 32-bit float, in which 20% is slightly more than 0.2.
  const percent = Math.round(batteryLevel * 100);
  // A weak charger can supply less than streaming draws, so the critical level also applies while charging.
  if (percent <= CRITICAL_BATTERY_PERCENT) return 'critical';
  return percent <= LOW_BATTERY_PERCENT && !isCharging ? 'low' : null;
}

export function isOverheating(thermalState: ThermalState): boolean {
  return thermalState === 'serious' || thermalState === 'critical';
}

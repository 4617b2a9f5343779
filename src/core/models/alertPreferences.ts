import * as z from 'zod';
import { sensitivitySchema } from './sensitivity';

export const alertPreferencesSchema = z.object({
  areSoundAlertsEnabled: z.boolean(),
  sensitivity: sensitivitySchema,
  /** "Hear only on sound": the speaker stays silent while the room is quiet. */
  isSoundGateEnabled: z.boolean(),
  /** Applies to sound alerts. Faults always vibrate. */
  isVibrationEnabled: z.boolean(),
});
export type AlertPreferences = z.infer<typeof alertPreferencesSchema>;

export const DEFAULT_ALERT_PREFERENCES: Readonly<AlertPreferences> = {
  areSoundAlertsEnabled: true,
  sensitivity: 'normal',
  isSoundGateEnabled: false,
  isVibrationEnabled: true,
};

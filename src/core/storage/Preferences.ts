import * as z from 'zod';
import { alertPreferencesSchema, DEFAULT_ALERT_PREFERENCES } from '../models/alertPreferences';
import { cameraSettingsSchema, DEFAULT_CAMERA_SETTINGS } from '../models/cameraSettings';
import { liveViewSchema } from '../models/liveView';
import { roleSchema } from '../models/role';
import type { Repository } from './Repository';
import type { PreferenceRow } from './tables';

const preferencesSchema = z.object({
  alertPreferences: alertPreferencesSchema.default(DEFAULT_ALERT_PREFERENCES),
  /** The Baby Device's own camera. */
  cameraSettings: cameraSettingsSchema.default(DEFAULT_CAMERA_SETTINGS),
  listenerPort: z.int().default(0),
  /** The last result of a request, because iOS cannot be asked without one. */
  localNetworkPermission: z.enum(['undetermined', 'granted', 'denied']).default('undetermined'),
  lockedView: liveViewSchema.nullable().default(null),
  /** Ordered from the longest monitored. */
  monitoredCameraIds: z.array(z.string()).default([]),
  /** The roles whose night check the user has opened or dismissed. */
  nightCheckSeenRoles: z.array(roleSchema).default([]),
});
type PreferenceValues = z.infer<typeof preferencesSchema>;

/** Small values that belong to no record. Each is one row of JSON. */
export class Preferences {
  private values: PreferenceValues;

  constructor(private readonly repository: Repository<PreferenceRow>) {
    this.values = preferencesSchema.parse(
      Object.fromEntries(repository.list().map(({ id, value }) => [id, value])),
    );
  }

  get<Key extends keyof PreferenceValues>(key: Key): Readonly<PreferenceValues[Key]> {
    return this.values[key];
  }

  /** A failed write is reported by the repository, and `value` then lasts until the app restarts. */
  set<Key extends keyof PreferenceValues>(key: Key, value: PreferenceValues[Key]): void {
    this.values[key] = value;
    this.repository.save({ id: key, value });
  }
}

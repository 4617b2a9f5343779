import * as z from 'zod';
import { cameraSettingsSchema } from '../models/cameraSettings';
import { GRID_SIZES, type GridLayout } from '../models/gridLayout';
import type { DeviceProfile, PairedCamera, PairedParent } from '../models/records';
import { roleSchema } from '../models/role';
import { viewPrefsSchema } from '../models/viewPrefs';
import type { TableDefinition } from './Repository';

/** The id of the only row of the deviceProfile and gridLayout tables. */
export const SINGLETON_ID = 'current';
export type Singleton<Item> = Item & { id: string };

const booleanColumn = z.codec(z.number(), z.boolean(), { decode: Boolean, encode: Number });
const jsonColumn = z.codec(z.string(), z.unknown(), {
  decode: (text): unknown => JSON.parse(text),
  encode: (value) => JSON.stringify(value),
});

export const PROFILE_TABLE: TableDefinition<Singleton<DeviceProfile>> = {
  name: 'deviceProfile',
  rowSchema: z.object({
    id: z.string(),
    deviceId: z.string(),
    role: roleSchema.nullable(),
    name: z.string(),
    hasCustomName: booleanColumn,
    identityKeyPublic: z.string(),
    identityKeyPrivateRef: z.string(),
    language: z.string().nullable(),
    premium: booleanColumn,
    premiumCheckedAt: z.number().nullable(),
  }),
};

const pairedDeviceRowSchema = z.object({
  id: z.string(),
  remoteDeviceId: z.string(),
  name: z.string(),
  remotePublicKey: z.string(),
  sharedSecretRef: z.string(),
  createdAt: z.number(),
});

export const CAMERA_TABLE: TableDefinition<PairedCamera> = {
  name: 'pairedCamera',
  rowSchema: pairedDeviceRowSchema.extend({
    lastHost: z.string().nullable(),
    lastPort: z.number().nullable(),
    lastSeenAt: z.number().nullable(),
    settings: jsonColumn.pipe(cameraSettingsSchema),
    view: jsonColumn.pipe(viewPrefsSchema),
  }),
};

export const PARENT_TABLE: TableDefinition<PairedParent> = {
  name: 'pairedParent',
  rowSchema: pairedDeviceRowSchema.extend({ parentPremium: booleanColumn }),
};

export const GRID_TABLE: TableDefinition<Singleton<GridLayout>> = {
  name: 'gridLayout',
  rowSchema: z.object({
    id: z.string(),
    size: z.literal(GRID_SIZES),
    slots: jsonColumn.pipe(z.array(z.string().nullable())),
  }),
};

export interface PreferenceRow {
  id: string;
  value: unknown;
}

export const PREFERENCE_TABLE: TableDefinition<PreferenceRow> = {
  name: 'preference',
  rowSchema: z.object({ id: z.string(), value: jsonColumn }),
};

import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { FakeSystem } from '../fakes/FakeSystem';
import type { PermissionStatuses } from '../fakes/system/FakePermissions';

interface StoredDevice {
  databaseHex: string | null;
  secrets: [string, string][];
  permissions: PermissionStatuses;
  isPremium: boolean;
}

/** Session storage survives a reload, and gives each tab its own devices. */
export function saveDevice(storageKey: string, system: FakeSystem): void {
  const storedDevice: StoredDevice = {
    databaseHex: system.database.file && bytesToHex(system.database.file),
    secrets: [...system.secretStore.entries],
    permissions: system.permissions.statuses,
    isPremium: system.premiumStore.isOwned,
  };
  sessionStorage.setItem(storageKey, JSON.stringify(storedDevice));
}

export function restoreDevice(storageKey: string, system: FakeSystem): void {
  const json = sessionStorage.getItem(storageKey);
  if (json === null) return;
  const { databaseHex, secrets, permissions, isPremium } = JSON.parse(json) as StoredDevice;
  system.database.file = databaseHex === null ? null : hexToBytes(databaseHex);
  for (const [key, value] of secrets) system.secretStore.entries.set(key, value);
  Object.assign(system.permissions.statuses, permissions);
  system.premiumStore.isOwned = isPremium;
}

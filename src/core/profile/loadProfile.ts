import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { v4 as createUuid } from 'uuid';
import { getNameSuffix } from '../models/name';
import type { DeviceProfile } from '../models/records';
import type { SecretStore } from '../platform/SecretStore';
import { createKeyPair, type KeyPair } from '../protocol/crypto/keyPair';
import type { Storage } from '../storage/openStorage';
import { StorageError } from '../storage/StorageError';
import { SINGLETON_ID } from '../storage/tables';
import { ProfileService } from './ProfileService';

interface LoadedIdentity {
  profile: DeviceProfile;
  keyPair: KeyPair;
}

export async function loadProfile(
  repository: Storage['profiles'],
  secretStore: SecretStore,
): Promise<ProfileService> {
  const [storedProfile] = repository.list();
  const { profile, keyPair } = await loadIdentity(storedProfile, secretStore);
  if (profile !== storedProfile && !repository.save({ ...profile, id: SINGLETON_ID })) {
    throw new Error(`cannot save the profile with deviceId ${profile.deviceId}`);
  }
  return new ProfileService(repository, profile, keyPair);
}

/**
 * Returns `storedProfile` with its key. A device without a key, new or restored from a copy of the database,
 * takes a new key and a new deviceId. A key that cannot be read is never replaced.
 */
async function loadIdentity(
  storedProfile: DeviceProfile | undefined,
  secretStore: SecretStore,
): Promise<LoadedIdentity> {
  try {
    const privateKeyHex = storedProfile && (await secretStore.get(storedProfile.identityKeyPrivateRef));
    if (!privateKeyHex) return await createIdentity(storedProfile, secretStore);
    const keyPair = {
      privateKey: hexToBytes(privateKeyHex),
      publicKey: hexToBytes(storedProfile.identityKeyPublic),
    };
    return { profile: storedProfile, keyPair };
  } catch (cause) {
    throw new StorageError('secretStoreUnavailable', cause);
  }
}

async function createIdentity(
  storedProfile: DeviceProfile | undefined,
  secretStore: SecretStore,
): Promise<LoadedIdentity> {
  const deviceId = createUuid();
  const keyPair = createKeyPair();
  const identityKeyPrivateRef = `identity.${deviceId}`;
  await secretStore.set(identityKeyPrivateRef, bytesToHex(keyPair.privateKey));
  const profile = {
    role: null,
    name: getNameSuffix(deviceId),
    hasCustomName: false,
    language: null,
    premium: false,
    premiumCheckedAt: null,
    ...storedProfile,
    deviceId,
    identityKeyPublic: bytesToHex(keyPair.publicKey),
    identityKeyPrivateRef,
  };
  return { profile, keyPair };
}

import { v4 as createUuid } from 'uuid';
import type { PairedDevice, RemoteIdentity } from '../models/records';

/** Creates the fields that a new PairedCamera and a new PairedParent share. */
export function createPairedDevice(identity: RemoteIdentity, name: string): PairedDevice {
  const id = createUuid();
  const { remoteDeviceId, remotePublicKey } = identity;
  return {
    id,
    remoteDeviceId,
    remotePublicKey,
    name,
    sharedSecretRef: `pairing.${id}`,
    createdAt: Date.now(),
  };
}

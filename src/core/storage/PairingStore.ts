import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { proxy } from 'valtio/vanilla';
import type { PairedDevice, RemoteIdentity } from '../models/records';
import type { SecretStore } from '../platform/SecretStore';
import { SerialQueue } from '../runtime/SerialQueue';
import type { Repository } from './Repository';

export interface PairingStoreState<Device> {
  devices: Device[];
  /** The devices whose secret was found missing. They must be paired again. */
  idsWithoutSecret: string[];
}

/**
 * Keeps paired devices in the database and their secrets in the SecretStore. A record is written before its
 * secret and deleted after it, so an interruption leaves a visible record and never an orphaned secret.
 */
export class PairingStore<Device extends PairedDevice> {
  readonly state: PairingStoreState<Device>;
  private readonly secretCache = new Map<string, Uint8Array>();
  /** Orders SecretStore calls, so that a slow read cannot restore a secret that was replaced or deleted. */
  private readonly secretQueue = new SerialQueue();

  constructor(
    private readonly repository: Repository<Device>,
    private readonly secretStore: SecretStore,
    private readonly onWriteError: (error: unknown) => void,
  ) {
    this.state = proxy({ devices: repository.list(), idsWithoutSecret: [] });
  }

  findById(id: string): Device | undefined {
    return this.state.devices.find((device) => device.id === id);
  }

  /** False once the device's record or secret is gone. */
  isPaired(id: string): boolean {
    return this.findById(id) !== undefined && !this.state.idsWithoutSecret.includes(id);
  }

  /** A device that claims a known deviceId with another key is another device. */
  findByIdentity({ remoteDeviceId, remotePublicKey }: RemoteIdentity): Device | undefined {
    return this.state.devices.find(
      (device) => device.remoteDeviceId === remoteDeviceId && device.remotePublicKey === remotePublicKey,
    );
  }

  /** Adds `device`, or replaces the secret of a device that is already stored. */
  savePairing(device: Device, sharedSecret: Uint8Array): Promise<boolean> {
    return this.secretQueue.enqueue(async () => {
      const isNew = !this.findById(device.id);
      if (isNew && !this.repository.save(device)) return false;
      try {
        await this.secretStore.set(device.sharedSecretRef, bytesToHex(sharedSecret));
      } catch (error) {
        this.onWriteError(error);
        if (isNew) this.repository.delete(device.id);
        return false;
      }
      this.secretCache.set(device.id, sharedSecret);
      this.setSecretMissing(device.id, false);
      if (isNew) this.state.devices.push(device);
      return true;
    });
  }

  /** Returns false, and changes nothing, when the write fails. */
  update(id: string, changes: Partial<Device>): boolean {
    const device = this.findById(id);
    if (!device || !this.repository.save({ ...device, ...changes })) return false;
    Object.assign(device, changes);
    return true;
  }

  /**
   * Applies `changes` even when the write fails, so that a full disk cannot keep a camera muted or unreachable.
   * Returns false when the write fails.
   */
  updateOptimistically(device: Device, changes: Partial<Device>): boolean {
    Object.assign(device, changes);
    return !this.findById(device.id) || this.repository.save(device);
  }

  deleteSecret(id: string): Promise<boolean> {
    return this.secretQueue.enqueue(async () => {
      const device = this.findById(id);
      if (!device || this.state.idsWithoutSecret.includes(id)) return true;
      try {
        await this.secretStore.delete(device.sharedSecretRef);
      } catch (error) {
        this.onWriteError(error);
        return false;
      }
      this.secretCache.delete(id);
      this.setSecretMissing(id, true);
      return true;
    });
  }

  /** Follows a successful `deleteSecret`. */
  deleteRecord(id: string): boolean {
    if (!this.repository.delete(id)) return false;
    this.state.devices = this.state.devices.filter((device) => device.id !== id);
    this.setSecretMissing(id, false);
    return true;
  }

  /** Resolves with null when the secret is missing. Rejects, and changes nothing, when it cannot be read. */
  getSecret(device: Device): Promise<Uint8Array | null> {
    return this.secretQueue.enqueue(async () => {
      const cachedSecret = this.secretCache.get(device.id);
      if (cachedSecret) return cachedSecret;
      const secretHex = await this.secretStore.get(device.sharedSecretRef);
      if (secretHex === null) {
        this.setSecretMissing(device.id, true);
        return null;
      }
      const secret = hexToBytes(secretHex);
      this.secretCache.set(device.id, secret);
      this.setSecretMissing(device.id, false);
      return secret;
    });
  }

  private setSecretMissing(id: string, isMissing: boolean): void {
    const { idsWithoutSecret } = this.state;
    if (isMissing === idsWithoutSecret.includes(id)) return;
    this.state.idsWithoutSecret = isMissing
      ? [...idsWithoutSecret, id]
      : idsWithoutSecret.filter((other) => other !== id);
  }
}

import type { DeviceServices } from '../../device/DeviceServices';
import {
  areCameraSettingsEqual,
  DEFAULT_CAMERA_SETTINGS,
  pickCameraSettings,
  type CameraSettings,
} from '../../models/cameraSettings';
import { MAX_PAIRED_CAMERAS } from '../../models/limits';
import { nameSchema } from '../../models/name';
import type { PairedCamera, RemoteIdentity } from '../../models/records';
import { DEFAULT_VIEW_PREFS, type ViewPrefs } from '../../models/viewPrefs';
import type { SocketAddress } from '../../platform/Transport';
import type { CompletedPairing } from '../../protocol/pairing/pairingHandshake';
import { logRejection } from '../../runtime/logRejection';
import { createPairedDevice } from '../../storage/createPairedDevice';
import type { PairingStore, PairingStoreState } from '../../storage/PairingStore';

const LAST_SEEN_RESOLUTION_MS = 60_000;

/** The Parent Device's paired cameras. */
export class CameraRegistry {
  readonly state: PairingStoreState<PairedCamera>;
  private readonly store: PairingStore<PairedCamera>;
  /** False after a failed write, which would otherwise raise a notice every minute of the night. */
  private canSaveLastSeen = true;

  constructor({ platform, storage }: Pick<DeviceServices, 'platform' | 'storage'>) {
    this.store = storage.cameras;
    this.state = this.store.state;
    // Reading each secret now marks the cameras that lack one, and saves that time at the first connect.
    logRejection(
      platform.logger,
      'readCameraSecrets',
      Promise.all(this.state.devices.map((camera) => this.getSecret(camera))),
    );
  }

  findById(cameraId: string): PairedCamera | undefined {
    return this.store.findById(cameraId);
  }

  getSecret(camera: PairedCamera): Promise<Uint8Array | null> {
    return this.store.getSecret(camera);
  }

  hasCapacityFor(identity: RemoteIdentity): boolean {
    return (
      this.state.devices.length < MAX_PAIRED_CAMERAS || this.store.findByIdentity(identity) !== undefined
    );
  }

  /** A camera that is paired again keeps its name and settings. Resolves with null when storage failed. */
  async savePairing(
    pairing: CompletedPairing,
    address: SocketAddress,
  ): Promise<{ cameraId: string; isNew: boolean } | null> {
    const knownCamera = this.store.findByIdentity(pairing);
    const camera = knownCamera ?? {
      ...createPairedDevice(pairing, pairing.name),
      lastHost: address.host,
      lastPort: address.port,
      lastSeenAt: Date.now(),
      settings: { ...DEFAULT_CAMERA_SETTINGS },
      view: { ...DEFAULT_VIEW_PREFS },
    };
    if (!(await this.store.savePairing(camera, pairing.sharedSecret))) return null;
    this.saveAddress(camera, address);
    return { cameraId: camera.id, isNew: !knownCamera };
  }

  /** Throws for a name that `parseName` refuses. */
  renameCamera(cameraId: string, name: string): boolean {
    return this.store.update(cameraId, { name: nameSchema.parse(name) });
  }

  updateView(cameraId: string, changes: Partial<ViewPrefs>): void {
    const camera = this.findById(cameraId);
    if (camera) this.store.updateOptimistically(camera, { view: { ...camera.view, ...changes } });
  }

  saveSettings(camera: PairedCamera, settings: CameraSettings): void {
    if (areCameraSettingsEqual(camera.settings, settings)) return;
    this.store.updateOptimistically(camera, { settings: pickCameraSettings(settings) });
  }

  /** `address` must have proved the camera's key. */
  saveAddress(camera: PairedCamera, { host, port }: SocketAddress): void {
    if (camera.lastHost === host && camera.lastPort === port) return;
    this.store.updateOptimistically(camera, { lastHost: host, lastPort: port });
  }

  /** The Baby Device has deleted its secret. Without this device's copy, the camera is listed as needing to pair again. */
  markAsUnpaired({ id }: PairedCamera): void {
    // Deleting a secret that is already missing could remove the one that a new pairing is saving.
    if (this.store.isPaired(id)) void this.store.deleteSecret(id);
  }

  markAsSeen(camera: PairedCamera): void {
    if (Math.abs(Date.now() - (camera.lastSeenAt ?? 0)) < LAST_SEEN_RESOLUTION_MS) return;
    const lastSeenAt = Date.now();
    if (this.canSaveLastSeen) this.canSaveLastSeen = this.store.updateOptimistically(camera, { lastSeenAt });
    else camera.lastSeenAt = lastSeenAt;
  }
}

export function getSavedAddress({ lastHost, lastPort }: PairedCamera): SocketAddress | null {
  return lastHost !== null && lastPort !== null ? { host: lastHost, port: lastPort } : null;
}

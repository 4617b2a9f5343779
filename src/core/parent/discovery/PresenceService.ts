import { proxy } from 'valtio/vanilla';
import type { DeviceServices } from '../../device/DeviceServices';
import type { SocketAddress } from '../../platform/Transport';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import { DisposableGroup } from '../../runtime/DisposableGroup';
import { getSavedAddress, type CameraRegistry } from '../cameras/CameraRegistry';
import type { DiscoveredDevice, DiscoveryService } from './DiscoveryService';
import { locateDevice, type Presence } from './locateDevice';
import { ProbeQueue } from './ProbeQueue';

/** Pairing must notice an offer that has just opened. */
const PROBE_INTERVALS_MS = { cameraList: 5_000, pairing: 1_000 };

interface Dependencies extends Pick<DeviceServices, 'platform' | 'lifecycle'> {
  cameras: CameraRegistry;
  discovery: DiscoveryService;
}

/** Probes the paired and the discovered Baby Devices while a screen shows the result. */
export class PresenceService {
  /** A device that has not been probed yet has no entry. */
  readonly state = proxy<{ presenceByDeviceId: Partial<Record<string, Presence>> }>({
    presenceByDeviceId: {},
  });
  private readonly probeQueue = new ProbeQueue((deviceId) => this.probeDevice(deviceId));
  private readonly offerAddressesByDeviceId = new Map<string, SocketAddress>();
  private lastPairingProbeAtMs = -Infinity;
  private isDisposed = false;

  constructor(private readonly dependencies: Dependencies) {}

  /** True while `state` follows the devices closely enough to choose one for a PIN. */
  get isProbingForPairing(): boolean {
    return performance.now() - this.lastPairingProbeAtMs < 2 * PROBE_INTERVALS_MS.pairing;
  }

  /** Returns the address at which `deviceId` reported an open offer to its latest probe. */
  findOfferAddress(deviceId: string): SocketAddress | undefined {
    return this.offerAddressesByDeviceId.get(deviceId);
  }

  /** Returns the discovered devices, then the paired cameras that reported an open offer without being discovered. */
  listPairingCandidates(): DiscoveredDevice[] {
    const { cameras, discovery } = this.dependencies;
    const candidates = discovery.state.devices.map((device) => ({ ...device }));
    for (const { remoteDeviceId: deviceId, name } of cameras.state.devices) {
      const address = this.findOfferAddress(deviceId);
      const isListed = candidates.some((candidate) => candidate.deviceId === deviceId);
      if (address && !isListed) candidates.push({ deviceId, name, ...address });
    }
    return candidates;
  }

  startProbing(purpose: keyof typeof PROBE_INTERVALS_MS): Unsubscribe {
    const { lifecycle, discovery } = this.dependencies;
    const disposables = new DisposableGroup();
    const probeInForeground = (): void => {
      if (this.isDisposed || !lifecycle.state.isForeground) return;
      if (purpose === 'pairing') this.lastPairingProbeAtMs = performance.now();
      if (discovery.state.devices.length === 0) discovery.requestRescan();
      void this.probeDevices(this.listKnownDeviceIds());
    };
    disposables.addInterval(probeInForeground, PROBE_INTERVALS_MS[purpose]);
    disposables.add(
      lifecycle.onForeground(probeInForeground),
      discovery.events.on('announced', (deviceId) => void this.probeDevices([deviceId])),
    );
    probeInForeground();
    return () => disposables.dispose();
  }

  async probeDevices(deviceIds: readonly string[]): Promise<void> {
    const discoveredIds = this.listDiscoveredDeviceIds();
    await Promise.all(deviceIds.map((id) => this.probeQueue.enqueue(id, discoveredIds.includes(id))));
  }

  dispose(): void {
    this.isDisposed = true;
  }

  private listDiscoveredDeviceIds(): string[] {
    return this.dependencies.discovery.state.devices.map(({ deviceId }) => deviceId);
  }

  private listKnownDeviceIds(): string[] {
    const pairedIds = this.dependencies.cameras.state.devices.map(({ remoteDeviceId }) => remoteDeviceId);
    return [...pairedIds, ...this.listDiscoveredDeviceIds()];
  }

  private async probeDevice(deviceId: string): Promise<void> {
    const { platform, cameras, discovery } = this.dependencies;
    const camera = cameras.state.devices.find(({ remoteDeviceId }) => remoteDeviceId === deviceId);
    const addresses = discovery.listAddresses(deviceId, camera ? getSavedAddress(camera) : null);
    const { presence, address } = await locateDevice(platform, deviceId, this.isDisposed ? [] : addresses);
    if (this.isDisposed) return;
    if (camera && address) cameras.markAsSeen(camera);
    if (presence === 'open' && address) this.offerAddressesByDeviceId.set(deviceId, address);
    else this.offerAddressesByDeviceId.delete(deviceId);
    this.setPresence(deviceId, presence);
  }

  /** Also drops the entries of devices that are no longer paired or discovered. */
  private setPresence(deviceId: string, presence: Presence): void {
    const knownDeviceIds = this.listKnownDeviceIds();
    const entries = Object.entries({ ...this.state.presenceByDeviceId, [deviceId]: presence });
    this.state.presenceByDeviceId = Object.fromEntries(entries.filter(([id]) => knownDeviceIds.includes(id)));
  }
}

import pLimit from 'p-limit';
import { proxy } from 'valtio/vanilla';
import type { DeviceServices } from '../../device/DeviceServices';
import type { SocketAddress } from '../../platform/Transport';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import { DisposableGroup } from '../../runtime/DisposableGroup';
import { getSavedAddress, type CameraRegistry } from '../cameras/CameraRegistry';
import type { DiscoveredDevice, DiscoveryService } from './DiscoveryService';
import { locateDevice, type Presence } from './locateDevice';

const MAX_CONCURRENT_PROBES = 8;
/** A probe of an undiscovered camera usually waits for the connect timeout, so these never take every slot. */
const MAX_CONCURRENT_UNDISCOVERED_PROBES = 6;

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
  private readonly limitConcurrency = pLimit(MAX_CONCURRENT_PROBES);
  private readonly limitUndiscoveredConcurrency = pLimit(MAX_CONCURRENT_UNDISCOVERED_PROBES);
  private readonly pendingProbes = new Map<string, Promise<void>>();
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
      void this.probeDevices(this.listDeviceIds());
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
    await Promise.all(
      deviceIds.map((deviceId) => this.pendingProbes.get(deviceId) ?? this.enqueueProbe(deviceId)),
    );
  }

  dispose(): void {
    this.isDisposed = true;
  }

  private listDeviceIds(): string[] {
    const { cameras, discovery } = this.dependencies;
    return [
      ...cameras.state.devices.map((camera) => camera.remoteDeviceId),
      ...discovery.state.devices.map((device) => device.deviceId),
    ];
  }

  private enqueueProbe(deviceId: string): Promise<void> {
    const runProbe = (): Promise<void> => this.limitConcurrency(() => this.probeDevice(deviceId));
    const isDiscovered = this.dependencies.discovery.state.devices.some(
      (device) => device.deviceId === deviceId,
    );
    const probe = (isDiscovered ? runProbe() : this.limitUndiscoveredConcurrency(runProbe)).finally(() =>
      this.pendingProbes.delete(deviceId),
    );
    this.pendingProbes.set(deviceId, probe);
    return probe;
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
    const knownDeviceIds = this.listDeviceIds();
    const entries = Object.entries({ ...this.state.presenceByDeviceId, [deviceId]: presence });
    this.state.presenceByDeviceId = Object.fromEntries(entries.filter(([id]) => knownDeviceIds.includes(id)));
  }
}

import { createNanoEvents } from 'nanoevents';
import { proxy, subscribe } from 'valtio/vanilla';
import type { DeviceServices } from '../../device/DeviceServices';
import { isOnLocalSubnet } from '../../models/subnet';
import type { ResolvedService } from '../../platform/Discovery';
import type { SocketAddress } from '../../platform/Transport';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import { parseAdvertisement, type AdvertisedDevice } from '../../protocol/messages/advertisement';
import { DisposableGroup } from '../../runtime/DisposableGroup';
import { Timer } from '../../runtime/Timer';

const MAX_DEVICE_COUNT = 64;
/** A device that loses Wi-Fi cannot withdraw its advertisement, which then stays cached beside the next one. */
const MAX_SERVICE_COUNT_PER_DEVICE = 3;
const CONFIRMATION_TIMEOUT_MS = 5_000;
const MIN_RESCAN_INTERVAL_MS = 10_000;

export type DiscoveredDevice = AdvertisedDevice;

/** Lists the Baby Devices that advertise themselves on the local network. */
export class DiscoveryService {
  /** Holds each device once, with its most recent advertisement. */
  readonly state = proxy<{ devices: DiscoveredDevice[] }>({ devices: [] });
  readonly events = createNanoEvents<{ announced: (deviceId: string) => void }>();
  private readonly devicesByInstanceName = new Map<string, DiscoveredDevice>();
  private readonly disposables = new DisposableGroup();
  private readonly confirmationTimer = new Timer();
  /** The services of the previous browse that the current one has not reported yet. */
  private unconfirmedInstanceNames = new Set<string>();
  private stopBrowse: Unsubscribe | null = null;
  private browseStartedAtMs = 0;

  constructor(private readonly dependencies: Pick<DeviceServices, 'platform' | 'network' | 'lifecycle'>) {
    const restartBrowse = (): void => this.restartBrowse();
    this.disposables.add(
      subscribe(dependencies.network.state, restartBrowse),
      dependencies.lifecycle.onForeground(restartBrowse),
    );
    restartBrowse();
  }

  /** Returns the advertised addresses of `deviceId`, newest first, then `knownAddress`. All are on a local subnet. */
  listAddresses(deviceId: string, knownAddress: SocketAddress | null): SocketAddress[] {
    const addresses = this.listServices(deviceId).map(([, { host, port }]) => ({ host, port }));
    if (knownAddress) addresses.push(knownAddress);
    return addresses
      .filter((address, index) => addresses.findIndex((other) => areAddressesEqual(address, other)) === index)
      .filter(({ host }) => isOnLocalSubnet(host, this.dependencies.network.state.addresses));
  }

  /** Queries the network again, since an announcement can be lost. */
  requestRescan(): void {
    if (performance.now() - this.browseStartedAtMs >= MIN_RESCAN_INTERVAL_MS) this.restartBrowse();
  }

  dispose(): void {
    this.disposables.dispose();
    this.confirmationTimer.cancel();
    this.stopBrowse?.();
  }

  private restartBrowse(): void {
    const { platform, network } = this.dependencies;
    this.stopBrowse?.();
    this.stopBrowse = null;
    this.browseStartedAtMs = performance.now();
    this.unconfirmedInstanceNames = new Set(this.devicesByInstanceName.keys());
    if (!network.state.isOnWifi) {
      this.removeServices(this.unconfirmedInstanceNames);
      return;
    }
    this.confirmationTimer.start(CONFIRMATION_TIMEOUT_MS, () =>
      this.removeServices(this.unconfirmedInstanceNames),
    );
    this.stopBrowse = platform.discovery.browse({
      onResolved: (service) => this.addService(service),
      onRemoved: (instanceName) => this.removeServices([instanceName]),
    });
  }

  private addService(service: ResolvedService): void {
    const device = parseAdvertisement(service, this.dependencies.network.state.addresses);
    if (!device) return;
    const isListed = this.listServices(device.deviceId).length > 0;
    if (!isListed && this.state.devices.length >= MAX_DEVICE_COUNT) return;
    const previousDevice = this.devicesByInstanceName.get(service.instanceName);
    this.unconfirmedInstanceNames.delete(service.instanceName);
    this.devicesByInstanceName.set(service.instanceName, device);
    const excessServices = this.listServices(device.deviceId).slice(MAX_SERVICE_COUNT_PER_DEVICE);
    this.removeServices(excessServices.map(([instanceName]) => instanceName));
    if (!areAddressesEqual(device, previousDevice)) this.events.emit('announced', device.deviceId);
  }

  /** Returns the newest first. */
  private listServices(deviceId: string): [instanceName: string, device: DiscoveredDevice][] {
    return [...this.devicesByInstanceName].filter(([, device]) => device.deviceId === deviceId).reverse();
  }

  private removeServices(instanceNames: Iterable<string>): void {
    for (const instanceName of instanceNames) this.devicesByInstanceName.delete(instanceName);
    this.updateDevices();
  }

  private updateDevices(): void {
    const devicesById = new Map(
      [...this.devicesByInstanceName.values()].map((device) => [device.deviceId, device]),
    );
    this.state.devices = [...devicesById.values()];
  }
}

function areAddressesEqual(first: SocketAddress, second: SocketAddress | undefined): boolean {
  return first.host === second?.host && first.port === second.port;
}

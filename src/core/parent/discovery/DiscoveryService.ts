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
import { AdvertisementCache } from './AdvertisementCache';

const CONFIRMATION_TIMEOUT_MS = 5_000;
const MIN_RESCAN_INTERVAL_MS = 10_000;

export type DiscoveredDevice = AdvertisedDevice;

/** Lists the Baby Devices that advertise themselves on the local network. */
export class DiscoveryService {
  /** Holds each device once, with its most recent advertisement. */
  readonly state = proxy<{ devices: DiscoveredDevice[] }>({ devices: [] });
  readonly events = createNanoEvents<{ announced: (deviceId: string) => void }>();
  private readonly cache = new AdvertisementCache();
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
    const addresses = this.cache.listEntries(deviceId).map(([, { host, port }]) => ({ host, port }));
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
    this.unconfirmedInstanceNames = new Set(this.cache.listInstanceNames());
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
    if (!device || !this.cache.hasCapacityFor(device.deviceId)) return;

    const hasNewAddress = !areAddressesEqual(device, this.cache.findByInstanceName(service.instanceName));
    this.unconfirmedInstanceNames.delete(service.instanceName);
    this.cache.add(service.instanceName, device);
    this.state.devices = this.cache.listDevices();
    if (hasNewAddress) this.events.emit('announced', device.deviceId);
  }

  private removeServices(instanceNames: Iterable<string>): void {
    for (const instanceName of instanceNames) this.cache.delete(instanceName);
    this.state.devices = this.cache.listDevices();
  }
}

function areAddressesEqual(first: SocketAddress, second: SocketAddress | undefined): boolean {
  return first.host === second?.host && first.port === second.port;
}

import type { AdvertisedDevice } from '../../protocol/messages/advertisement';

const MAX_DEVICE_COUNT = 64;
/** A device that loses Wi-Fi cannot withdraw its advertisement, which then stays cached beside the next one. */
const MAX_ADVERTISEMENTS_PER_DEVICE = 3;

/** A bounded set of resolved advertisements, keyed by mDNS instance name. */
export class AdvertisementCache {
  private readonly devicesByInstanceName = new Map<string, AdvertisedDevice>();

  findByInstanceName(instanceName: string): AdvertisedDevice | undefined {
    return this.devicesByInstanceName.get(instanceName);
  }

  listInstanceNames(): string[] {
    return [...this.devicesByInstanceName.keys()];
  }

  /** Returns each device once, with its newest advertisement. */
  listDevices(): AdvertisedDevice[] {
    const devices = [...this.devicesByInstanceName.values()];
    return [...new Map(devices.map((device) => [device.deviceId, device])).values()];
  }

  /** Returns the newest first. */
  listEntries(deviceId: string): [instanceName: string, device: AdvertisedDevice][] {
    return [...this.devicesByInstanceName].filter(([, device]) => device.deviceId === deviceId).reverse();
  }

  hasCapacityFor(deviceId: string): boolean {
    return this.listEntries(deviceId).length > 0 || this.listDevices().length < MAX_DEVICE_COUNT;
  }

  add(instanceName: string, device: AdvertisedDevice): void {
    this.devicesByInstanceName.set(instanceName, device);
    const excessEntries = this.listEntries(device.deviceId).slice(MAX_ADVERTISEMENTS_PER_DEVICE);
    for (const [excessInstanceName] of excessEntries) this.delete(excessInstanceName);
  }

  delete(instanceName: string): void {
    this.devicesByInstanceName.delete(instanceName);
  }
}

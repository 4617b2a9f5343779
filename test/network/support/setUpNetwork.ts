import { BabyDevice } from './BabyDevice';
import type { Device } from './Device';
import { Host } from './Host';
import { ParentDevice, type ParentOptions } from './ParentDevice';
import { Router } from './Router';

/** One router and its hosts. Each device runs on a host of its own. */
class TestNetwork {
  private currentRouter: Router | null = null;
  private readonly hosts: Host[] = [];
  private readonly devices: Device[] = [];

  get router() {
    return (this.currentRouter ??= new Router());
  }

  addHost() {
    const host = new Host(this.router);
    this.hosts.push(host);
    return host;
  }

  startBaby(name = 'Nursery') {
    const baby = new BabyDevice(this.addHost(), name);
    this.devices.push(baby);
    return baby;
  }

  startParent(options: ParentOptions = {}) {
    const parent = new ParentDevice(this.addHost(), options);
    this.devices.push(parent);
    return parent;
  }

  /** Returns two paired devices, with the parent live in Single View. */
  async startLiveDevices() {
    const baby = this.startBaby();
    const parent = this.startParent();
    await parent.pairWithPin(await baby.waitForPin());
    await parent.watchCamera();
    await baby.waitForViewers('Bedroom phone (watching)');
    return { baby, parent };
  }

  /** Rejects when a device has logged an error or crashed, since no network fault may cause either. */
  async reset() {
    const failures = this.devices.splice(0).flatMap((device) => device.listFailures());
    await Promise.all([...this.hosts.splice(0), this.router].map((namespace) => namespace.dispose()));
    this.currentRouter = null;
    if (failures.length > 0) throw new Error(`a device failed:\n${failures.join('\n')}`);
  }
}

/** Gives each test of the calling file an empty network. */
export function setUpNetwork() {
  const network = new TestNetwork();
  afterEach(() => network.reset());
  return network;
}

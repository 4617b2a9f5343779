import { createFakePlatform, type FakePlatformOptions } from '../../dev/fakes/createFakePlatform';
import { FakeNetwork } from '../../dev/fakes/FakeNetwork';
import { createAppServices } from '../../src/core/app/createAppServices';
import type { Role } from '../../src/core/models/role';
import { TestDevice } from './TestDevice';

export interface DeviceOptions extends FakePlatformOptions {
  name?: string;
}

/** Simulated phones on one in-memory network. */
export class Testbed {
  network = new FakeNetwork();
  private readonly devices: TestDevice[] = [];

  startBaby(options: DeviceOptions = {}) {
    return this.startDevice('baby', { name: 'Nursery', ...options });
  }

  startParent(options: DeviceOptions = {}) {
    return this.startDevice('parent', { name: 'Bedroom phone', ...options });
  }

  reset() {
    for (const device of this.devices.splice(0)) device.kill();
    this.network = new FakeNetwork();
  }

  private async startDevice(role: Role, options: DeviceOptions & { name: string }) {
    const platform = createFakePlatform(this.network, options);
    const device = new TestDevice(platform, await createAppServices(platform));
    this.devices.push(device);
    device.app.profile.setRole(role, options.name);
    await jest.advanceTimersByTimeAsync(0);
    return device;
  }
}

/** Gives each test of the calling file fake timers and an empty network. */
export function setUpTestbed() {
  const testbed = new Testbed();
  beforeEach(() => {
    jest.useFakeTimers();
  });
  afterEach(() => {
    testbed.reset();
    jest.useRealTimers();
  });
  return testbed;
}

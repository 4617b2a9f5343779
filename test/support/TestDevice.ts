import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import { createAppServices, type AppServices } from '../../src/core/app/createAppServices';

/** The real core on one simulated phone. */
export class TestDevice {
  constructor(
    public platform: FakePlatform,
    public app: AppServices,
  ) {}

  get baby() {
    const { phase } = this.app.roles.state;
    if (phase.name !== 'baby') throw new Error(`role phase is ${phase.name}, expected baby`);
    return phase.services;
  }

  get parent() {
    const { phase } = this.app.roles.state;
    if (phase.name !== 'parent') throw new Error(`role phase is ${phase.name}, expected parent`);
    return phase.services;
  }

  /** Ends the process with no message to other devices. */
  kill() {
    this.platform.kill();
    this.app.dispose();
  }

  async restart() {
    this.kill();
    this.platform = this.platform.relaunch();
    this.app = await createAppServices(this.platform);
    await jest.advanceTimersByTimeAsync(0);
  }
}

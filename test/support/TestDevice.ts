import type { FakePlatform } from '../../dev/fakes/createFakePlatform';
import { createAppServices, type AppServices } from '../../src/core/app/createAppServices';
import { createI18n } from '../../src/i18n/createI18n';
import { startNotifications } from '../../src/notifications/startNotifications';

/** The real core and its notifications, in English, on one simulated phone. */
export class TestDevice {
  private notifications: { dispose(): void };

  constructor(
    public platform: FakePlatform,
    public app: AppServices,
  ) {
    this.notifications = startNotifications(app, createI18n('en'));
  }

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
    this.notifications.dispose();
    this.app.dispose();
  }

  async restart() {
    this.kill();
    this.platform = this.platform.relaunch();
    this.app = await createAppServices(this.platform);
    this.notifications = startNotifications(this.app, createI18n('en'));
    await jest.advanceTimersByTimeAsync(0);
  }
}

import type { i18n as I18n } from 'i18next';
import type { AppServices } from '../core/app/createAppServices';
import type { Role } from '../core/models/role';
import { DisposableGroup } from '../core/runtime/DisposableGroup';
import { logRejection } from '../core/runtime/logRejection';
import { SerialQueue } from '../core/runtime/SerialQueue';

/** Runs the foreground service, with its translated notification, while a role is active. */
export class ForegroundServiceController {
  private readonly disposables = new DisposableGroup();
  private readonly queue = new SerialQueue();

  constructor(
    private readonly services: Pick<AppServices, 'platform' | 'lifecycle' | 'systemResources'>,
    private readonly i18n: I18n,
  ) {
    const { lifecycle, systemResources } = services;
    const followActiveRole = (): void => this.requestUpdate(systemResources.state.activeRole);
    this.disposables.addEffect([systemResources.state, lifecycle.state], followActiveRole);
    i18n.on('languageChanged', followActiveRole);
    this.disposables.add(() => i18n.off('languageChanged', followActiveRole));
  }

  dispose(): void {
    this.disposables.dispose();
    this.requestUpdate(null);
  }

  private requestUpdate(role: Role | null): void {
    const result = this.queue.enqueue(() => this.updateService(role));
    logRejection(this.services.platform.logger, 'updateForegroundService', result);
  }

  private async updateService(role: Role | null): Promise<void> {
    const { platform, lifecycle } = this.services;
    if (role === null) {
      await platform.foregroundService.stop();
    } else if (lifecycle.state.isForeground) {
      // Android refuses a start from the background, so each return to the foreground starts it again.
      const title = this.i18n.t(`notifications.service.${role}.title`);
      await platform.foregroundService.start({
        role,
        title,
        body: this.i18n.t(`notifications.service.${role}.body`),
      });
    }
  }
}

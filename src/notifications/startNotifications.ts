import type { i18n as I18n } from 'i18next';
import type { AppServices } from '../core/app/createAppServices';
import { DisposableGroup } from '../core/runtime/DisposableGroup';
import { AlarmNotifications } from './AlarmNotifications';
import { AlertNotifications } from './AlertNotifications';
import { ForegroundServiceController } from './ForegroundServiceController';
import { NotificationSender } from './NotificationSender';
import { Watchdog } from './Watchdog';

/** Turns the core's state and alerts into system notifications, with no React involved. */
export function startNotifications(services: AppServices, i18n: I18n): { dispose(): void } {
  const { platform, systemResources } = services;
  const disposables = new DisposableGroup();
  const sender = new NotificationSender(platform, i18n);

  disposables.addService(new ForegroundServiceController(services, i18n));

  const watchdog = disposables.addService(new Watchdog(sender, i18n));
  disposables.addEffect([systemResources.state], () =>
    watchdog.setEnabled(systemResources.state.activeRole === 'parent'),
  );

  disposables.addService(new AlarmNotifications(services, sender, i18n));
  disposables.addService(new AlertNotifications(services, sender, i18n));
  return disposables;
}

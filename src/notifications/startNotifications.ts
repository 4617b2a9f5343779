import type { i18n as I18n } from 'i18next';
import type { AppServices } from '../core/app/createAppServices';
import type { Alert } from '../core/models/events';
import { DisposableGroup } from '../core/runtime/DisposableGroup';
import { createFormatters } from '../i18n/createFormatters';
import { AlarmNotifications } from './AlarmNotifications';
import { describeAlert, getAlertId } from './describeAlert';
import { ForegroundServiceController } from './ForegroundServiceController';
import { NotificationSender } from './NotificationSender';
import { Watchdog } from './Watchdog';

/** In the foreground these alerts are audible and stay on screen without a notification. */
const BACKGROUND_ONLY_ALERT_TYPES: readonly Alert['type'][] = ['sound', 'lowBattery', 'overheating'];

/** Turns the core's state and alerts into system notifications, with no React involved. */
export function startNotifications(services: AppServices, i18n: I18n): { dispose(): void } {
  const { platform, audioSession, events, lifecycle, roles, systemResources } = services;
  const disposables = new DisposableGroup();
  const sender = new NotificationSender(platform, i18n);

  disposables.addService(new ForegroundServiceController(services, i18n));

  const watchdog = disposables.addService(new Watchdog(sender, i18n));
  disposables.addEffect([systemResources.state], () =>
    watchdog.setEnabled(systemResources.state.activeRole === 'parent'),
  );

  const alarmNotifications = new AlarmNotifications(sender, i18n, platform.systemSettings);
  const roleDisposables = disposables.addService(new DisposableGroup());
  disposables.addEffect([roles.state], () => {
    roleDisposables.dispose();
    if (roles.state.phase.name !== 'parent') return;
    const { monitoring, alarmPlayer } = roles.state.phase.services;
    roleDisposables.add(() => alarmNotifications.update([]));
    roleDisposables.addEffect([monitoring.state, alarmPlayer.state, lifecycle.state], () => {
      const monitors = monitoring.listMonitors();
      // The system plays the alarm's sound for the watchdog channel.
      if (alarmPlayer.state.hasFailed) alarmNotifications.update(monitors, 'watchdog');
      // In the foreground the alarm panel shows the same.
      else alarmNotifications.update(lifecycle.state.isForeground ? [] : monitors);
    });
  });

  function displayAlert(alert: Alert): void {
    if (lifecycle.state.isForeground && BACKGROUND_ONLY_ALERT_TYPES.includes(alert.type)) return;
    const formatters = createFormatters(i18n, platform.systemSettings.uses24HourClock());
    sender.display({ id: getAlertId(alert), channel: 'alert', ...describeAlert(alert, i18n, formatters) });
  }
  disposables.add(events.on('alert', displayAlert));
  disposables.addEffect([audioSession.state], () => {
    if (!audioSession.state.isInterrupted) sender.cancel(getAlertId({ type: 'playbackInterrupted' }));
  });

  return disposables;
}

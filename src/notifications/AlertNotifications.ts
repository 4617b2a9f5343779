import type { i18n as I18n } from 'i18next';
import type { AppServices } from '../core/app/createAppServices';
import type { Alert } from '../core/models/events';
import { DisposableGroup } from '../core/runtime/DisposableGroup';
import { createFormatters } from '../i18n/createFormatters';
import { describeAlert, getAlertId } from './describeAlert';
import type { NotificationSender } from './NotificationSender';

/** In the foreground these alerts are audible and stay on screen without a notification. */
const BACKGROUND_ONLY_ALERT_TYPES: readonly Alert['type'][] = ['sound', 'lowBattery', 'overheating'];

/** Displays a notification for each alert, and removes that of an interruption when it ends. */
export class AlertNotifications {
  private readonly disposables = new DisposableGroup();

  constructor(
    private readonly services: Pick<AppServices, 'platform' | 'events' | 'lifecycle' | 'audioSession'>,
    private readonly sender: NotificationSender,
    private readonly i18n: I18n,
  ) {
    const { events, audioSession } = services;
    this.disposables.add(events.on('alert', (alert) => this.displayAlert(alert)));
    this.disposables.addEffect([audioSession.state], () => {
      if (!audioSession.state.isInterrupted) sender.cancel(getAlertId({ type: 'playbackInterrupted' }));
    });
  }

  dispose(): void {
    this.disposables.dispose();
  }

  private displayAlert(alert: Alert): void {
    const { platform, lifecycle } = this.services;
    if (lifecycle.state.isForeground && BACKGROUND_ONLY_ALERT_TYPES.includes(alert.type)) return;

    const formatters = createFormatters(this.i18n, platform.systemSettings.uses24HourClock());
    const text = describeAlert(alert, this.i18n, formatters);
    this.sender.display({ id: getAlertId(alert), channel: 'alert', ...text });
  }
}

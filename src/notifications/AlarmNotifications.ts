import type { i18n as I18n } from 'i18next';
import type { CameraMonitor } from '../core/parent/monitor/CameraMonitor';
import type { SystemSettings } from '../core/platform/SystemSettings';
import { createFormatters } from '../i18n/createFormatters';
import type { NotificationSender } from './NotificationSender';

/** Shows one notification for each camera whose alarm rings, so that the lock screen names the cause. */
export class AlarmNotifications {
  private displayedIds: string[] = [];

  constructor(
    private readonly sender: NotificationSender,
    private readonly i18n: I18n,
    private readonly systemSettings: SystemSettings,
  ) {}

  update(monitors: readonly CameraMonitor[]): void {
    const ringingMonitors = monitors.filter(({ alarm }) => alarm.state.status === 'ringing');
    const ringingIds = ringingMonitors.map(getNotificationId);
    for (const id of this.displayedIds) {
      if (!ringingIds.includes(id)) this.sender.cancel(id);
    }
    for (const monitor of ringingMonitors) {
      if (!this.displayedIds.includes(getNotificationId(monitor))) this.displayNotification(monitor);
    }
    this.displayedIds = ringingIds;
  }

  private displayNotification(monitor: CameraMonitor): void {
    const { formatClockTime } = createFormatters(this.i18n, this.systemSettings.uses24HourClock());
    this.sender.display({
      id: getNotificationId(monitor),
      channel: 'alarm',
      title: this.i18n.t('notifications.alarm.title', { name: monitor.camera.name }),
      body: this.i18n.t('notifications.alarm.body', { time: formatClockTime(monitor.link.state.lostAt) }),
    });
  }
}

function getNotificationId({ camera }: CameraMonitor): string {
  return `alarm-${camera.id}`;
}

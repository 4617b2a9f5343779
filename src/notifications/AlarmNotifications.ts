import type { i18n as I18n } from 'i18next';
import type { CameraMonitor } from '../core/parent/monitor/CameraMonitor';
import type { NotificationChannel } from '../core/platform/Notifier';
import type { SystemSettings } from '../core/platform/SystemSettings';
import { createFormatters } from '../i18n/createFormatters';
import type { NotificationContent, NotificationSender } from './NotificationSender';

/** Shows one notification for each camera whose alarm rings, so that the lock screen names the cause. */
export class AlarmNotifications {
  private displayedIds: string[] = [];

  constructor(
    private readonly sender: NotificationSender,
    private readonly i18n: I18n,
    private readonly systemSettings: SystemSettings,
  ) {}

  update(monitors: readonly CameraMonitor[], channel: NotificationChannel = 'alarm'): void {
    const notifications = monitors
      .filter(({ alarm }) => alarm.state.status === 'ringing')
      .map((monitor) => ({ monitor, id: `${channel}-${monitor.camera.id}` }));
    const ringingIds = notifications.map(({ id }) => id);
    for (const id of this.displayedIds) {
      if (!ringingIds.includes(id)) this.sender.cancel(id);
    }
    for (const { monitor, id } of notifications) {
      if (!this.displayedIds.includes(id))
        this.sender.display({ id, channel, ...this.describeAlarm(monitor) });
    }
    this.displayedIds = ringingIds;
  }

  private describeAlarm({ camera, link }: CameraMonitor): Pick<NotificationContent, 'title' | 'body'> {
    const { formatClockTime } = createFormatters(this.i18n, this.systemSettings.uses24HourClock());
    return {
      title: this.i18n.t('notifications.alarm.title', { name: camera.name }),
      body: this.i18n.t('notifications.alarm.body', { time: formatClockTime(link.state.lostAt) }),
    };
  }
}

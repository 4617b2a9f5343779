import type { i18n as I18n } from 'i18next';
import type { AppServices } from '../core/app/createAppServices';
import type { CameraMonitor } from '../core/parent/monitor/CameraMonitor';
import type { NotificationChannel } from '../core/platform/Notifier';
import { DisposableGroup } from '../core/runtime/DisposableGroup';
import { createFormatters } from '../i18n/createFormatters';
import type { NotificationContent, NotificationSender } from './NotificationSender';

/** Shows one notification for each camera whose alarm rings, so that the lock screen names the cause. */
export class AlarmNotifications {
  private readonly disposables = new DisposableGroup();
  private readonly roleDisposables = this.disposables.addService(new DisposableGroup());
  private displayedIds: string[] = [];

  constructor(
    private readonly services: Pick<AppServices, 'platform' | 'lifecycle' | 'roles'>,
    private readonly sender: NotificationSender,
    private readonly i18n: I18n,
  ) {
    this.disposables.addEffect([services.roles.state], () => this.followPhase());
  }

  dispose(): void {
    this.disposables.dispose();
  }

  private followPhase(): void {
    const { roles, lifecycle } = this.services;
    this.roleDisposables.dispose();
    if (roles.state.phase.name !== 'parent') return;

    const { monitoring, alarmPlayer } = roles.state.phase.services;
    this.roleDisposables.add(() => this.updateNotifications([], 'alarm'));
    this.roleDisposables.addEffect([monitoring.state, alarmPlayer.state, lifecycle.state], () => {
      const monitors = monitoring.listMonitors();
      if (alarmPlayer.state.hasFailed) {
        // The system plays the alarm's sound for the watchdog channel.
        this.updateNotifications(monitors, 'watchdog');
      } else {
        // In the foreground the alarm panel shows the same.
        this.updateNotifications(lifecycle.state.isForeground ? [] : monitors, 'alarm');
      }
    });
  }

  private updateNotifications(monitors: readonly CameraMonitor[], channel: NotificationChannel): void {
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
    const { systemSettings } = this.services.platform;
    const { formatClockTime } = createFormatters(this.i18n, systemSettings.uses24HourClock());
    return {
      title: this.i18n.t('notifications.alarm.title', { name: camera.name }),
      body: this.i18n.t('notifications.alarm.body', { time: formatClockTime(link.state.lostAt) }),
    };
  }
}

import type { Notifier, SystemNotification } from '../../../src/core/platform/Notifier';
import type { FakeProcess } from '../FakeProcess';

interface ScheduledNotification extends SystemNotification {
  timestampMs: number;
}

export class FakeNotifier implements Notifier {
  displayed: SystemNotification[];
  scheduled: ScheduledNotification[];
  /** Every notification that this launch displayed, including replaced and cancelled ones. */
  readonly history: SystemNotification[] = [];

  constructor(
    private readonly process: FakeProcess,
    previous?: Pick<FakeNotifier, 'displayed' | 'scheduled'>,
  ) {
    this.displayed = [...(previous?.displayed ?? [])];
    this.scheduled = [...(previous?.scheduled ?? [])];
  }

  /** Lists the scheduled notifications that the system has delivered by now. */
  listDue(): ScheduledNotification[] {
    return this.scheduled.filter(({ timestampMs }) => timestampMs <= Date.now());
  }

  display(notification: SystemNotification): Promise<void> {
    return this.process.runEffect(() => {
      this.removeNotification(notification.id);
      this.displayed.push(notification);
      this.history.push(notification);
    });
  }

  schedule(notification: SystemNotification, timestampMs: number): Promise<void> {
    return this.process.runEffect(() => {
      this.removeNotification(notification.id);
      this.scheduled.push({ ...notification, timestampMs });
    });
  }

  cancel(id: string): Promise<void> {
    return this.process.runEffect(() => this.removeNotification(id));
  }

  private removeNotification(id: string): void {
    this.displayed = this.displayed.filter((notification) => notification.id !== id);
    this.scheduled = this.scheduled.filter((notification) => notification.id !== id);
  }
}

import type { i18n as I18n } from 'i18next';
import type { SystemNotification } from '../core/platform/Notifier';
import type { Platform } from '../core/platform/Platform';
import { addTimeout } from '../core/runtime/addTimeout';
import { logRejection } from '../core/runtime/logRejection';
import { SerialQueue } from '../core/runtime/SerialQueue';

const CALL_TIMEOUT_MS = 5_000;

export type NotificationContent = Omit<SystemNotification, 'channelName'>;

/** Passes notifications to the system in order, so that a cancellation cannot overtake what it cancels. */
export class NotificationSender {
  private readonly queue = new SerialQueue();

  constructor(
    private readonly platform: Pick<Platform, 'notifier' | 'logger'>,
    private readonly i18n: I18n,
  ) {}

  display(content: NotificationContent): void {
    this.enqueueCall('displayNotification', () =>
      this.platform.notifier.display(this.addChannelName(content)),
    );
  }

  schedule(content: NotificationContent, timestampMs: number): void {
    this.enqueueCall('scheduleNotification', () =>
      this.platform.notifier.schedule(this.addChannelName(content), timestampMs),
    );
  }

  cancel(id: string): void {
    this.enqueueCall('cancelNotification', () => this.platform.notifier.cancel(id));
  }

  private addChannelName(content: NotificationContent): SystemNotification {
    return { ...content, channelName: this.i18n.t(`notifications.channels.${content.channel}`) };
  }

  private enqueueCall(operation: string, call: () => Promise<void>): void {
    const result = this.queue.enqueue(() => addTimeout(call(), CALL_TIMEOUT_MS));
    logRejection(this.platform.logger, operation, result);
  }
}

import type { i18n as I18n } from 'i18next';
import { Timer } from '../core/runtime/Timer';
import type { NotificationSender } from './NotificationSender';

const POSTPONE_INTERVAL_MS = 20_000;
/** One notification may not wake a parent, so several follow each other. */
const NOTIFICATION_DELAYS_MS = [55_000, 75_000, 95_000, 125_000, 185_000];

/** Keeps notifications scheduled in the near future. They are delivered only when the app stops postponing them. */
export class Watchdog {
  private readonly postponeTimer = new Timer();
  /** Null at start-up, when notifications of the previous process may still be scheduled. */
  private isEnabled: boolean | null = null;

  constructor(
    private readonly sender: NotificationSender,
    private readonly i18n: I18n,
  ) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.postponeTimer.cancel();
    NOTIFICATION_DELAYS_MS.forEach((_, index) => this.sender.cancel(getNotificationId(index)));
    if (isEnabled) this.postponeNotifications();
  }

  /** Leaves the notifications scheduled, since monitoring then ends without the user's request. */
  dispose(): void {
    this.postponeTimer.cancel();
  }

  private postponeNotifications(): void {
    this.postponeTimer.start(POSTPONE_INTERVAL_MS, () => this.postponeNotifications());
    const title = this.i18n.t('notifications.watchdog.title');
    const body = this.i18n.t('notifications.watchdog.body');
    NOTIFICATION_DELAYS_MS.forEach((delayMs, index) =>
      this.sender.schedule(
        { id: getNotificationId(index), channel: 'watchdog', title, body },
        Date.now() + delayMs,
      ),
    );
  }
}

function getNotificationId(index: number): string {
  return `watchdog-${index}`;
}

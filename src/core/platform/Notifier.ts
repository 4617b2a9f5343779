/**
 * - `alarm`: a fault while the app runs and plays its own alarm.
 * - `alert`: sound, battery, heat, volume and interruptions.
 * - `watchdog`: the app has stopped, so the notification itself must wake the user.
 */
export type NotificationChannel = 'alarm' | 'alert' | 'watchdog';

export interface SystemNotification {
  /** A notification replaces an earlier one, displayed or scheduled, with the same id. */
  id: string;
  channel: NotificationChannel;
  /** The channel's name in Android's settings. */
  channelName: string;
  /** Plain text, as is `body`. */
  title: string;
  body: string;
}

export interface Notifier {
  display(notification: SystemNotification): Promise<void>;
  /** The system delivers the notification at `timestampMs`, even after the app was killed. */
  schedule(notification: SystemNotification, timestampMs: number): Promise<void>;
  /** Removes a displayed or scheduled notification. */
  cancel(id: string): Promise<void>;
}

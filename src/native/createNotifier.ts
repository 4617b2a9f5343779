import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';
import type { NotificationChannel, Notifier, SystemNotification } from '../core/platform/Notifier';
import { NOTIFICATION_ICON } from './notificationIcon';

interface ChannelOptions {
  category: AndroidCategory;
  androidSound: { sound?: string };
  iosSound: { sound?: string };
}

// A patch makes Android play the sound `alarm` at alarm volume, also in silent mode.
const CHANNEL_OPTIONS: Record<NotificationChannel, ChannelOptions> = {
  // iOS can lower the app's own alarm during voice processing, and refuses it during an interruption.
  alarm: { category: AndroidCategory.ALARM, androidSound: {}, iosSound: { sound: 'alarm.wav' } },
  alert: {
    category: AndroidCategory.EVENT,
    androidSound: { sound: 'default' },
    iosSound: { sound: 'default' },
  },
  watchdog: {
    category: AndroidCategory.ALARM,
    androidSound: { sound: 'alarm' },
    iosSound: { sound: 'alarm.wav' },
  },
};

// On Android the library parses text as HTML, and a camera's name may hold any character.
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function buildNotification({ id, channel, title, body }: SystemNotification): Notification {
  const { category, androidSound, iosSound } = CHANNEL_OPTIONS[channel];
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      // Android 7 has no channels, and takes the sound and the importance from the notification.
      ...androidSound,
      importance: AndroidImportance.HIGH,
      channelId: channel,
      category,
      loopSound: channel === 'watchdog',
      smallIcon: NOTIFICATION_ICON,
      visibility: AndroidVisibility.PUBLIC,
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) } }),
    },
    ios: { ...iosSound, interruptionLevel: 'timeSensitive' },
  };
}

/** For an existing channel this changes only the name, which follows the app's language. */
async function createChannel({ channel, channelName }: SystemNotification): Promise<void> {
  if (Platform.OS !== 'android') return;
  await notifee.createChannel({
    ...CHANNEL_OPTIONS[channel].androidSound,
    id: channel,
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
}

async function displayNotification(notification: SystemNotification): Promise<void> {
  await createChannel(notification);
  await notifee.cancelTriggerNotification(notification.id);
  await notifee.displayNotification(buildNotification(notification));
}

async function scheduleNotification(notification: SystemNotification, timestampMs: number): Promise<void> {
  await createChannel(notification);
  await notifee.cancelDisplayedNotification(notification.id);
  await notifee.createTriggerNotification(buildNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: timestampMs,
    // Doze delays every other type of alarm.
    alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
  });
}

export function createNotifier(): Notifier {
  // A tap only opens the app, but the library warns about each background event that has no handler.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    display: displayNotification,
    schedule: scheduleNotification,
    cancel: (id) => notifee.cancelNotification(id),
  };
}

import activity from './activity.json';
import alarm from './alarm.json';
import baby from './baby.json';
import cameras from './cameras.json';
import common from './common.json';
import monitor from './monitor.json';
import night from './night.json';
import notices from './notices.json';
import notifications from './notifications.json';
import premium from './premium.json';
import settings from './settings.json';
import setup from './setup.json';
import status from './status.json';

export const fr = {
  activity,
  alarm,
  baby,
  cameras,
  common,
  monitor,
  night,
  notices,
  notifications,
  premium,
  settings,
  setup,
  status,
};

import alarm from './alarm.json';
import baby from './baby.json';
import cameras from './cameras.json';
import common from './common.json';
import monitor from './monitor.json';
import night from './night.json';
import notifications from './notifications.json';
import settings from './settings.json';
import setup from './setup.json';

export const en = { alarm, baby, cameras, common, monitor, night, notifications, settings, setup };

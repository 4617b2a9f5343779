import { Platform } from 'react-native';
import BackgroundService, { type BackgroundTaskOptions } from 'react-native-background-actions';
import type { Role } from '../core/models/role';
import type { AppLifecycle } from '../core/platform/AppLifecycle';
import type { ForegroundService, ForegroundServiceOptions } from '../core/platform/ForegroundService';
import { SerialQueue } from '../core/runtime/SerialQueue';
import { Timer } from '../core/runtime/Timer';
import { NOTIFICATION_ICON } from './notificationIcon';

const START_TIMEOUT_MS = 10_000;

const SERVICE_TYPES: Record<Role, BackgroundTaskOptions['foregroundServiceType']> = {
  baby: ['camera', 'microphone'],
  parent: ['mediaPlayback'],
};

/**
 * Resolves when the headless task runs. The library's own promise resolves before the service
 * has called startForeground, and Android terminates an app that stops the service in between.
 */
function startService({ role, title, body }: ForegroundServiceOptions): Promise<void> {
  const startTimer = new Timer();
  return new Promise<void>((resolve, reject) => {
    startTimer.start(START_TIMEOUT_MS, () => {
      reject(new Error(`The service for role ${role} did not start within ${START_TIMEOUT_MS} ms`));
    });

    // JavaScript timers run while this task is pending. BackgroundService.stop ends it.
    function runTask(): Promise<void> {
      resolve();
      return new Promise(() => undefined);
    }

    BackgroundService.start(runTask, {
      taskName: 'monitor',
      taskTitle: title,
      taskDesc: body,
      taskIcon: { name: NOTIFICATION_ICON, type: 'drawable' },
      foregroundServiceType: SERVICE_TYPES[role],
    }).catch(reject);
  }).finally(() => startTimer.cancel());
}

export function createForegroundService(lifecycle: AppLifecycle): ForegroundService {
  if (Platform.OS === 'ios') return { start: () => Promise.resolve(), stop: () => Promise.resolve() };

  const queue = new SerialQueue();
  let runningRole: Role | null = null;

  async function stopService(): Promise<void> {
    runningRole = null;
    if (BackgroundService.isRunning()) await BackgroundService.stop();
  }

  async function startOrUpdateService(options: ForegroundServiceOptions): Promise<void> {
    if (runningRole === options.role) {
      await BackgroundService.updateNotification({ taskTitle: options.title, taskDesc: options.body });
      return;
    }
    // From the background, Android refuses a camera service with an exception that terminates the app.
    if (!lifecycle.isForeground()) {
      throw new Error(`The service for role ${options.role} cannot start in the background`);
    }
    await stopService();
    await startService(options);
    runningRole = options.role;
  }

  return {
    start: (options) => queue.enqueue(() => startOrUpdateService(options)),
    stop: () => queue.enqueue(stopService),
  };
}

import type { DeviceServices } from '../../device/DeviceServices';
import type { Alert } from '../../models/events';
import { logRejection } from '../../runtime/logRejection';

/** Emits alerts, chimes and vibrations. The alarm belongs to `AlarmPlayer`. */
export class Alerter {
  constructor(private readonly dependencies: Pick<DeviceServices, 'platform' | 'events'>) {}

  emitAlert(alert: Alert): void {
    this.dependencies.events.emit('alert', alert);
  }

  playChime(): void {
    const { audioSession, logger } = this.dependencies.platform;
    logRejection(logger, 'playChime', audioSession.playChime());
  }

  vibrate(): void {
    this.dependencies.platform.haptics.vibrate();
  }
}

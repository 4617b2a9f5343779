import { proxy } from 'valtio/vanilla';
import type { LifecycleService } from '../../device/LifecycleService';
import type { PairedCamera } from '../../models/records';
import type { Alerter } from '../alerts/Alerter';
import type { AlertPreferenceService } from '../alerts/AlertPreferenceService';
import type { SoundStatus } from './SoundMonitor';

const CHIME_INTERVAL_MS = 60_000;
export const SNOOZE_DURATION_MS = 20 * 60_000;

interface Dependencies {
  alerter: Alerter;
  alertPreferences: AlertPreferenceService;
  lifecycle: LifecycleService;
}

/** Alerts to the sounds of one camera: one notification for each, and a repeating chime when it is muted. */
export class SoundAlerts {
  /** `isActive` is true while a sound lasts and sound alerts are on. */
  readonly state = proxy({ isActive: false, isSnoozed: false });
  private hasNotified = false;
  private nextChimeAtMs = -Infinity;
  private snoozedUntilMs = -Infinity;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly camera: PairedCamera,
  ) {}

  /** Pauses the chime and the vibration. */
  snooze(): void {
    this.snoozedUntilMs = performance.now() + SNOOZE_DURATION_MS;
    this.state.isSnoozed = true;
  }

  update(nowMs: number, soundStatus: SoundStatus): void {
    const { alerter, alertPreferences, lifecycle } = this.dependencies;
    this.state.isActive = soundStatus === 'sound' && alertPreferences.state.areSoundAlertsEnabled;
    this.state.isSnoozed = nowMs < this.snoozedUntilMs;
    if (soundStatus === 'quiet') {
      this.hasNotified = false;
      this.nextChimeAtMs = -Infinity;
    }
    if (!this.state.isActive) return;

    if (!this.hasNotified && !lifecycle.state.isForeground) {
      this.hasNotified = true;
      alerter.emitAlert({ type: 'sound', cameraId: this.camera.id, cameraName: this.camera.name });
    }
    if (this.camera.view.muted && !this.state.isSnoozed && nowMs >= this.nextChimeAtMs) {
      this.nextChimeAtMs = nowMs + CHIME_INTERVAL_MS;
      alerter.playChime();
      if (alertPreferences.state.isVibrationEnabled) alerter.vibrate();
    }
  }
}

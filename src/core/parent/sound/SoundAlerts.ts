import { proxy } from 'valtio/vanilla';
import type { LifecycleService } from '../../device/LifecycleService';
import type { PairedCamera } from '../../models/records';
import type { Alerter } from '../alerts/Alerter';
import type { AlertPreferenceService } from '../alerts/AlertPreferenceService';
import type { SoundStatus } from './SoundMonitor';

const CHIME_INTERVAL_MS = 60_000;
const MISSING_LEVEL_TIMEOUT_MS = 10_000;
const SNOOZE_DURATION_MS = 20 * 60_000;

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
  private levelsMissingSinceMs = Infinity;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly camera: PairedCamera,
  ) {}

  /** Pauses the chime and the vibration. */
  snooze(): void {
    this.snoozedUntilMs = performance.now() + SNOOZE_DURATION_MS;
    this.state.isSnoozed = true;
  }

  update(nowMs: number, soundStatus: SoundStatus, areLevelsExpected: boolean): void {
    const { alerter, alertPreferences, lifecycle } = this.dependencies;
    this.state.isActive = soundStatus === 'sound' && alertPreferences.state.areSoundAlertsEnabled;
    this.state.isSnoozed = nowMs < this.snoozedUntilMs;
    if (soundStatus === 'quiet') {
      this.hasNotified = false;
      this.nextChimeAtMs = -Infinity;
    }
    const areLevelsMissing = areLevelsExpected && soundStatus === 'unknown';
    this.levelsMissingSinceMs = areLevelsMissing ? Math.min(this.levelsMissingSinceMs, nowMs) : Infinity;
    // A muted camera that sends audio and no levels could otherwise hide any sound.
    const haveLevelsTimedOut = nowMs - this.levelsMissingSinceMs >= MISSING_LEVEL_TIMEOUT_MS;
    if (this.state.isActive || haveLevelsTimedOut) this.playChimeIfDue(nowMs);

    if (this.state.isActive && !this.hasNotified && !lifecycle.state.isForeground) {
      this.hasNotified = true;
      alerter.emitAlert({ type: 'sound', cameraId: this.camera.id, cameraName: this.camera.name });
    }
  }

  private playChimeIfDue(nowMs: number): void {
    const { alerter, alertPreferences } = this.dependencies;
    if (!this.camera.view.muted || this.state.isSnoozed || nowMs < this.nextChimeAtMs) return;
    this.nextChimeAtMs = nowMs + CHIME_INTERVAL_MS;
    alerter.playChime();
    if (alertPreferences.state.isVibrationEnabled) alerter.vibrate();
  }
}

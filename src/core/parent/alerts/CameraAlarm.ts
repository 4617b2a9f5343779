import { proxy } from 'valtio/vanilla';
import type { LinkMonitor } from '../monitor/LinkMonitor';
import { UPDATE_INTERVAL_MS } from '../monitor/updateInterval';

/** The last update before the outage reaches 10 s raises the alarm. */
const ALARM_OUTAGE_MS = 10_000 - UPDATE_INTERVAL_MS;
const UNATTENDED_ALARM_DELAY_MS = 30_000;
const SILENCE_DURATION_MS = 2 * 60_000;

export interface AlarmState {
  status: 'off' | 'ringing' | 'silenced';
  /** The wall-clock time at which a silenced alarm rings again. */
  silencedUntil: number;
}

/** Decides when one camera's alarm rings. Only stable audio, or the user, ends it. */
export class CameraAlarm {
  readonly state = proxy<AlarmState>({ status: 'off', silencedUntil: 0 });
  private silencedUntilMs = 0;
  private unattendedSinceMs = Infinity;

  /** A camera that has never been live alarms only while the app is unattended. */
  setUnattended(isUnattended: boolean): void {
    this.unattendedSinceMs = isUnattended ? Math.min(this.unattendedSinceMs, performance.now()) : Infinity;
  }

  silence(): void {
    if (this.state.status === 'off') return;
    this.silencedUntilMs = performance.now() + SILENCE_DURATION_MS;
    this.state.silencedUntil = Date.now() + SILENCE_DURATION_MS;
    this.state.status = 'silenced';
  }

  update(nowMs: number, link: LinkMonitor): void {
    this.state.status = this.getNextStatus(nowMs, link);
  }

  private getNextStatus(nowMs: number, link: LinkMonitor): AlarmState['status'] {
    const { status } = this.state;
    if (link.continuity.isStable) return 'off';
    if (status === 'silenced' && nowMs < this.silencedUntilMs) return 'silenced';
    return status === 'ringing' || this.isDue(nowMs, link) ? 'ringing' : 'off';
  }

  private isDue(nowMs: number, { state, continuity }: LinkMonitor): boolean {
    if (continuity.gapMs === 0) return false;
    if (!state.hasBeenLive) {
      return Math.min(continuity.outageMs, nowMs - this.unattendedSinceMs) >= UNATTENDED_ALARM_DELAY_MS;
    }
    return (
      state.status === 'stopped' || state.status === 'unpaired' || continuity.outageMs >= ALARM_OUTAGE_MS
    );
  }
}

import { ActivityChart, type ActivityBar } from './ActivityChart';

export const MAX_ENTRY_COUNT = 200;

/** A `gap` is time in which the camera was not heard. */
type ActivityType = 'quiet' | 'sound' | 'gap';

export interface ActivityEntry {
  type: Exclude<ActivityType, 'quiet'>;
  startedAt: number;
  durationMs: number;
  isOngoing: boolean;
}

export interface ActivitySummary {
  startedAt: number;
  soundCount: number;
  longestQuietMs: number;
  totalGapMs: number;
  /** Newest first. The totals also count entries that no longer fit. */
  entries: ActivityEntry[];
  /** The first bar begins at `startedAt`. */
  bars: ActivityBar[];
  barDurationMs: number;
}

/** The sounds and gaps of one camera since monitoring began, in bounded memory. Times are wall-clock. */
export class ActivityLog {
  private readonly chart = new ActivityChart();
  private readonly totals = { soundCount: 0, longestQuietMs: 0, totalGapMs: 0 };
  private finishedEntries: ActivityEntry[] = [];
  private period: { type: ActivityType; startedAt: number; durationMs: number } | null = null;

  constructor(private readonly startedAt: number) {}

  record(timestamp: number, type: ActivityType, level: number): void {
    this.extendPeriod(timestamp);
    if (type !== this.period?.type) {
      this.finishedEntries = this.listEntries(false);
      this.period = { type, startedAt: timestamp, durationMs: 0 };
      if (type === 'sound') this.totals.soundCount += 1;
    }
    const elapsedMs = Math.max(0, timestamp - this.startedAt);
    this.chart.addSample(elapsedMs, { peakLevel: level, hasSound: type === 'sound', hasGap: type === 'gap' });
  }

  getSummary(): ActivitySummary {
    const { bars, barDurationMs } = this.chart;
    return {
      startedAt: this.startedAt,
      ...this.totals,
      entries: this.listEntries(true),
      bars: [...bars],
      barDurationMs,
    };
  }

  private extendPeriod(timestamp: number): void {
    const { period, totals } = this;
    if (!period) return;
    const durationMs = Math.max(period.durationMs, timestamp - period.startedAt);
    if (period.type === 'gap') totals.totalGapMs += durationMs - period.durationMs;
    if (period.type === 'quiet') totals.longestQuietMs = Math.max(totals.longestQuietMs, durationMs);
    period.durationMs = durationMs;
  }

  private listEntries(isOngoing: boolean): ActivityEntry[] {
    const { period, finishedEntries } = this;
    if (!period || period.type === 'quiet') return finishedEntries;
    return [{ ...period, type: period.type, isOngoing }, ...finishedEntries].slice(0, MAX_ENTRY_COUNT);
  }
}

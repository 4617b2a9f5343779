export const MAX_BAR_COUNT = 48;
const INITIAL_BAR_DURATION_MS = 5_000;

export interface ActivityBar {
  /** 0 to 1. */
  peakLevel: number;
  hasSound: boolean;
  hasGap: boolean;
}

const EMPTY_BAR: ActivityBar = { peakLevel: 0, hasSound: false, hasGap: false };

/** Covers any duration with a bounded number of bars, by merging neighbours when they run out. */
export class ActivityChart {
  bars: ActivityBar[] = [];
  barDurationMs = INITIAL_BAR_DURATION_MS;

  addSample(elapsedMs: number, sample: ActivityBar): void {
    while (elapsedMs >= MAX_BAR_COUNT * this.barDurationMs) this.halveResolution();
    const index = Math.floor(elapsedMs / this.barDurationMs);
    // Nothing was heard in a period that has no sample.
    while (this.bars.length < index) this.bars.push({ ...EMPTY_BAR, hasGap: true });
    this.bars[index] = mergeBars(sample, this.bars[index]);
  }

  private halveResolution(): void {
    const { bars } = this;
    this.bars = bars.flatMap((bar, index) => (index % 2 === 0 ? [mergeBars(bar, bars[index + 1])] : []));
    this.barDurationMs *= 2;
  }
}

function mergeBars(first: ActivityBar, second = EMPTY_BAR): ActivityBar {
  return {
    peakLevel: Math.max(first.peakLevel, second.peakLevel),
    hasSound: first.hasSound || second.hasSound,
    hasGap: first.hasGap || second.hasGap,
  };
}

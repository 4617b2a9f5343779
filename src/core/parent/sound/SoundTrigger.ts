import type { NoiseEstimate } from './NoiseEstimator';

/**
 * Rain, waves and clocks rarely rise further above the floor, and cries do. This limit on the threshold detects a cry
 * that began before the background could be measured.
 */
const MAX_THRESHOLD_ABOVE_FLOOR_DB = 15.5;
const WINDOW_LEVEL_COUNT = 40; // 10 s

interface TriggerRule {
  /** Distance of the threshold above the background. */
  marginDb: number;
  /** Levels in the window that must exceed the threshold. */
  minLevelCount: number;
  /** Levels from the first of those to the last, inclusive. One sneeze spans at most 5. */
  minSpanLevelCount: number;
}

/** Fires on a level above the threshold when enough recent levels were above it too. */
export class SoundTrigger {
  isAboveThreshold = false;
  levelCountSinceFired = Infinity;
  private readonly comparisons: boolean[] = [];

  constructor(private readonly rule: TriggerRule) {}

  addLevel(levelDb: number, { floorDb, backgroundDb }: NoiseEstimate): void {
    const thresholdDb = Math.min(backgroundDb + this.rule.marginDb, floorDb + MAX_THRESHOLD_ABOVE_FLOOR_DB);
    this.isAboveThreshold = levelDb > thresholdDb;
    this.comparisons.push(this.isAboveThreshold);
    if (this.comparisons.length > WINDOW_LEVEL_COUNT) this.comparisons.shift();

    this.levelCountSinceFired =
      this.isAboveThreshold && this.isSustained() ? 0 : this.levelCountSinceFired + 1;
  }

  private isSustained(): boolean {
    const levelCount = this.comparisons.filter(Boolean).length;
    const spanLevelCount = this.comparisons.length - this.comparisons.indexOf(true);
    return levelCount >= this.rule.minLevelCount && spanLevelCount >= this.rule.minSpanLevelCount;
  }
}

/** Lower levels count as silence: they span so few 16-bit steps that rounding alone moves them by several dB. */
const MIN_LEVEL_DB = -80;
const WINDOW_LEVEL_COUNT = 120; // 30 s
const MAX_DROPOUT_LEVEL_COUNT = 8; // 2 s
const LOW_QUANTILE = 0.1;
/** Leaves fewer levels above the background (8%) than Normal needs to fire (10%), so crackling does not fire. */
const HIGH_QUANTILE = 0.92;
const MAX_STEADY_RANGE_DB = 4;
const PAUSE_MARGIN_DB = 2.5;

export interface NoiseEstimate {
  /** The lowest level in the window. */
  floorDb: number;
  /** The level that the room's own noise rarely exceeds. */
  backgroundDb: number;
}

function getQuantile(sortedLevelsDb: number[], quantile: number): number {
  return sortedLevelsDb[Math.floor(quantile * sortedLevelsDb.length)] ?? MIN_LEVEL_DB;
}

/** A microphone that starts or restarts reports brief silence, which is not the room's floor. */
function removeDropouts(levelsDb: number[]): number[] {
  const audibleLevelsDb = levelsDb.filter((levelDb) => levelDb > MIN_LEVEL_DB);
  const silentLevelCount = levelsDb.length - audibleLevelsDb.length;
  return silentLevelCount <= MAX_DROPOUT_LEVEL_COUNT ? audibleLevelsDb : [...levelsDb];
}

/** Estimates the room's own noise from one level every 250 ms. */
export class NoiseEstimator {
  private readonly levelsDb: number[] = [];
  private backgroundDb = Infinity;

  addLevel(levelDb: number, levelCountSinceSound: number): NoiseEstimate {
    this.levelsDb.push(Math.max(levelDb, MIN_LEVEL_DB));
    if (this.levelsDb.length > WINDOW_LEVEL_COUNT) this.levelsDb.shift();

    const sortedLevelsDb = removeDropouts(this.levelsDb).sort((left, right) => left - right);
    const floorDb = getQuantile(sortedLevelsDb, 0);
    const lowDb = getQuantile(sortedLevelsDb, LOW_QUANTILE);
    const highDb = getQuantile(sortedLevelsDb, HIGH_QUANTILE);

    // A cry fluctuates and returns to the background between breaths. It must not raise backgroundDb, as a fan does.
    const hasSound = levelCountSinceSound < WINDOW_LEVEL_COUNT;
    const isFluctuating = highDb - lowDb > MAX_STEADY_RANGE_DB;
    const hasPause = floorDb <= this.backgroundDb + PAUSE_MARGIN_DB;
    this.backgroundDb = hasSound && isFluctuating && hasPause ? Math.min(this.backgroundDb, highDb) : highDb;

    return { floorDb, backgroundDb: this.backgroundDb };
  }
}

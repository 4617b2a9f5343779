import { SENSITIVITIES, type Sensitivity } from '../../models/sensitivity';
import { NoiseEstimator } from './NoiseEstimator';
import { SoundTrigger } from './SoundTrigger';

const HOLD_LEVEL_COUNT = 40; // 10 s

export interface SoundReading {
  isSound: boolean;
  /** Whether this level alone exceeds the threshold. */
  isAboveThreshold: boolean;
  /** Never negative. */
  levelAboveFloorDb: number;
}

/** Separates sound from the room's own noise for one camera. See docs/sound-detection.md. */
export class SoundDetector {
  private readonly noiseEstimator = new NoiseEstimator();
  private readonly triggers: Record<Sensitivity, SoundTrigger> = {
    low: new SoundTrigger({ marginDb: 9, minLevelCount: 4, minSpanLevelCount: 10 }),
    normal: new SoundTrigger({ marginDb: 2.5, minLevelCount: 4, minSpanLevelCount: 6 }),
    high: new SoundTrigger({ marginDb: 2, minLevelCount: 3, minSpanLevelCount: 3 }),
  };

  /** Expects one call every 250 ms: all durations are counted in levels. */
  addLevel(levelDb: number, sensitivity: Sensitivity): SoundReading {
    // The estimate ignores `sensitivity`, so a higher sensitivity reports every sound that a lower one reports.
    const noise = this.noiseEstimator.addLevel(levelDb, this.triggers.normal.levelCountSinceFired);
    for (const key of SENSITIVITIES) this.triggers[key].addLevel(levelDb, noise);

    const { isAboveThreshold, levelCountSinceFired } = this.triggers[sensitivity];
    return {
      isSound: levelCountSinceFired < HOLD_LEVEL_COUNT,
      isAboveThreshold,
      levelAboveFloorDb: Math.max(0, levelDb - noise.floorDb),
    };
  }
}

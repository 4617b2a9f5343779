import type { SourceCounters } from '../../media/stats';
import { SILENCE_LEVEL_DB } from '../../models/soundLevel';

/** Returns the level between two readings in dB below full scale, or null when no samples were captured. */
export function measureLevelDb(previous: SourceCounters, current: SourceCounters): number | null {
  const durationSeconds = current.totalSamplesDuration - previous.totalSamplesDuration;
  const energy = current.totalAudioEnergy - previous.totalAudioEnergy;
  if (durationSeconds <= 0 || energy < 0) return null;
  const levelDb = Math.round(100 * Math.log10(energy / durationSeconds)) / 10;
  return Math.max(SILENCE_LEVEL_DB, Math.min(0, levelDb));
}

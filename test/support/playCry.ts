import { QUIET_ROOM_LEVEL_DB } from '../../dev/fakes/media/FakeCapture';
import { advanceTime } from './scenarios';
import type { TestDevice } from './TestDevice';

const CRY_LEVEL_DB = -25;
const BURST_MS = 1_500;
const PAUSE_MS = 500;

/** Plays loud bursts with pauses for breath at the Baby Device. `durationMs` is a multiple of 2 s. */
export async function playCry({ platform }: TestDevice, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += BURST_MS + PAUSE_MS) {
    platform.capture.setSoundLevelDb(CRY_LEVEL_DB);
    await advanceTime(BURST_MS);
    platform.capture.setSoundLevelDb(QUIET_ROOM_LEVEL_DB);
    await advanceTime(PAUSE_MS);
  }
}

import type { MediaProgress } from '../connection/ProgressPoller';

/** Proof of playback is up to 1 s old on a healthy link. This leaves one update within the 2 s limit. */
export const STALE_MEDIA_MS = 1_750;

export interface AudioFacts {
  /** Null without an open session. */
  progress: MediaProgress | null;
  hasMicrophoneFault: boolean;
  isInterrupted: boolean;
}

/**
 * - `playing`: audio from a working microphone is being played.
 * - `interrupted`: that audio arrives, and the system has reported that it stopped playback.
 * - `stalled`: that audio arrives and does not play, with no report.
 * - `missing`: that audio does not arrive.
 */
export type AudioCondition = 'playing' | 'interrupted' | 'stalled' | 'missing';

export function getAudioCondition(
  nowMs: number,
  facts: AudioFacts,
  isInterruptionRecent: boolean,
): AudioCondition {
  const { progress, hasMicrophoneFault, isInterrupted } = facts;
  if (!progress || hasMicrophoneFault) return 'missing';
  if (!isInterrupted && nowMs - progress.audioPlayedAtMs < STALE_MEDIA_MS) return 'playing';
  if (nowMs - progress.audioReceivedAtMs >= STALE_MEDIA_MS) return 'missing';
  return isInterruptionRecent ? 'interrupted' : 'stalled';
}

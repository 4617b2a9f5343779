import type { MediaProgress } from '../connection/ProgressPoller';

/** Proof of playback is up to 1 s old on a healthy link. This leaves one update within the 2 s limit. */
export const STALE_MEDIA_MS = 1_750;
const STABLE_AUDIO_MS = 5_000;
/** The Baby Device reports a failed microphone up to this long after it failed. */
const MICROPHONE_FAULT_LATENCY_MS = 1_500;
/** The time that playback gets to resume after the system ends an interruption. */
const RESUME_TIMEOUT_MS = 1_500;

interface AudioFacts {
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

/** Accounts for the time in which a camera could not be heard. All times are monotonic. */
export class AudioContinuity {
  condition: AudioCondition = 'missing';
  /** The length of the current gap; 0 when there is none. */
  gapMs = 0;
  /** True after 5 s of proven audio with no gap. */
  isStable = false;
  private earlierGapsMs = 0;
  private firstGapAtMs = Infinity;
  private lastGapAtMs: number;
  private playedAtMs: number;
  private receivedAtMs: number;
  private interruptedAtMs = -Infinity;
  private microphoneFaultAtMs = -Infinity;
  private hasPlayed = false;

  constructor(startedAtMs: number) {
    this.lastGapAtMs = startedAtMs;
    this.playedAtMs = startedAtMs;
    this.receivedAtMs = startedAtMs;
  }

  /** The sum of all gaps since audio was last stable, so a link that keeps dropping adds up. */
  get outageMs(): number {
    return this.earlierGapsMs + this.gapMs;
  }

  update(nowMs: number, facts: AudioFacts): void {
    if (facts.isInterrupted) this.interruptedAtMs = nowMs;
    const isInterruptionRecent = nowMs - this.interruptedAtMs < RESUME_TIMEOUT_MS;
    this.recordProgress(nowMs, facts);
    this.condition = getCondition(nowMs, facts, isInterruptionRecent);

    const audioProvenAtMs = isInterruptionRecent ? this.receivedAtMs : this.playedAtMs;
    const hasAudio = this.condition === 'playing' || this.condition === 'interrupted';
    const wasContinuous = audioProvenAtMs - this.getContinuousSinceMs(facts) >= STABLE_AUDIO_MS;
    // A gap that is too short to change `condition` still counts.
    if (hasAudio && facts.progress?.isReceivingAudio) {
      // The wait for the first audio is not an outage.
      if (this.hasPlayed && this.gapMs > 0) this.addEndedGap();
      this.hasPlayed = true;
      this.gapMs = 0;
    } else {
      // A burst of audio that is proven too late to end the gap must not shorten it.
      const ongoingGapMs = this.gapMs > 0 && !wasContinuous ? this.gapMs + nowMs - this.lastGapAtMs : 0;
      this.gapMs = Math.max(ongoingGapMs, nowMs - audioProvenAtMs);
      this.lastGapAtMs = nowMs;
    }
    this.isStable = this.gapMs === 0 && wasContinuous;
    if (this.isStable) this.earlierGapsMs = 0;
  }

  private addEndedGap(): void {
    if (this.earlierGapsMs === 0) this.firstGapAtMs = this.lastGapAtMs - this.gapMs;
    // Gaps are rounded up and can overlap, so their sum is limited to the time that they span.
    this.earlierGapsMs = Math.min(this.outageMs, this.lastGapAtMs - this.firstGapAtMs);
  }

  /** On a slow phone a late poll counts as a gap, until the sample count proves that playback went on. */
  private getContinuousSinceMs({ progress }: AudioFacts): number {
    if (!progress) return this.lastGapAtMs;
    return Math.min(this.lastGapAtMs, Math.max(progress.continuousSinceMs, this.microphoneFaultAtMs));
  }

  private recordProgress(nowMs: number, { progress, hasMicrophoneFault }: AudioFacts): void {
    if (hasMicrophoneFault) {
      this.microphoneFaultAtMs = nowMs;
      this.playedAtMs = Math.min(this.playedAtMs, nowMs - MICROPHONE_FAULT_LATENCY_MS);
      this.receivedAtMs = Math.min(this.receivedAtMs, nowMs - MICROPHONE_FAULT_LATENCY_MS);
    } else if (progress) {
      this.playedAtMs = Math.max(this.playedAtMs, progress.audioPlayedAtMs);
      this.receivedAtMs = Math.max(this.receivedAtMs, progress.audioReceivedAtMs);
    }
  }
}

function getCondition(nowMs: number, facts: AudioFacts, isInterruptionRecent: boolean): AudioCondition {
  const { progress, hasMicrophoneFault, isInterrupted } = facts;
  if (!progress || hasMicrophoneFault) return 'missing';
  if (!isInterrupted && nowMs - progress.audioPlayedAtMs < STALE_MEDIA_MS) return 'playing';
  if (nowMs - progress.audioReceivedAtMs >= STALE_MEDIA_MS) return 'missing';
  return isInterruptionRecent ? 'interrupted' : 'stalled';
}

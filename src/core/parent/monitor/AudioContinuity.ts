import { getAudioCondition, type AudioCondition, type AudioFacts } from './audioCondition';
import { GapAccumulator } from './GapAccumulator';

const STABLE_AUDIO_MS = 5_000;
/** The Baby Device reports a failed microphone up to this long after it failed. */
const MICROPHONE_FAULT_LATENCY_MS = 1_500;
/** The time that playback gets to resume after the system ends an interruption. */
const RESUME_TIMEOUT_MS = 1_500;

/** Decides, from the proof of playback, when a gap in a camera's audio begins and ends. */
export class AudioContinuity {
  condition: AudioCondition = 'missing';
  /** True after 5 s of proven audio with no gap. */
  isStable = false;
  private readonly gaps: GapAccumulator;
  private playedAtMs: number;
  private receivedAtMs: number;
  private interruptedAtMs = -Infinity;
  private microphoneFaultAtMs = -Infinity;

  constructor(startedAtMs: number) {
    this.gaps = new GapAccumulator(startedAtMs);
    this.playedAtMs = startedAtMs;
    this.receivedAtMs = startedAtMs;
  }

  /** The length of the current gap; 0 when there is none. */
  get gapMs(): number {
    return this.gaps.currentGapMs;
  }

  /** The sum of all gaps since audio was last stable, so a link that keeps dropping adds up. */
  get outageMs(): number {
    return this.gaps.totalMs;
  }

  update(nowMs: number, facts: AudioFacts): void {
    if (facts.isInterrupted) this.interruptedAtMs = nowMs;
    const isInterruptionRecent = nowMs - this.interruptedAtMs < RESUME_TIMEOUT_MS;
    this.recordProgress(nowMs, facts);
    this.condition = getAudioCondition(nowMs, facts, isInterruptionRecent);

    // An interruption has its own alert, so arriving packets are proof enough while it lasts.
    const audioProvenAtMs = isInterruptionRecent ? this.receivedAtMs : this.playedAtMs;
    const hasAudio = this.condition === 'playing' || this.condition === 'interrupted';
    const wasContinuous = audioProvenAtMs - this.getContinuousSinceMs(facts) >= STABLE_AUDIO_MS;

    // `isReceivingAudio` also reveals a gap that is too short to change `condition`.
    if (hasAudio && facts.progress?.isReceivingAudio) this.gaps.endGap();
    else if (this.gapMs === 0 || wasContinuous) this.gaps.startGap(nowMs, audioProvenAtMs);
    else this.gaps.extendGap(nowMs, audioProvenAtMs);

    this.isStable = this.gapMs === 0 && wasContinuous;
    if (this.isStable) this.gaps.clearEndedGaps();
  }

  /** On a slow phone a late poll counts as a gap, until the sample count proves that playback went on. */
  private getContinuousSinceMs({ progress }: AudioFacts): number {
    const { lastGapAtMs } = this.gaps;
    if (!progress) return lastGapAtMs;
    return Math.min(lastGapAtMs, Math.max(progress.continuousSinceMs, this.microphoneFaultAtMs));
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

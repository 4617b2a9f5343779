import type { InboundCounters } from '../../media/stats';
import type { MediaKind } from '../../platform/WebRtc';
import { Timer } from '../../runtime/Timer';

const POLL_INTERVAL_MS = 500;
const STARTUP_POLL_INTERVAL_MS = 100;
const MAX_STARTUP_POLL_COUNT = 20;
/** A poll that directly follows a slow one finds the same counters on a healthy link. */
const MIN_AUDIO_GAP_MS = 400;
/** WebRTC decodes Opus at 48 kHz. */
const SAMPLES_PER_MS = 48;

/** The monotonic times up to which media is proven to have flowed; -Infinity before it has. */
export interface MediaProgress {
  audioReceivedAtMs: number;
  audioPlayedAtMs: number;
  videoDecodedAtMs: number;
  /** False from the poll that proves a gap until the poll that finds a new audio packet. */
  isReceivingAudio: boolean;
  /** Since this time, the played samples have kept pace with the clock, however late the polls were. */
  continuousSinceMs: number;
}

/** Polls a connection's receivers to prove that audio arrives and plays, and that video decodes. */
export class ProgressPoller {
  readonly progress: MediaProgress = {
    audioReceivedAtMs: -Infinity,
    audioPlayedAtMs: -Infinity,
    videoDecodedAtMs: -Infinity,
    isReceivingAudio: false,
    continuousSinceMs: Infinity,
  };
  isVideoPolled = false;
  private readonly previousCounters: InboundCounters = {
    packetsReceived: 0,
    jitterBufferEmittedCount: 0,
    framesDecoded: 0,
  };
  private readonly timer = new Timer();
  private previousPollAtMs = 0;
  private packetsReportedAtMs = -Infinity;
  private playedUntilMs = -Infinity;
  private pollCount = 0;
  private isRunning = false;

  constructor(private readonly readCounters: (kind: MediaKind) => Promise<InboundCounters | null>) {}

  start(): void {
    if (this.isRunning) return;
    this.isRunning = true;
    this.previousPollAtMs = performance.now();
    this.scheduleNextPoll();
  }

  stop(): void {
    this.isRunning = false;
    this.timer.cancel();
  }

  private scheduleNextPoll(): void {
    const isStarting =
      this.previousCounters.jitterBufferEmittedCount === 0 && this.pollCount < MAX_STARTUP_POLL_COUNT;
    const nextPollAtMs = this.previousPollAtMs + (isStarting ? STARTUP_POLL_INTERVAL_MS : POLL_INTERVAL_MS);
    this.timer.start(Math.max(0, nextPollAtMs - performance.now()), () => void this.pollCounters());
  }

  private async pollCounters(): Promise<void> {
    const pollAtMs = performance.now();
    const [audio, video] = await Promise.all([
      this.readCounters('audio'),
      this.isVideoPolled ? this.readCounters('video') : null,
    ]);
    if (audio) this.updateContinuity(pollAtMs, audio);
    // A counter may have stopped right after the previous poll, so only that time is proven.
    const { progress, previousPollAtMs } = this;
    if (this.updateCounter('packetsReceived', audio)) {
      progress.audioReceivedAtMs = previousPollAtMs;
      this.packetsReportedAtMs = performance.now();
    }
    progress.isReceivingAudio = pollAtMs - this.packetsReportedAtMs < MIN_AUDIO_GAP_MS;
    if (this.updateCounter('jitterBufferEmittedCount', audio)) progress.audioPlayedAtMs = previousPollAtMs;
    if (this.updateCounter('framesDecoded', video)) progress.videoDecodedAtMs = previousPollAtMs;
    this.previousPollAtMs = pollAtMs;
    this.pollCount += 1;
    if (this.isRunning) this.scheduleNextPoll();
  }

  private updateContinuity(pollAtMs: number, audio: InboundCounters): void {
    const sampleCount = audio.jitterBufferEmittedCount - this.previousCounters.jitterBufferEmittedCount;
    this.playedUntilMs = Math.min(this.playedUntilMs + sampleCount / SAMPLES_PER_MS, performance.now());
    if (pollAtMs - this.playedUntilMs < MIN_AUDIO_GAP_MS) return;
    this.playedUntilMs = performance.now();
    this.progress.continuousSinceMs = this.playedUntilMs;
  }

  /** Returns whether the counter has risen. */
  private updateCounter(name: keyof InboundCounters, counters: InboundCounters | null): boolean {
    if (!counters) return false;
    const hasRisen = counters[name] > this.previousCounters[name];
    this.previousCounters[name] = counters[name];
    return hasRisen;
  }
}

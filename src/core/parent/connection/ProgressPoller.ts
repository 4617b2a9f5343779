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
  private readonly timer = new Timer();
  private previousAudio = { packetsReceived: 0, jitterBufferEmittedCount: 0 };
  private previousVideo = { framesDecoded: 0 };
  /** A counter may have stopped right after this poll, so a rise proves only this time. */
  private previousPollAtMs = 0;
  private packetsReportedAtMs = -Infinity;
  /** Advances by the duration of the played samples, and never passes the clock. */
  private playedUntilMs = -Infinity;
  private pollCount = 0;
  private isRunning = false;

  constructor(
    private readonly readCounters: (kind: MediaKind) => Promise<InboundCounters | null>,
    private readonly onPlaybackStart: () => void,
  ) {}

  get hasPlayedAudio(): boolean {
    return Number.isFinite(this.progress.audioPlayedAtMs);
  }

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
    const isStarting = !this.hasPlayedAudio && this.pollCount < MAX_STARTUP_POLL_COUNT;
    const nextPollAtMs = this.previousPollAtMs + (isStarting ? STARTUP_POLL_INTERVAL_MS : POLL_INTERVAL_MS);
    this.timer.start(Math.max(0, nextPollAtMs - performance.now()), () => void this.pollCounters());
  }

  private async pollCounters(): Promise<void> {
    const pollAtMs = performance.now();
    const hadPlayedAudio = this.hasPlayedAudio;
    const [audio, video] = await Promise.all([
      this.readCounters('audio'),
      this.isVideoPolled ? this.readCounters('video') : null,
    ]);
    if (audio) this.recordAudio(audio, pollAtMs);
    if (video) this.recordVideo(video);
    this.progress.isReceivingAudio = pollAtMs - this.packetsReportedAtMs < MIN_AUDIO_GAP_MS;

    this.previousPollAtMs = pollAtMs;
    this.pollCount += 1;
    if (!this.isRunning) return;
    this.scheduleNextPoll();
    if (this.hasPlayedAudio && !hadPlayedAudio) this.onPlaybackStart();
  }

  private recordAudio(audio: InboundCounters, pollAtMs: number): void {
    const newPacketCount = audio.packetsReceived - this.previousAudio.packetsReceived;
    const newSampleCount = audio.jitterBufferEmittedCount - this.previousAudio.jitterBufferEmittedCount;
    this.previousAudio = audio;

    if (newPacketCount > 0) {
      this.progress.audioReceivedAtMs = this.previousPollAtMs;
      this.packetsReportedAtMs = performance.now();
    }
    if (newSampleCount > 0) this.progress.audioPlayedAtMs = this.previousPollAtMs;
    this.updateContinuity(newSampleCount / SAMPLES_PER_MS, pollAtMs);
  }

  private recordVideo(video: InboundCounters): void {
    const newFrameCount = video.framesDecoded - this.previousVideo.framesDecoded;
    this.previousVideo = video;
    if (newFrameCount > 0) this.progress.videoDecodedAtMs = this.previousPollAtMs;
  }

  /** Restarts `continuousSinceMs` when playback has fallen behind the clock. */
  private updateContinuity(playedDurationMs: number, pollAtMs: number): void {
    const nowMs = performance.now();
    this.playedUntilMs = Math.min(this.playedUntilMs + playedDurationMs, nowMs);
    if (pollAtMs - this.playedUntilMs < MIN_AUDIO_GAP_MS) return;
    this.playedUntilMs = nowMs;
    this.progress.continuousSinceMs = nowMs;
  }
}

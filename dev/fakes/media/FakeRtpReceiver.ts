import type { MediaKind, MediaTrack, RtpReceiver, StatsReport } from '../../../src/core/platform/WebRtc';
import type { FakeRtpSender } from './FakeRtpSender';
import { RateCounter } from './RateCounter';

const AUDIO_PACKETS_PER_SECOND = 50;
const SAMPLE_RATE_HZ = 48_000;

export class FakeRtpReceiver implements RtpReceiver {
  readonly track: MediaTrack;
  readonly audioPackets = new RateCounter();
  readonly playedSamples = new RateCounter();
  private readonly decodedFrames = new RateCounter();
  private remoteSender: FakeRtpSender | null = null;

  constructor(kind: MediaKind) {
    this.track = { kind, enabled: true };
  }

  /** A disabled track at either end leaves packets flowing, and the speaker silent. */
  get isAudible(): boolean {
    return this.playedSamples.isRising && this.track.enabled && this.remoteSender?.track?.enabled !== false;
  }

  get videoHeight(): number | null {
    const stream = this.remoteSender?.stream;
    return stream?.kind === 'video' ? stream.height : null;
  }

  getStats(): Promise<StatsReport> {
    const { kind } = this.track;
    const packetsReceived = Math.floor(this.audioPackets.value);
    const framesDecoded = Math.floor(this.decodedFrames.value);
    const jitterBufferEmittedCount = Math.floor(this.playedSamples.value);
    const counters = kind === 'audio' ? { packetsReceived, jitterBufferEmittedCount } : { framesDecoded };
    // The entry does not exist before the first packet.
    return Promise.resolve(
      packetsReceived + framesDecoded > 0 ? [{ type: 'inbound-rtp', kind, ...counters }] : [],
    );
  }

  /** `remoteSender` is null while the link is down. */
  updateReception(remoteSender: FakeRtpSender | null, isPlaybackRunning: boolean): void {
    const stream = remoteSender?.stream;
    this.remoteSender = remoteSender;
    this.audioPackets.setRate(stream?.kind === 'audio' ? AUDIO_PACKETS_PER_SECOND : 0);
    this.playedSamples.setRate(stream?.kind === 'audio' && isPlaybackRunning ? SAMPLE_RATE_HZ : 0);
    this.decodedFrames.setRate(stream?.kind === 'video' ? stream.frameRate : 0);
  }
}

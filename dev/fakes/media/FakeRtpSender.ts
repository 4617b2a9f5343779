import type {
  MediaKind,
  MediaTrack,
  RtpEncoding,
  RtpSender,
  RtpSendParameters,
  StatsReport,
} from '../../../src/core/platform/WebRtc';
import type { FakeCapture } from './FakeCapture';
import { RateCounter } from './RateCounter';

type RtpStream = { kind: 'audio' } | { kind: 'video'; height: number; frameRate: number };

export class FakeRtpSender implements RtpSender {
  track: MediaTrack | null = null;
  /** What the sender emits now. */
  stream: RtpStream | null = null;
  private encoding: RtpEncoding = { active: true };
  private readonly audioEnergy = new RateCounter();
  private readonly samplesDuration = new RateCounter();
  private readonly frames = new RateCounter();

  constructor(
    private readonly kind: MediaKind,
    private readonly capture: FakeCapture,
    private readonly onChange: () => void,
  ) {}

  replaceTrack(track: MediaTrack | null): Promise<void> {
    if (track === null || track.kind === this.kind) this.track = track;
    this.onChange();
    return Promise.resolve();
  }

  getParameters(): RtpSendParameters {
    return { encodings: [{ ...this.encoding }] };
  }

  setParameters({ encodings: [encoding] }: RtpSendParameters): Promise<void> {
    // A phone refuses to scale up, and resolves nevertheless.
    if (encoding && (encoding.scaleResolutionDownBy ?? 1) >= 1) this.encoding = { ...encoding };
    this.onChange();
    return Promise.resolve();
  }

  getStats(): Promise<StatsReport> {
    const counters =
      this.kind === 'audio'
        ? { totalAudioEnergy: this.audioEnergy.value, totalSamplesDuration: this.samplesDuration.value }
        : { frames: Math.floor(this.frames.value) };
    return Promise.resolve(this.track ? [{ type: 'media-source', kind: this.kind, ...counters }] : []);
  }

  /** `isStarted` is true once sending is negotiated and the transport has connected. */
  updateStream(isStarted: boolean): void {
    const isSending = isStarted && this.encoding.active !== false;
    if (this.kind === 'audio') this.updateAudioStream(isSending);
    else this.updateVideoStream(isSending);
  }

  private updateAudioStream(isSending: boolean): void {
    // As on a phone, a sender without a track is fed the microphone.
    const power = isSending ? this.capture.getMicrophonePower() : null;
    this.samplesDuration.setRate(power === null ? 0 : 1);
    this.audioEnergy.setRate(power ?? 0);
    this.stream = power === null ? null : { kind: 'audio' };
  }

  private updateVideoStream(isSending: boolean): void {
    const format = isSending ? this.capture.getFrameFormat(this.track) : null;
    this.frames.setRate(format?.frameRate ?? 0);
    this.stream = format && {
      kind: 'video',
      height: Math.round(format.height / (this.encoding.scaleResolutionDownBy ?? 1)),
      frameRate: Math.min(format.frameRate, this.encoding.maxFramerate ?? Infinity),
    };
  }
}

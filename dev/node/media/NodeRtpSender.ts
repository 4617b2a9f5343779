import type {
  RtpEncoding,
  RtpSender,
  RtpSendParameters,
  StatsReport,
} from '../../../src/core/platform/WebRtc';

/**
 * `@roamhq/wrtc` rejects every `setParameters` call. This sender implements `active` by detaching the track.
 * It stores the limits on size, frame rate and bitrate without applying them.
 */
export class NodeRtpSender implements RtpSender {
  track: MediaStreamTrack | null = null;
  private encoding: RtpEncoding = { active: true };

  constructor(
    private readonly sender: RTCRtpSender,
    readonly getStats: () => Promise<StatsReport>,
  ) {}

  replaceTrack(track: MediaStreamTrack | null): Promise<void> {
    this.track = track;
    return this.updateAttachedTrack();
  }

  getParameters(): RtpSendParameters {
    return { encodings: [{ ...this.encoding }] };
  }

  setParameters({ encodings }: RtpSendParameters): Promise<void> {
    this.encoding = { ...encodings[0] };
    return this.updateAttachedTrack();
  }

  private updateAttachedTrack(): Promise<void> {
    return this.sender.replaceTrack(this.encoding.active ? this.track : null);
  }
}

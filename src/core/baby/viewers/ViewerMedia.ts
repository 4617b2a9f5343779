import { addStartBitrate } from '../../media/addStartBitrate';
import { PeerLink, type PeerLinkDependencies, type Signal } from '../../media/PeerLink';
import { setSenderEncoding, setSenderTrack } from '../../media/senderControl';
import { readSourceCounters, type SourceCounters } from '../../media/stats';
import { NO_VIDEO, type VideoSubscription } from '../../models/videoSubscription';
import type { MediaKind, MediaTrack, RtpSender } from '../../platform/WebRtc';
import type { VideoOutput } from '../camera/CameraCapture';
import { getVideoEncoding } from './getVideoEncoding';

/** The current state of the camera and the microphone. */
export interface MediaSources {
  camera: { readonly output: VideoOutput | null };
  microphone: { readonly source: { track: MediaTrack } | null };
}

/** The Baby Device's peer connection to one viewer. */
export class ViewerMedia {
  private readonly link: PeerLink<'answer'>;
  private senders: Record<MediaKind, RtpSender> | null = null;
  private subscription = NO_VIDEO;
  private talkbackTrack: MediaTrack | null = null;
  private isTalkbackEnabled = false;

  constructor(
    dependencies: PeerLinkDependencies<'answer'>,
    private readonly sources: MediaSources,
  ) {
    this.link = new PeerLink(dependencies, (track) => {
      if (track.kind !== 'audio') return;
      this.talkbackTrack = track;
      track.enabled = this.isTalkbackEnabled;
    });
  }

  get isConnected(): boolean {
    return this.link.connection.connectionState === 'connected';
  }

  get isSendingVideo(): boolean {
    return this.subscription.enabled && this.sources.camera.output !== null;
  }

  receiveSignal(signal: Signal<'offer'>): void {
    if (signal.type === 'ice') {
      this.link.addRemoteCandidate(signal);
      return;
    }
    void this.link.enqueueOperation('answerOffer', () => this.answerOffer(signal.sdp));
    this.updateSenders();
  }

  setVideoSubscription(subscription: VideoSubscription): void {
    this.subscription = subscription;
    this.updateSenders();
  }

  setTalkbackEnabled(isEnabled: boolean): void {
    this.isTalkbackEnabled = isEnabled;
    if (this.talkbackTrack) this.talkbackTrack.enabled = isEnabled;
  }

  /** Applies the current sources and subscription. */
  updateSenders(): void {
    void this.link.enqueueOperation('updateAudioSender', () => this.updateAudioSender());
    void this.link.enqueueOperation('updateVideoSender', () => this.updateVideoSender());
  }

  async readSourceCounters(kind: MediaKind): Promise<SourceCounters | null> {
    const sender = this.senders?.[kind];
    return sender ? this.link.runOperation('readSourceCounters', () => readSourceCounters(sender)) : null;
  }

  close(): void {
    this.talkbackTrack = null;
    this.link.close();
  }

  private async answerOffer(sdp: string): Promise<void> {
    const { connection } = this.link;
    await this.link.applyRemoteDescription({ type: 'offer', sdp: addStartBitrate(sdp) });
    const [audio, video] = connection.getTransceivers();
    if (!audio || !video) throw new Error('offer lacks an audio section followed by a video section');
    audio.direction = 'sendrecv';
    video.direction = 'sendonly';
    await this.link.applyLocalDescription('answer', await connection.createAnswer());
    this.senders = { audio: audio.sender, video: video.sender };
  }

  private async updateAudioSender(): Promise<void> {
    if (!this.senders) return;
    const { source } = this.sources.microphone;
    if (source) await setSenderTrack(this.senders.audio, source.track);
    // The system's recorder restarts only after every audio sender was inactive.
    await setSenderEncoding(this.senders.audio, { active: source !== null });
  }

  private async updateVideoSender(): Promise<void> {
    if (!this.senders) return;
    const { output } = this.sources.camera;
    if (!output || !this.subscription.enabled) {
      await setSenderEncoding(this.senders.video, { active: false });
      return;
    }
    await setSenderTrack(this.senders.video, output.track);
    await setSenderEncoding(this.senders.video, getVideoEncoding(this.subscription, output.constraints));
  }
}

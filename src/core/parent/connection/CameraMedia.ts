import { PeerLink, type PeerLinkDependencies, type Signal } from '../../media/PeerLink';
import { setSenderEncoding, setSenderTrack } from '../../media/senderControl';
import { readInboundCounters } from '../../media/stats';
import type { CaptureSource, MediaCapture } from '../../platform/MediaCapture';
import type { MediaKind, MediaTrack, RtpTransceiver } from '../../platform/WebRtc';
import { ProgressPoller } from './ProgressPoller';

interface Dependencies extends PeerLinkDependencies<'offer'> {
  capture: MediaCapture;
  /** Called when a track arrives, and when audio first plays. */
  onMediaChange: () => void;
}

/** The Parent Device's peer connection to one camera. It sends its offer as soon as it is created. */
export class CameraMedia {
  readonly poller: ProgressPoller;
  videoTrack: MediaTrack | null = null;
  private audioTrack: MediaTrack | null = null;
  private readonly link: PeerLink<'offer'>;
  private readonly transceivers: Record<MediaKind, RtpTransceiver>;
  private microphone: CaptureSource | null = null;
  private isTalkbackEnabled = false;

  constructor(private readonly dependencies: Dependencies) {
    this.link = new PeerLink(dependencies, (track) => {
      if (track.kind === 'audio') this.audioTrack = track;
      else this.videoTrack = track;
      dependencies.onMediaChange();
    });
    this.transceivers = {
      // A phone feeds its microphone to a negotiated audio sender that has no track, so audio starts receive-only.
      audio: this.link.connection.addTransceiver('audio', { direction: 'recvonly' }),
      video: this.link.connection.addTransceiver('video', { direction: 'recvonly' }),
    };
    this.poller = new ProgressPoller(
      (kind) =>
        this.link.runOperation('readInboundCounters', () =>
          readInboundCounters(this.transceivers[kind].receiver),
        ),
      dependencies.onMediaChange,
    );
    void this.link.enqueueOperation('sendOffer', () => this.sendOffer());
  }

  receiveSignal(signal: Signal<'answer'>): void {
    if (signal.type === 'ice') {
      this.link.addRemoteCandidate(signal);
      return;
    }
    void this.link.enqueueOperation('applyAnswer', () => this.link.applyRemoteDescription(signal));
    this.poller.start();
  }

  setSpeakerEnabled(isEnabled: boolean): void {
    if (this.audioTrack) this.audioTrack.enabled = isEnabled;
  }

  /** Resolves with false when the microphone cannot be sent. */
  async setTalkbackEnabled(isEnabled: boolean): Promise<boolean> {
    this.isTalkbackEnabled = isEnabled;
    if (this.microphone) this.microphone.track.enabled = isEnabled;
    return (await this.link.enqueueOperation('updateTalkback', () => this.updateTalkbackSender())) !== null;
  }

  /** Stops all activity and leaves the peer connection open. */
  suspend(): void {
    this.poller.stop();
    this.setSpeakerEnabled(false);
    void this.setTalkbackEnabled(false);
  }

  close(): void {
    this.isTalkbackEnabled = false;
    this.poller.stop();
    this.link.close();
    this.microphone?.release();
    this.microphone = null;
  }

  private async sendOffer(): Promise<void> {
    await this.link.applyLocalDescription('offer', await this.link.connection.createOffer());
  }

  private async updateTalkbackSender(): Promise<void> {
    if (this.isTalkbackEnabled && !this.microphone) await this.openMicrophone();
    if (!this.microphone) return;
    const { audio } = this.transceivers;
    // The track stays attached after Talk ends, disabled and with an inactive sender.
    await setSenderTrack(audio.sender, this.microphone.track);
    if (audio.direction === 'recvonly') {
      audio.direction = 'sendrecv';
      await this.sendOffer();
    }
    await setSenderEncoding(audio.sender, { active: this.isTalkbackEnabled });
  }

  private async openMicrophone(): Promise<void> {
    const microphone = await this.dependencies.capture.openMicrophone('voice');
    if (this.isTalkbackEnabled) this.microphone = microphone;
    else microphone.release();
  }
}

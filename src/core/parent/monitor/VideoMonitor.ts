import { proxy, ref } from 'valtio/vanilla';
import { NO_VIDEO, type VideoSubscription } from '../../models/videoSubscription';
import type { MediaTrack } from '../../platform/WebRtc';
import type { Ref } from '../../runtime/Ref';
import type { CameraConnection } from '../connection/CameraConnection';
import { STALE_MEDIA_MS } from './audioCondition';

export interface VideoState {
  /** `paused` means that video is requested and no frame arrives, so the last frame must be covered. */
  status: 'off' | 'starting' | 'playing' | 'paused';
  /** Null unless video is requested on an open session. */
  track: Ref<MediaTrack> | null;
}

/** Requests a camera's video while it is on screen, and detects a frozen picture. */
export class VideoMonitor {
  readonly state = proxy<VideoState>({ status: 'off', track: null });
  private subscription = NO_VIDEO;
  private requestedAtMs = 0;

  constructor(private readonly connection: CameraConnection) {}

  setSubscription(subscription: VideoSubscription): void {
    const { enabled, maxHeight } = this.subscription;
    if (subscription.enabled === enabled && subscription.maxHeight === maxHeight) return;
    if (!enabled) this.requestedAtMs = performance.now();
    this.subscription = subscription;
    this.sendSubscription();
    this.update(performance.now());
  }

  handleOpen(): void {
    this.requestedAtMs = performance.now();
    this.sendSubscription();
  }

  update(nowMs: number): void {
    const media = this.subscription.enabled ? this.connection.openSession?.media : undefined;
    this.state.track = media?.videoTrack ? ref(media.videoTrack) : null;
    if (!media) this.state.status = 'off';
    else if (nowMs - media.poller.progress.videoDecodedAtMs < STALE_MEDIA_MS) this.state.status = 'playing';
    else this.state.status = nowMs - this.requestedAtMs < STALE_MEDIA_MS ? 'starting' : 'paused';
  }

  private sendSubscription(): void {
    const session = this.connection.openSession;
    if (!session) return;
    session.send({ type: 'setVideoSubscription', ...this.subscription });
    session.media.poller.isVideoPolled = this.subscription.enabled;
  }
}

import type { NetworkService } from '../device/NetworkService';
import type { Platform } from '../platform/Platform';
import type { IceCandidate, MediaTrack, PeerConnection, SessionDescription } from '../platform/WebRtc';
import { SerialQueue } from '../runtime/SerialQueue';
import { isLocalCandidate, removeCandidates } from './candidateFilter';

type DescriptionType = SessionDescription['type'];

/** A message of the WebRTC negotiation. */
export type Signal<Type extends DescriptionType> =
  { type: Type; sdp: string } | ({ type: 'ice' } & IceCandidate);

export interface PeerLinkDependencies<Type extends DescriptionType> {
  platform: Pick<Platform, 'createPeerConnection' | 'logger'>;
  network: Pick<NetworkService, 'state'>;
  sendSignal: (signal: Signal<Type>) => void;
}

/** A peer connection that exchanges local candidates only. `Type` is the description that this side sends. */
export class PeerLink<Type extends DescriptionType> {
  readonly connection: PeerConnection;
  private readonly queue = new SerialQueue();
  private isClosed = false;

  constructor(
    private readonly dependencies: PeerLinkDependencies<Type>,
    onTrack: (track: MediaTrack) => void,
  ) {
    this.connection = dependencies.platform.createPeerConnection({
      iceServers: [],
      bundlePolicy: 'max-bundle',
    });
    this.connection.addEventListener('icecandidate', (event) => {
      if (!event.candidate || !this.isLocal(event.candidate)) return;
      const { candidate, sdpMid, sdpMLineIndex } = event.candidate;
      dependencies.sendSignal({ type: 'ice', candidate, sdpMid, sdpMLineIndex });
    });
    this.connection.addEventListener('track', ({ track }) => {
      if (track && !this.isClosed) onTrack(track);
    });
  }

  /**
   * Resolves with the result of `task`, or with null when it failed or the link has closed. A failure needs no
   * recovery of its own: the parent rebuilds any connection that delivers no audio.
   */
  async runOperation<Result>(operation: string, task: () => Promise<Result>): Promise<Result | null> {
    try {
      return this.isClosed ? null : await task();
    } catch (error) {
      if (!this.isClosed) this.dependencies.platform.logger.logError(operation, error);
      return null;
    }
  }

  /** Like `runOperation`, after every operation that was enqueued before. */
  enqueueOperation<Result>(operation: string, task: () => Promise<Result>): Promise<Result | null> {
    return this.queue.enqueue(() => this.runOperation(operation, task));
  }

  /** Sends the description first, so that it precedes its candidates and both devices apply it in parallel. */
  async applyLocalDescription(type: Type, { sdp = '' }: { sdp?: string }): Promise<void> {
    if (this.isClosed) return;
    this.dependencies.sendSignal({ type, sdp: removeCandidates(sdp) });
    await this.connection.setLocalDescription({ type, sdp });
  }

  async applyRemoteDescription({ type, sdp }: SessionDescription): Promise<void> {
    await this.connection.setRemoteDescription({ type, sdp: removeCandidates(sdp) });
  }

  addRemoteCandidate({ candidate, sdpMid, sdpMLineIndex }: IceCandidate): void {
    if (!this.isLocal({ candidate })) return;
    void this.enqueueOperation('addIceCandidate', () =>
      this.connection.addIceCandidate({ candidate, sdpMid, sdpMLineIndex }),
    );
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.connection.close();
  }

  private isLocal({ candidate }: IceCandidate): boolean {
    return isLocalCandidate(candidate, this.dependencies.network.state.addresses);
  }
}

import { createNanoEvents } from 'nanoevents';

import type {
  IceCandidate,
  IceCandidateEvent,
  MediaKind,
  PeerConnection,
  RtpTransceiver,
  SessionDescription,
  TrackEvent,
} from '../../../src/core/platform/WebRtc';
import type { FakeSystem } from '../FakeSystem';
import type { FakeCapture } from './FakeCapture';
import { FakeIceTransport } from './FakeIceTransport';
import { FakeRtpReceiver } from './FakeRtpReceiver';
import { FakeRtpSender } from './FakeRtpSender';
import { canSend, type FakeSession, formatSdp, getDirection, intersectDirections, parseSdp } from './fakeSdp';

export interface FakeTransceiver extends RtpTransceiver {
  readonly kind: MediaKind;
  readonly sender: FakeRtpSender;
  readonly receiver: FakeRtpReceiver;
  /** The negotiated direction; null before the first answer. */
  currentDirection: string | null;
}

interface ConnectionEvents {
  icecandidate: (event: IceCandidateEvent) => void;
  track: (event: TrackEvent) => void;
}

/** Signalling only. `MediaRouter` decides what flows between two connections. */
export class FakePeerConnection implements PeerConnection {
  readonly ice: FakeIceTransport;
  signalingState: 'stable' | 'have-local-offer' | 'have-remote-offer' | 'closed' = 'stable';
  remoteSession: FakeSession | null = null;
  private localSession: FakeSession | null = null;
  private readonly transceivers: FakeTransceiver[] = [];
  private readonly events = createNanoEvents<ConnectionEvents>();

  constructor(
    readonly id: number,
    readonly system: FakeSystem,
    private readonly capture: FakeCapture,
    private readonly onChange: () => void,
  ) {
    this.ice = new FakeIceTransport(system.host);
  }

  get connectionState(): string {
    return this.signalingState === 'closed' ? 'closed' : this.ice.state;
  }

  addTransceiver(kind: MediaKind, { direction }: { direction: string }): FakeTransceiver {
    const sender = new FakeRtpSender(kind, this.capture, this.onChange);
    const transceiver = {
      kind,
      direction,
      currentDirection: null,
      sender,
      receiver: new FakeRtpReceiver(kind),
    };
    this.transceivers.push(transceiver);
    return transceiver;
  }

  getTransceivers(): FakeTransceiver[] {
    return [...this.transceivers];
  }

  createOffer(): Promise<{ sdp: string }> {
    return this.runOperation(['stable', 'have-local-offer'], () => ({
      sdp: formatSdp({ connectionId: this.id, sections: this.transceivers }),
    }));
  }

  createAnswer(): Promise<{ sdp: string }> {
    return this.runOperation(['have-remote-offer'], () => {
      const sections = this.transceivers.map(({ kind, direction }, index) => ({
        kind,
        direction: intersectDirections(direction, getDirection(this.remoteSession, index)),
      }));
      return { sdp: formatSdp({ connectionId: this.id, sections }) };
    });
  }

  setLocalDescription({ type, sdp }: SessionDescription): Promise<void> {
    return this.runOperation(
      type === 'offer' ? ['stable', 'have-local-offer'] : ['have-remote-offer'],
      () => {
        const isFirstDescription = this.localSession === null;
        this.localSession = parseSdp(sdp);
        if (isFirstDescription) this.ice.gatherCandidate();
        if (type === 'offer') this.signalingState = 'have-local-offer';
        else this.completeNegotiation();
        // Candidates follow in a later task, after the caller has seen this call resolve.
        if (isFirstDescription) setTimeout(() => this.emitCandidates());
      },
    );
  }

  setRemoteDescription({ type, sdp }: SessionDescription): Promise<void> {
    return this.runOperation(
      type === 'offer' ? ['stable', 'have-remote-offer'] : ['have-local-offer'],
      () => {
        const previousSession = this.remoteSession;
        this.remoteSession = parseSdp(sdp);
        for (const [index, { kind, direction }] of this.remoteSession.sections.entries()) {
          const { receiver } =
            this.transceivers[index] ?? this.addTransceiver(kind, { direction: 'recvonly' });
          const isNewTrack = canSend(direction) && !canSend(getDirection(previousSession, index));
          if (isNewTrack) this.events.emit('track', { track: receiver.track });
        }
        if (type === 'offer') this.signalingState = 'have-remote-offer';
        else this.completeNegotiation();
      },
    );
  }

  addIceCandidate({ candidate }: IceCandidate): Promise<void> {
    return this.runOperation(['stable', 'have-local-offer', 'have-remote-offer'], () => {
      if (!this.remoteSession) throw new Error('addIceCandidate requires a remote description');
      this.ice.remoteCandidates.add(candidate);
    });
  }

  addEventListener<Type extends keyof ConnectionEvents>(type: Type, listener: ConnectionEvents[Type]): void {
    this.events.on(type, listener);
  }

  close(): void {
    this.signalingState = 'closed';
    this.onChange();
  }

  private async runOperation<Result>(allowedStates: string[], operation: () => Result): Promise<Result> {
    await Promise.resolve();
    if (!allowedStates.includes(this.signalingState)) {
      throw new Error(`signalingState is ${this.signalingState}, expected ${allowedStates.join(' or ')}`);
    }
    const result = operation();
    this.onChange();
    return result;
  }

  private completeNegotiation(): void {
    this.signalingState = 'stable';
    for (const [index, transceiver] of this.transceivers.entries()) {
      const localDirection = getDirection(this.localSession, index);
      transceiver.currentDirection = intersectDirections(
        localDirection,
        getDirection(this.remoteSession, index),
      );
    }
  }

  private emitCandidates(): void {
    const candidate = this.ice.localCandidate;
    if (this.signalingState === 'closed') return;
    if (candidate)
      this.events.emit('icecandidate', { candidate: { candidate, sdpMid: '0', sdpMLineIndex: 0 } });
    this.events.emit('icecandidate', { candidate: null });
  }
}

import type { FakeSystem } from '../FakeSystem';
import type { FakeCapture } from './FakeCapture';
import { FakePeerConnection, type FakeTransceiver } from './FakePeerConnection';
import type { MediaRouter } from './MediaRouter';

/** The ground truth about the media that reaches a device, whatever its app believes. */
interface Reception {
  /** Audio packets arrive. */
  isAudioFlowing: boolean;
  /** Audio is decoded for playback, also when muted. */
  isAudioPlaying: boolean;
  /** Audio is playing, and its track is enabled at both ends. */
  isAudible: boolean;
  isVideoFlowing: boolean;
  videoHeight: number | null;
  /** On the `performance.now()` clock; null when no audio has played in this launch. */
  lastAudioPlayedAtMs: number | null;
}

function findMaximum(values: (number | null)[]): number | null {
  const numbers = values.filter((value) => value !== null);
  return numbers.length > 0 ? Math.max(...numbers) : null;
}

/** The peer connections of one process. */
export class FakeWebRtc {
  /** Includes closed connections. */
  readonly connections: FakePeerConnection[] = [];

  constructor(
    private readonly system: FakeSystem,
    private readonly capture: FakeCapture,
    private readonly router: MediaRouter,
  ) {
    system.process.events.on('mediaChange', () => router.updateFlows());
    system.process.onExit(() => {
      for (const connection of this.openConnections) connection.close();
    });
  }

  get openConnections(): FakePeerConnection[] {
    return this.connections.filter(({ signalingState }) => signalingState !== 'closed');
  }

  listOpenTransceivers(): FakeTransceiver[] {
    return this.openConnections.flatMap((connection) => connection.getTransceivers());
  }

  createConnection(): FakePeerConnection {
    const connection = this.router.addConnection(
      (id) => new FakePeerConnection(id, this.system, this.capture, () => this.handleChange()),
    );
    this.connections.push(connection);
    if (!this.system.process.isAlive) connection.close();
    return connection;
  }

  /** Describes what arrives from the device `sender`, or from any device when it is omitted. */
  getReception(sender?: Pick<FakeSystem, 'host'>): Reception {
    const receivers = this.connections
      .filter(({ ice }) => !sender || ice.remoteHost === sender.host)
      .flatMap((connection) => connection.getTransceivers().map(({ receiver }) => receiver));
    const videoHeight = findMaximum(receivers.map((receiver) => receiver.videoHeight));
    return {
      isAudioFlowing: receivers.some(({ audioPackets }) => audioPackets.isRising),
      isAudioPlaying: receivers.some(({ playedSamples }) => playedSamples.isRising),
      isAudible: receivers.some(({ isAudible }) => isAudible),
      isVideoFlowing: videoHeight !== null,
      videoHeight,
      lastAudioPlayedAtMs: findMaximum(receivers.map(({ playedSamples }) => playedSamples.lastRisingAtMs)),
    };
  }

  private handleChange(): void {
    if (this.openConnections.length === 0) this.system.audioSession.handleAllStreamsClosed();
    this.router.updateFlows();
  }
}

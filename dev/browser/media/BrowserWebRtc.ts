import type { FakeSystem } from '../../fakes/FakeSystem';
import type { DeviceOptions } from '../deviceOptions';
import { createGateWorker, GatedPeerConnection } from './GatedPeerConnection';
import type { Speaker } from './Speaker';

interface LinkReport {
  endpointId: string;
  isUp: boolean;
}

/** The ICE username fragment identifies one end of a connection, and both ends know it. */
function getEndpointId(description: RTCSessionDescription | null): string | undefined {
  return description?.sdp.match(/^a=ice-ufrag:(\S+)/m)?.[1];
}

/** The real peer connections of one device. Their media stops while either device's fake link is down. */
export class BrowserWebRtc {
  openConnections: GatedPeerConnection[] = [];
  private readonly gateWorker: Worker | null;
  private readonly linkChannel: BroadcastChannel;
  private readonly unreachableEndpointIds = new Set<string | undefined>();

  constructor(
    private readonly system: FakeSystem,
    private readonly speaker: Speaker,
    { networkName, hasMediaGate }: DeviceOptions,
  ) {
    this.gateWorker = hasMediaGate ? createGateWorker() : null;
    this.linkChannel = new BroadcastChannel(`${networkName}/links`);
    this.linkChannel.onmessage = ({ data }: MessageEvent<LinkReport>) => this.handleLinkReport(data);
    system.host.events.on('addressChange', () => this.reportLink());
    system.host.events.on('blockChange', () => this.reportLink());
    system.process.onExit(() => {
      for (const connection of this.openConnections) connection.close();
    });
  }

  createConnection(configuration: RTCConfiguration): RTCPeerConnection {
    const connection = new GatedPeerConnection(configuration, this.gateWorker, () => this.handleClose());
    connection.addEventListener('signalingstatechange', () => this.reportLink([connection]));
    connection.addEventListener('track', ({ track }) => {
      if (track.kind === 'audio') this.speaker.addTrack(track);
    });
    this.openConnections.push(connection);
    if (!this.system.process.isAlive) connection.close();
    return connection;
  }

  private get isLinkUp(): boolean {
    return this.system.host.address !== null && !this.system.host.isBlocked('udp');
  }

  private reportLink(connections = this.openConnections): void {
    if (!this.gateWorker) return;
    for (const { localDescription } of connections) {
      const endpointId = getEndpointId(localDescription);
      if (endpointId) this.linkChannel.postMessage({ endpointId, isUp: this.isLinkUp } satisfies LinkReport);
    }
    this.updateGates();
  }

  private handleLinkReport({ endpointId, isUp }: LinkReport): void {
    if (isUp) this.unreachableEndpointIds.delete(endpointId);
    else this.unreachableEndpointIds.add(endpointId);
    this.updateGates();
  }

  private updateGates(): void {
    for (const connection of this.openConnections) {
      const isPeerReachable = !this.unreachableEndpointIds.has(getEndpointId(connection.remoteDescription));
      connection.setGateOpen(this.isLinkUp && isPeerReachable);
    }
  }

  private handleClose(): void {
    this.openConnections = this.openConnections.filter(({ signalingState }) => signalingState !== 'closed');
    if (this.openConnections.length === 0) this.system.audioSession.handleAllStreamsClosed();
    this.system.process.events.emit('mediaChange');
  }
}

import type { FakePeerConnection } from './FakePeerConnection';
import { canSend } from './fakeSdp';

function isNegotiated(connection: FakePeerConnection): boolean {
  const hasAnswer = connection.getTransceivers().some(({ currentDirection }) => currentDirection !== null);
  return hasAnswer && connection.signalingState !== 'closed';
}

/** Connects the senders and receivers of all peer connections on one network. */
export class MediaRouter {
  private readonly connections = new Map<number, FakePeerConnection>();
  private nextConnectionId = 1;

  addConnection(createConnection: (id: number) => FakePeerConnection): FakePeerConnection {
    const connection = createConnection(this.nextConnectionId++);
    this.connections.set(connection.id, connection);
    return connection;
  }

  /** Returns the connection with which `connection` has exchanged an offer and an answer. */
  private findPeer(connection: FakePeerConnection): FakePeerConnection | null {
    const peer = connection.remoteSession && this.connections.get(connection.remoteSession.connectionId);
    if (peer?.remoteSession?.connectionId !== connection.id) return null;
    return isNegotiated(connection) && isNegotiated(peer) ? peer : null;
  }

  /** Sets the rate of every counter. It must run after each change that affects a stream. */
  updateFlows(): void {
    const links = [...this.connections.values()].map((connection) => {
      const peer = this.findPeer(connection);
      return { connection, peer: peer && connection.ice.canReach(peer.ice) ? peer : null };
    });
    for (const { connection, peer } of links) {
      connection.ice.setLinkUp(peer !== null);
      const isStarted = isNegotiated(connection) && connection.ice.hasConnected;
      for (const { sender, currentDirection } of connection.getTransceivers()) {
        sender.updateStream(isStarted && canSend(currentDirection ?? 'inactive'));
      }
    }
    for (const { connection, peer } of links) {
      for (const [index, { receiver }] of connection.getTransceivers().entries()) {
        const remoteSender = peer?.getTransceivers()[index]?.sender ?? null;
        receiver.updateReception(remoteSender, connection.system.audioSession.isPlaybackRunning);
      }
      if (peer) connection.ice.remoteHost = peer.ice.host;
      if (connection.signalingState === 'closed') this.connections.delete(connection.id);
    }
  }
}

import type { Logger } from '../platform/Logger';
import type { Socket } from '../platform/Transport';
import { FramedConnection } from './channel/FramedConnection';
import { decodeJson } from './channel/json';
import { receivePlaintext, rejectConnection } from './channel/plaintext';
import { ConnectionError, RejectionError } from './errors';
import { HandshakeGuard } from './limits/HandshakeGuard';
import { UnauthenticatedConnections } from './limits/UnauthenticatedConnections';
import { connectSchema, PROTOCOL_VERSION, versionSchema } from './messages/plaintextMessages';
import { respondToPairing, type PairingHost } from './pairing/respondToPairing';
import {
  respondToSession,
  type AuthenticatedSession,
  type ParentCredential,
} from './session/respondToSession';
import { FIRST_FRAME_TIMEOUT_MS } from './timeouts';

interface Dependencies {
  logger: Logger;
  pairingHost: PairingHost;
  findCredential: (keyId: string) => Promise<ParentCredential | null>;
  /** Takes ownership of the session's channel. */
  onSession: (session: AuthenticatedSession) => void;
}

/** Takes each incoming socket through pairing or the session handshake. A failure closes that socket only. */
export class ConnectionAcceptor {
  private readonly guard = new HandshakeGuard();
  private readonly unauthenticated = new UnauthenticatedConnections();

  constructor(private readonly dependencies: Dependencies) {}

  async acceptSocket(socket: Socket): Promise<void> {
    const connection = new FramedConnection(socket);
    this.unauthenticated.add(connection);
    try {
      await this.serveConnection(connection);
    } catch (error) {
      if (error instanceof RejectionError) rejectConnection(connection, error.code);
      else connection.close();
      if (!(error instanceof ConnectionError)) this.dependencies.logger.logError('acceptSocket', error);
    } finally {
      this.unauthenticated.remove(connection);
    }
  }

  dispose(): void {
    this.unauthenticated.dispose();
  }

  private async serveConnection(connection: FramedConnection): Promise<void> {
    const { pairingHost, findCredential, onSession } = this.dependencies;
    const { guard } = this;
    connection.setDeadline(FIRST_FRAME_TIMEOUT_MS);
    const { message, payload } = await receivePlaintext(connection, versionSchema);
    if (message.v !== PROTOCOL_VERSION) throw new RejectionError('unsupportedVersion');

    const connect = decodeJson(payload, connectSchema);
    if (connect.mode === 'session') {
      const session = await respondToSession({ connection, guard, findCredential }, connect.keyId, payload);
      if (this.unauthenticated.remove(connection)) onSession(session);
    } else {
      await respondToPairing({ connection, guard, host: pairingHost }, connect, payload);
    }
  }
}

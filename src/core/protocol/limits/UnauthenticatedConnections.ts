import type { FramedConnection } from '../channel/FramedConnection';

const MAX_CONNECTION_COUNT = 16;
const MAX_CONNECTION_COUNT_PER_HOST = 4;

/** The connections that have not yet proved a key. A new one evicts the oldest, so idle ones block nobody. */
export class UnauthenticatedConnections {
  private readonly connections = new Set<FramedConnection>();

  add(connection: FramedConnection): void {
    this.connections.add(connection);
    const hostConnections = [...this.connections].filter(
      ({ remoteHost }) => remoteHost === connection.remoteHost,
    );
    this.closeConnections(hostConnections.slice(0, -MAX_CONNECTION_COUNT_PER_HOST));
    this.closeConnections([...this.connections].slice(0, -MAX_CONNECTION_COUNT));
  }

  /** Returns false when `connection` was evicted. */
  remove(connection: FramedConnection): boolean {
    return this.connections.delete(connection);
  }

  dispose(): void {
    this.closeConnections([...this.connections]);
  }

  private closeConnections(connections: FramedConnection[]): void {
    for (const connection of connections) {
      this.connections.delete(connection);
      connection.close();
    }
  }
}

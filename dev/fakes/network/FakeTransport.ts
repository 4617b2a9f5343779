import type {
  Listener,
  ListenerHandlers,
  Socket,
  SocketAddress,
  Transport,
} from '../../../src/core/platform/Transport';
import type { FakeProcess } from '../FakeProcess';
import { FakeSocket } from './FakeSocket';
import type { NetworkHost } from './NetworkHost';
import { createReply, type TcpPacket } from './Packet';

const FIRST_EPHEMERAL_PORT = 49_152;

export class FakeTransport implements Transport {
  /** Ports that another app holds. */
  readonly occupiedPorts = new Set<number>();
  private readonly sockets = new Map<string, FakeSocket>();
  private readonly listeners = new Map<number, ListenerHandlers>();
  private readonly pendingConnects = new Map<string, (isAccepted: boolean) => void>();
  private nextPort = FIRST_EPHEMERAL_PORT;

  constructor(
    private readonly process: FakeProcess,
    private readonly host: NetworkHost,
  ) {
    process.onExit(host.events.on('tcp', (packet) => this.handlePacket(packet)));
    process.onExit(host.events.on('addressChange', () => this.resetConnections()));
    process.onExit(() => {
      this.listeners.clear();
      for (const socket of this.sockets.values()) {
        socket.close();
        socket.reset();
      }
    });
  }

  /** Includes pending connects. */
  get openSocketCount(): number {
    return this.sockets.size;
  }

  get listeningPorts(): number[] {
    return [...this.listeners.keys()];
  }

  /** A connect to an absent host stays pending until `signal` aborts. */
  connect({ host, port }: SocketAddress, signal: AbortSignal): Promise<Socket> {
    return new Promise((resolve, reject) => {
      const sourceAddress = this.host.address;
      const createError = (cause: string): Error => new Error(`connect to ${host}:${port} ${cause}`);
      if (signal.aborted) throw createError('was aborted');
      if (sourceAddress === null || !this.process.isAlive) throw createError('found no network');

      const socketId = Math.random().toString(36);
      const socket = this.openSocket({
        protocol: 'tcp',
        sourceAddress,
        destinationAddress: host,
        sourceSocketId: socketId,
        destinationSocketId: `${socketId}-accepted`,
        segment: { type: 'connect', port },
      });
      this.pendingConnects.set(socketId, (isAccepted) => {
        this.pendingConnects.delete(socketId);
        if (isAccepted) resolve(socket);
        else reject(createError('was refused'));
      });
      signal.addEventListener('abort', () => {
        if (!this.pendingConnects.delete(socketId)) return;
        socket.close();
        reject(createError('was aborted'));
      });
    });
  }

  async listen(requestedPort: number, handlers: ListenerHandlers): Promise<Listener> {
    while (this.isPortInUse(this.nextPort)) this.nextPort += 1;
    const port = requestedPort === 0 ? this.nextPort++ : requestedPort;
    await this.process.runEffect(() => {
      if (this.isPortInUse(port)) throw new Error(`port ${port} is in use`);
      this.listeners.set(port, handlers);
    });
    return {
      port,
      close: () => {
        if (this.listeners.get(port) === handlers) this.listeners.delete(port);
      },
    };
  }

  /** Cuts every connection. Neither end gets an event. */
  resetConnections(): void {
    for (const socket of this.sockets.values()) socket.reset();
  }

  /** Stops every listener. An iOS suspension does so with `isReported` false. */
  failListeners({ isReported = true } = {}): void {
    const stoppedListeners = [...this.listeners];
    this.listeners.clear();
    if (!isReported) return;
    for (const [port, { onFailure }] of stoppedListeners)
      onFailure(new Error(`listener on port ${port} failed`));
  }

  private isPortInUse(port: number): boolean {
    return this.listeners.has(port) || this.occupiedPorts.has(port);
  }

  private handlePacket(packet: TcpPacket): void {
    const { segment, destinationSocketId } = packet;
    if (segment.type !== 'connect') {
      this.pendingConnects.get(destinationSocketId)?.(segment.type === 'accept');
      this.sockets.get(destinationSocketId)?.receive(segment);
      return;
    }
    const listener = this.listeners.get(segment.port);
    if (listener) listener.onConnection(this.openSocket(createReply(packet, { type: 'accept' })));
    else this.host.send(createReply(packet, { type: 'close' }));
  }

  private openSocket(firstPacket: TcpPacket): FakeSocket {
    const socket = new FakeSocket(
      firstPacket.destinationAddress,
      (segment) => this.host.send({ ...firstPacket, segment }),
      () => this.sockets.delete(firstPacket.sourceSocketId),
    );
    this.sockets.set(firstPacket.sourceSocketId, socket);
    this.host.send(firstPacket);
    return socket;
  }
}

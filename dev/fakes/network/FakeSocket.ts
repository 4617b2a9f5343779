import type { Socket } from '../../../src/core/platform/Transport';
import type { TcpSegment } from './Packet';

export class FakeSocket implements Socket {
  /** A `reset` socket carries nothing and emits nothing, and still has to be closed by its owner. */
  private state: 'open' | 'reset' | 'closed' = 'open';
  private readonly dataListeners: ((bytes: Uint8Array) => void)[] = [];
  private readonly closeListeners: (() => void)[] = [];
  private unreadChunks: Uint8Array[] = [];

  constructor(
    readonly remoteHost: string,
    private readonly sendSegment: (segment: TcpSegment) => void,
    private readonly onReleased: () => void,
  ) {}

  onData(listener: (bytes: Uint8Array) => void): void {
    this.dataListeners.push(listener);
    this.scheduleEvents();
  }

  onClose(listener: () => void): void {
    this.closeListeners.push(listener);
    this.scheduleEvents();
  }

  write(bytes: Uint8Array): void {
    if (this.state === 'open') this.sendSegment({ type: 'data', bytes: bytes.slice() });
  }

  close(finalBytes?: Uint8Array): void {
    this.onReleased();
    if (this.state !== 'open') return;
    if (finalBytes) this.write(finalBytes);
    this.sendSegment({ type: 'close' });
    this.state = 'closed';
    this.unreadChunks = [];
    this.scheduleEvents();
  }

  reset(): void {
    this.state = 'reset';
  }

  receive(segment: TcpSegment): void {
    if (this.state !== 'open') return;
    if (segment.type === 'data') this.unreadChunks.push(segment.bytes);
    if (segment.type === 'close') {
      this.state = 'closed';
      this.onReleased();
    }
    this.emitEvents();
  }

  private scheduleEvents(): void {
    void Promise.resolve().then(() => this.emitEvents());
  }

  private emitEvents(): void {
    if (this.state === 'reset') return;
    const chunks = this.dataListeners.length > 0 ? this.unreadChunks.splice(0) : [];
    for (const chunk of chunks) for (const listener of this.dataListeners) listener(chunk);
    if (this.state === 'closed') for (const listener of this.closeListeners.splice(0)) listener();
  }
}

import { MediaRouter } from './media/MediaRouter';
import { NetworkHost } from './network/NetworkHost';
import type { Packet } from './network/Packet';
import type { Unsubscribe } from '../../src/core/platform/Unsubscribe';

const HOME_SUBNET = '192.168.1';
const OTHER_SUBNET = '192.168.2';
const FIRST_HOST_NUMBER = 10;
const HOST_NUMBER_COUNT = 240;

/** The bytes of one `write`. */
export interface TcpChunk {
  sourceAddress: string;
  destinationAddress: string;
  bytes: Uint8Array;
}

/** An in-memory Wi-Fi network without latency: a packet arrives in a microtask. */
export class FakeNetwork {
  readonly mediaRouter = new MediaRouter();
  private readonly hosts: NetworkHost[] = [];
  private readonly taps = new Set<(chunk: TcpChunk) => Uint8Array>();
  private allocationCount = 0;

  addHost(): NetworkHost {
    const host = new NetworkHost(this.allocateAddress(HOME_SUBNET), (packet) => this.transmit(packet));
    host.events.on('addressChange', () => this.mediaRouter.updateFlows());
    host.events.on('blockChange', () => this.mediaRouter.updateFlows());
    this.hosts.push(host);
    return host;
  }

  /** Gives `host` a new address on the home network, also when it was on the other network. */
  assignNewAddress(host: NetworkHost): void {
    host.setAddress(this.allocateAddress(HOME_SUBNET));
  }

  moveToOtherNetwork(host: NetworkHost): void {
    host.setAddress(this.allocateAddress(OTHER_SUBNET));
  }

  isOnHomeNetwork(host: NetworkHost): boolean {
    return host.isOnSubnetOf(`${HOME_SUBNET}.1`);
  }

  /** Delivers the bytes that `tap` returns in place of each chunk's own. */
  tapTcp(tap: (chunk: TcpChunk) => Uint8Array): Unsubscribe {
    this.taps.add(tap);
    return () => this.taps.delete(tap);
  }

  /** Returns a list to which every later chunk is appended. */
  recordTcp(): TcpChunk[] {
    const chunks: TcpChunk[] = [];
    this.tapTcp((chunk) => {
      chunks.push(chunk);
      return chunk.bytes;
    });
    return chunks;
  }

  private allocateAddress(subnet: string): string {
    const address = `${subnet}.${FIRST_HOST_NUMBER + (this.allocationCount++ % HOST_NUMBER_COUNT)}`;
    return this.hosts.some((host) => host.address === address) ? this.allocateAddress(subnet) : address;
  }

  private transmit(packet: Packet): void {
    if (packet.protocol === 'tcp' && packet.segment.type === 'data') {
      const { sourceAddress, destinationAddress, segment } = packet;
      for (const tap of this.taps)
        segment.bytes = tap({ sourceAddress, destinationAddress, bytes: segment.bytes });
    }
    // Jest's fake timers replace queueMicrotask, and leave promises alone.
    void Promise.resolve().then(() => {
      for (const host of this.hosts) host.receive(packet);
    });
  }
}

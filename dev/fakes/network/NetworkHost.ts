import { createNanoEvents } from 'nanoevents';

import { createReply, type MulticastPacket, type Packet, type TcpPacket } from './Packet';

/** `udp` is WebRTC media, and `multicast` is mDNS. */
type Traffic = 'tcp' | 'udp' | 'multicast';

interface HostEvents {
  tcp: (packet: TcpPacket) => void;
  multicast: (packet: MulticastPacket) => void;
  addressChange: () => void;
  blockChange: () => void;
}

/** Every subnet has a 24-bit prefix. */
function getSubnet(address: string): string {
  return address.slice(0, address.lastIndexOf('.'));
}

/** The Wi-Fi interface of one device. It outlives the app's process. */
export class NetworkHost {
  readonly events = createNanoEvents<HostEvents>();
  private isWifiEnabled = true;
  private readonly blockedTraffic = new Set<Traffic>();
  private retransmissions: (() => void)[] = [];

  /** `transmit` must pass each packet to `receive` of every recipient, asynchronously and in order. */
  constructor(
    private assignedAddress: string,
    private readonly transmit: (packet: Packet) => void,
  ) {}

  /** Null while Wi-Fi is off. */
  get address(): string | null {
    return this.isWifiEnabled ? this.assignedAddress : null;
  }

  setWifiEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isWifiEnabled) return;
    this.isWifiEnabled = isEnabled;
    this.reportAddressChange();
  }

  /** An address in another subnet puts the host on another network. */
  setAddress(address: string): void {
    if (address === this.assignedAddress) return;
    this.assignedAddress = address;
    this.reportAddressChange();
  }

  /** Blocks both directions. Blocked TCP arrives after the block ends; other traffic is lost. */
  setBlocked(traffic: Traffic, isBlocked: boolean): void {
    if (isBlocked) this.blockedTraffic.add(traffic);
    else this.blockedTraffic.delete(traffic);
    if (!this.isBlocked('tcp')) for (const retransmit of this.retransmissions.splice(0)) retransmit();
    this.events.emit('blockChange');
  }

  isBlocked(traffic: Traffic): boolean {
    return this.blockedTraffic.has(traffic);
  }

  isOnSubnetOf(address: string | null): boolean {
    return this.address !== null && address !== null && getSubnet(this.address) === getSubnet(address);
  }

  send(packet: Packet): void {
    if (packet.sourceAddress === this.address) this.filterPacket(packet, () => this.transmit(packet));
  }

  receive(packet: Packet): void {
    const isRecipient = packet.destinationAddress === null || packet.destinationAddress === this.address;
    if (!isRecipient || !this.isOnSubnetOf(packet.sourceAddress)) return;
    this.filterPacket(packet, () => this.dispatchPacket(packet));
  }

  private filterPacket(packet: Packet, forward: () => void): void {
    if (!this.isBlocked(packet.protocol)) forward();
    else if (packet.protocol === 'tcp') this.retransmissions.push(forward);
  }

  private dispatchPacket(packet: Packet): void {
    const isAppRunning = Boolean(this.events.events.tcp?.length);
    if (packet.protocol === 'multicast') this.events.emit('multicast', packet);
    else if (isAppRunning) this.events.emit('tcp', packet);
    else if (packet.segment.type === 'connect') this.send(createReply(packet, { type: 'close' }));
  }

  private reportAddressChange(): void {
    this.retransmissions = [];
    this.events.emit('addressChange');
  }
}

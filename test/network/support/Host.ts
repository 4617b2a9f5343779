import { mkdtempSync } from 'node:fs';
import { Namespace } from './Namespace';
import { GATEWAY_ADDRESSES, SUBNET, type Router } from './Router';

const DEFAULT_ROUTE_COMMAND = `route replace default via ${GATEWAY_ADDRESSES.ipv4}`;

/** What a host may send. The kernel itself sends IGMP and link-local ICMPv6, to join groups and find neighbors. */
const LOCAL_TRAFFIC_EXPRESSIONS = [
  'oifname lo',
  `ip daddr ${SUBNET}`,
  'ip daddr 224.0.0.251 udp dport 5353',
  'ip protocol igmp',
  'ip6 daddr { fe80::/10, ff02::/16 } meta l4proto icmpv6',
];

/** A computer on the router's subnet, with default routes for IPv4 and IPv6. */
export class Host extends Namespace {
  readonly directory = mkdtempSync('/run/host-');
  address: string;

  constructor(private readonly router: Router) {
    super();
    const portName = `port-${this.name.slice(0, 8)}`;
    router.runIp(`link add ${portName} up master bridge0 type veth peer name wlan0 netns ${this.name}`);
    this.runNft(
      'add table inet audit',
      'add counter inet audit external',
      'add chain inet audit output { type filter hook output priority 0; }',
      ...LOCAL_TRAFFIC_EXPRESSIONS.map((expression) => `add rule inet audit output ${expression} accept`),
      'add rule inet audit output counter name external',
    );
    this.runIp('link set wlan0 up');
    this.address = this.configureIpv4();
    this.runIp(
      `address add fd00::${this.address}/64 dev wlan0 nodad`,
      `route add ::/0 via ${GATEWAY_ADDRESSES.ipv6} dev wlan0`,
    );
  }

  addAddress() {
    const address = this.router.allocateAddress();
    this.runIp(`address add ${address}/24 dev wlan0`);
    return address;
  }

  /** Replaces the IPv4 address, as a new DHCP lease does. */
  changeAddress() {
    this.runIp(`address delete ${this.address}/24 dev wlan0`);
    this.address = this.configureIpv4();
  }

  disableWifi() {
    this.runIp('link set wlan0 down');
  }

  enableWifi() {
    this.runIp('link set wlan0 up', DEFAULT_ROUTE_COMMAND);
  }

  /** Counts the packets that this host has addressed beyond the local subnet and mDNS. */
  countExternalPackets() {
    return this.readPacketCount('inet audit external');
  }

  private configureIpv4() {
    const address = this.addAddress();
    this.runIp(DEFAULT_ROUTE_COMMAND);
    return address;
  }
}

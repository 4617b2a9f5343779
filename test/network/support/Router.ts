import { Namespace } from './Namespace';

export const SUBNET = '192.168.50.0/24';
export const GATEWAY_ADDRESSES = { ipv4: '192.168.50.1', ipv6: 'fe80::1' };
/** Documentation addresses that stand for the internet. They belong to the router, which has no uplink. */
export const EXTERNAL_ADDRESSES = { ipv4: '203.0.113.1', ipv6: '2001:db8::1' };

/** A home router: a bridge that joins the hosts, and drops packets without notice to either side. */
export class Router extends Namespace {
  private lastHostNumber = 1;

  constructor() {
    super();
    this.runIp(
      'link add bridge0 up type bridge mcast_snooping 0',
      `address add ${GATEWAY_ADDRESSES.ipv4}/24 dev bridge0`,
      `address add ${GATEWAY_ADDRESSES.ipv6}/64 dev bridge0 nodad`,
      ...Object.values(EXTERNAL_ADDRESSES).map((address) => `address add ${address} dev lo`),
    );
    this.runNft(
      'add table bridge faults',
      'add counter bridge faults dropped',
      'add chain bridge faults forward { type filter hook forward priority 0; }',
    );
  }

  allocateAddress() {
    this.lastHostNumber += 1;
    return `192.168.50.${this.lastHostNumber}`;
  }

  /** Drops the packets between hosts that match the nftables `expression`; all of them by default. */
  dropPackets(expression = '') {
    this.runNft(`add rule bridge faults forward ${expression} counter name dropped drop`);
  }

  clearFaults() {
    this.runNft('flush chain bridge faults forward');
  }

  countDroppedPackets() {
    return this.readPacketCount('bridge faults dropped');
  }
}

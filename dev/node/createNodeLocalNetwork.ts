import { networkInterfaces } from 'node:os';
import type { LocalAddress, LocalNetwork } from '../../src/core/platform/LocalNetwork';

/** Node reports this for an interface without a link layer: loopback and VPN tunnels. */
const NO_MAC_ADDRESS = '00:00:00:00:00:00';

export function createNodeLocalNetwork(): LocalNetwork {
  return {
    listAddresses: () => Promise.resolve(listAddresses()),
    // Node has no event for an address change. The core's polling detects it.
    onChange: () => () => undefined,
    setWifiLock: () => Promise.resolve(),
  };
}

function listAddresses(): LocalAddress[] {
  return Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, mac }) => family === 'IPv4' && mac !== NO_MAC_ADDRESS)
    .flatMap(({ address, cidr }) => (cidr ? { address, prefixLength: Number(cidr.split('/')[1]) } : []));
}

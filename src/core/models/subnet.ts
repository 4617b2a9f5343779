import ipaddr from 'ipaddr.js';
import type { LocalAddress } from '../platform/LocalNetwork';

/** True when `host` is an IPv4 literal on one of this device's subnets. */
export function isOnLocalSubnet(host: string, localAddresses: readonly LocalAddress[]): boolean {
  if (!ipaddr.IPv4.isValidFourPartDecimal(host)) return false;
  const hostAddress = ipaddr.IPv4.parse(host);
  return localAddresses.some(({ address, prefixLength }) =>
    hostAddress.match(ipaddr.IPv4.parse(address), prefixLength),
  );
}

import { isOnLocalSubnet } from '../models/subnet';
import type { LocalAddress } from '../platform/LocalNetwork';

const ADDRESS_FIELD_INDEX = 4;

/** True for an ICE candidate on a local subnet. An mDNS name resolves on the local link only, so it counts. */
export function isLocalCandidate(candidate: string, localAddresses: readonly LocalAddress[]): boolean {
  const address = candidate.split(' ')[ADDRESS_FIELD_INDEX] ?? '';
  return address.endsWith('.local') || isOnLocalSubnet(address, localAddresses);
}

/** A renegotiation lists every gathered candidate in its SDP, where they would bypass the filter. */
export function removeCandidates(sdp: string): string {
  return sdp.replace(/^a=candidate:.*\r?\n?/gm, '');
}

import { NetworkHost } from '../fakes/network/NetworkHost';
import type { Packet } from '../fakes/network/Packet';
import type { DeviceOptions } from './deviceOptions';

/** Each destination has its own channel, so a unicast packet costs the other devices nothing, as on Wi-Fi. */
export function openPacketChannel(networkName: string, destinationAddress: string | null): BroadcastChannel {
  return new BroadcastChannel(`${networkName}/packets/${destinationAddress ?? 'multicast'}`);
}

/** Creates a host whose packets reach the other frames and tabs of this origin. Its address is fixed. */
export function createBroadcastHost({ deviceNumber, networkName }: DeviceOptions): NetworkHost {
  const address = `192.168.1.${10 + deviceNumber}`;
  // A BroadcastChannel does not receive its own messages, and a host must receive its own mDNS announcements.
  const outgoingChannels = new Map<string | null, BroadcastChannel>();
  const host = new NetworkHost(address, (packet) => {
    const { destinationAddress } = packet;
    const channel =
      outgoingChannels.get(destinationAddress) ?? openPacketChannel(networkName, destinationAddress);
    outgoingChannels.set(destinationAddress, channel);
    channel.postMessage(packet);
  });
  for (const destinationAddress of [address, null]) {
    openPacketChannel(networkName, destinationAddress).onmessage = ({ data }: MessageEvent<Packet>) =>
      host.receive(data);
  }
  return host;
}

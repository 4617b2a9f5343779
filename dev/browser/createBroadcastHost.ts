import { NetworkHost } from '../fakes/network/NetworkHost';
import type { Packet } from '../fakes/network/Packet';
import type { DeviceOptions } from './deviceOptions';

/** Creates a host whose packets reach the other frames and tabs of this origin. */
export function createBroadcastHost({ deviceNumber, networkName }: DeviceOptions): NetworkHost {
  const channelName = `${networkName}/packets`;
  // A BroadcastChannel does not receive its own messages, and a host must receive its own mDNS announcements.
  const outgoingChannel = new BroadcastChannel(channelName);
  const host = new NetworkHost(`192.168.1.${10 + deviceNumber}`, (packet) =>
    outgoingChannel.postMessage(packet),
  );
  new BroadcastChannel(channelName).onmessage = ({ data }: MessageEvent<Packet>) => host.receive(data);
  return host;
}

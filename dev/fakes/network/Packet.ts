import type { ResolvedService } from '../../../src/core/platform/Discovery';

export type TcpSegment =
  | { type: 'connect'; port: number }
  | { type: 'accept' }
  | { type: 'data'; bytes: Uint8Array }
  | { type: 'close' };

export interface TcpPacket {
  protocol: 'tcp';
  sourceAddress: string;
  destinationAddress: string;
  sourceSocketId: string;
  destinationSocketId: string;
  segment: TcpSegment;
}

export type MulticastMessage =
  | { type: 'query' }
  | { type: 'announcement'; service: ResolvedService }
  | { type: 'goodbye'; instanceName: string };

export interface MulticastPacket {
  protocol: 'multicast';
  sourceAddress: string;
  /** Set on the response to a query. Null addresses the whole subnet. */
  destinationAddress: string | null;
  message: MulticastMessage;
}

export type Packet = TcpPacket | MulticastPacket;

export function createReply(packet: TcpPacket, segment: TcpSegment): TcpPacket {
  return {
    protocol: 'tcp',
    sourceAddress: packet.destinationAddress,
    destinationAddress: packet.sourceAddress,
    sourceSocketId: packet.destinationSocketId,
    destinationSocketId: packet.sourceSocketId,
    segment,
  };
}

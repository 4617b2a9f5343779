import type { MediaKind } from '../../../src/core/platform/WebRtc';

interface MediaSection {
  kind: MediaKind;
  direction: string;
}

export interface FakeSession {
  connectionId: number;
  sections: MediaSection[];
}

export function canSend(direction: string): boolean {
  return direction === 'sendrecv' || direction === 'sendonly';
}

function canReceive(direction: string): boolean {
  return direction === 'sendrecv' || direction === 'recvonly';
}

/** Returns the part of `localDirection` that `remoteDirection` allows. */
export function intersectDirections(localDirection: string, remoteDirection: string): string {
  const isSending = canSend(localDirection) && canReceive(remoteDirection);
  const isReceiving = canReceive(localDirection) && canSend(remoteDirection);
  if (isSending) return isReceiving ? 'sendrecv' : 'sendonly';
  return isReceiving ? 'recvonly' : 'inactive';
}

export function formatSdp({ connectionId, sections }: FakeSession): string {
  const mediaLines = sections.flatMap(({ kind, direction }, index) => [
    `m=${kind} 9 UDP/TLS/RTP/SAVPF 96`,
    `a=mid:${index}`,
    `a=${direction}`,
  ]);
  return ['v=0', `o=- ${connectionId} 2 IN IP4 127.0.0.1`, 's=-', 't=0 0', ...mediaLines, ''].join('\r\n');
}

export function parseSdp(sdp: string): FakeSession {
  const [header = '', ...mediaBlocks] = sdp.split(/^m=/m);
  const connectionId = /^o=- (\d+) /m.exec(header)?.[1];
  if (connectionId === undefined) throw new Error('sdp has no origin line');
  const sections = mediaBlocks.map((block): MediaSection => ({
    kind: block.startsWith('audio') ? 'audio' : 'video',
    direction: /^a=(sendrecv|sendonly|recvonly)/m.exec(block)?.[1] ?? 'inactive',
  }));
  return { connectionId: Number(connectionId), sections };
}

export function formatCandidate(address: string): string {
  return `candidate:1467250027 1 udp 2122260223 ${address} 50000 typ host generation 0`;
}

export function getDirection(session: FakeSession | null, sectionIndex: number): string {
  return session?.sections[sectionIndex]?.direction ?? 'inactive';
}

import { RTCPeerConnection } from '@roamhq/wrtc';
import type {
  PeerConnection,
  PeerConnectionConfiguration,
  RtpTransceiver,
  StatsReport,
} from '../../../src/core/platform/WebRtc';
import { NodeRtpSender } from './NodeRtpSender';

/** A libwebrtc peer connection whose transceivers have the methods that `@roamhq/wrtc` lacks. */
export function createNodePeerConnection(configuration: PeerConnectionConfiguration): PeerConnection {
  const connection = new RTCPeerConnection(configuration);
  const wrappers = new Map<RTCRtpTransceiver, RtpTransceiver>();
  function getWrapper(transceiver: RTCRtpTransceiver): RtpTransceiver {
    const wrapper = wrappers.get(transceiver) ?? wrapTransceiver(connection, transceiver);
    wrappers.set(transceiver, wrapper);
    return wrapper;
  }
  return {
    get connectionState() {
      return connection.connectionState;
    },
    addTransceiver: (kind, init) => getWrapper(connection.addTransceiver(kind, init)),
    getTransceivers: () => connection.getTransceivers().map(getWrapper),
    createOffer: () => connection.createOffer(),
    createAnswer: () => connection.createAnswer(),
    setLocalDescription: (description) => connection.setLocalDescription(description),
    setRemoteDescription: (description) => connection.setRemoteDescription(description),
    addIceCandidate: (candidate) => connection.addIceCandidate(candidate),
    addEventListener: connection.addEventListener.bind(connection),
    close: () => connection.close(),
  };
}

function wrapTransceiver(connection: RTCPeerConnection, transceiver: RTCRtpTransceiver): RtpTransceiver {
  const { kind } = transceiver.receiver.track;
  // Only the connection implements getStats. It has one transceiver of each kind, so `kind` selects the entries.
  async function getStats(): Promise<StatsReport> {
    const entries: unknown[] = [];
    (await connection.getStats()).forEach((entry: { kind?: string }) => {
      if (entry.kind === kind) entries.push(entry);
    });
    return entries;
  }
  return {
    sender: new NodeRtpSender(transceiver.sender, getStats),
    receiver: { getStats },
    get direction() {
      return transceiver.direction;
    },
    set direction(direction: RTCRtpTransceiverDirection) {
      transceiver.direction = direction;
    },
  };
}

import { Platform } from 'react-native';
import { RTCPeerConnection } from 'react-native-webrtc';
import type {
  PeerConnection,
  PeerConnectionConfiguration,
  SessionDescription,
} from '../core/platform/WebRtc';

// The last byte of profile-level-id is ten times the level.
const H264_LEVEL_3_1_PATTERN = /(profile-level-id=[0-9a-f]{4})1f/g;
const H264_LEVEL_4_2 = '2a';

/**
 * The iOS encoder takes its H264 level from the remote description, and at level 3.1 it fails above 720p.
 * Android always offers level 3.1, whatever its decoder supports.
 */
class IosPeerConnection extends RTCPeerConnection {
  override setRemoteDescription({ type, sdp }: SessionDescription): Promise<void> {
    const raisedSdp = sdp.replace(H264_LEVEL_3_1_PATTERN, (_, profile: string) => profile + H264_LEVEL_4_2);
    return super.setRemoteDescription({ type, sdp: raisedSdp });
  }
}

export function createPeerConnection(configuration: PeerConnectionConfiguration): PeerConnection {
  return Platform.OS === 'ios' ? new IosPeerConnection(configuration) : new RTCPeerConnection(configuration);
}

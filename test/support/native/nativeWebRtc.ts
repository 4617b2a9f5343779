import { NativeModules } from 'react-native';

type SuccessCallback = (streamId: string, tracks: object[]) => void;

/** The native side of react-native-webrtc. The library's JavaScript is real. */
export const nativeWebRtc = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  requestPermission: jest.fn(() => Promise.resolve(true)),
  enumerateDevices: jest.fn((onResult: (devices: object[]) => void) => onResult([{ deviceId: '0' }])),
  getUserMedia: jest.fn((constraints: object, onSuccess: SuccessCallback) => {
    const tracks = Object.keys(constraints).map((kind) => ({ id: `${kind}-track`, kind, enabled: true }));
    onSuccess('capture-stream', tracks);
  }),
  mediaStreamCreate: jest.fn<undefined, [streamId: string]>(),
  mediaStreamAddTrack: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamRelease: jest.fn(),
  mediaStreamTrackApplyConstraints: jest.fn(() => Promise.resolve({ facingMode: 'environment' })),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamTrackSetEnabled: jest.fn(),
  mediaStreamTrackSetVideoEffects: jest.fn(),
  peerConnectionInit: jest.fn(() => true),
  peerConnectionSetRemoteDescription: jest.fn((_connectionId: number, sdpInfo: { sdp: string }) =>
    Promise.resolve({ sdpInfo, transceiversInfo: [] }),
  ),
};

NativeModules.WebRTCModule = nativeWebRtc;

// The library logs each peer connection call, and has no setting for that.
jest.spyOn(console, 'log').mockImplementation();

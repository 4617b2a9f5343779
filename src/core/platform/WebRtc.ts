// The subset of the W3C WebRTC API that react-native-webrtc implements and the core calls.

export type MediaKind = 'audio' | 'video';

export interface MediaTrack {
  readonly kind: string;
  /** A remote audio track plays on the speaker by itself while this is true. */
  enabled: boolean;
}

export interface StatsReport {
  forEach(callback: (entry: unknown) => void): void;
}

export interface RtpEncoding {
  active?: boolean;
  maxBitrate?: number | null;
  maxFramerate?: number | null;
  scaleResolutionDownBy?: number | null;
}

export interface RtpSendParameters {
  encodings: RtpEncoding[];
  degradationPreference?: string | null;
}

export interface RtpSender {
  readonly track: MediaTrack | null;
  /** On a phone this resolves even when it failed: read `track` back. */
  replaceTrack(track: MediaTrack | null): Promise<void>;
  getParameters(): RtpSendParameters;
  /** On a phone this resolves even when it was refused: read the parameters back. */
  setParameters(parameters: RtpSendParameters): Promise<void>;
  getStats(): Promise<StatsReport>;
}

export interface RtpReceiver {
  getStats(): Promise<StatsReport>;
}

export interface RtpTransceiver {
  readonly sender: RtpSender;
  readonly receiver: RtpReceiver;
  direction: string;
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface IceCandidate {
  candidate: string;
  sdpMid?: string | null;
  sdpMLineIndex?: number | null;
}

export interface IceCandidateEvent {
  readonly candidate: IceCandidate | null;
}

export interface TrackEvent {
  readonly track: MediaTrack | null;
}

export interface PeerConnection {
  readonly connectionState: string;
  addTransceiver(kind: MediaKind, init: { direction: 'recvonly' }): RtpTransceiver;
  getTransceivers(): RtpTransceiver[];
  createOffer(): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  addEventListener(type: 'icecandidate', listener: (event: IceCandidateEvent) => void): void;
  addEventListener(type: 'track', listener: (event: TrackEvent) => void): void;
  close(): void;
}

export interface PeerConnectionConfiguration {
  iceServers: [];
  bundlePolicy: 'max-bundle';
}

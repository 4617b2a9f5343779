import type { MediaTrack, RtpEncoding, RtpSender } from '../platform/WebRtc';

// react-native-webrtc resolves both calls even when they fail, so each result is read back.

const ENCODING_KEYS = ['active', 'maxBitrate', 'maxFramerate', 'scaleResolutionDownBy'] as const;

export async function setSenderTrack(sender: RtpSender, track: MediaTrack): Promise<void> {
  if (sender.track !== track) await sender.replaceTrack(track);
  if (sender.track !== track) throw new Error(`replaceTrack did not attach the ${track.kind} track`);
}

export async function setSenderEncoding(sender: RtpSender, changes: RtpEncoding): Promise<void> {
  if (hasEncoding(sender, changes)) return;
  const parameters = sender.getParameters();
  for (const encoding of parameters.encodings) Object.assign(encoding, changes);
  // By default libwebrtc shrinks the picture when a tile becomes Single View, and restores it only slowly.
  if (sender.track?.kind === 'video') parameters.degradationPreference = 'maintain-resolution';
  await sender.setParameters(parameters);
  if (!hasEncoding(sender, changes)) throw new Error(`setParameters refused ${JSON.stringify(changes)}`);
}

function hasEncoding(sender: RtpSender, expected: RtpEncoding): boolean {
  const [actual] = sender.getParameters().encodings;
  return ENCODING_KEYS.every((key) => expected[key] === undefined || expected[key] === actual?.[key]);
}

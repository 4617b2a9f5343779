import { useEffect, useState } from 'react';
import { MediaStream, MediaStreamTrack } from 'react-native-webrtc';
import type { MediaTrack } from '../core/platform/WebRtc';

/** RTCView renders only streams, so this wraps `track` in one. The track remains its owner's to release. */
export function useStreamUrl(track: MediaTrack): string | undefined {
  const [streamUrl, setStreamUrl] = useState<string>();

  useEffect(() => {
    if (!(track instanceof MediaStreamTrack)) {
      throw new TypeError(`track of kind ${track.kind} is not a react-native-webrtc MediaStreamTrack`);
    }
    const stream = new MediaStream([track]);
    setStreamUrl(stream.toURL());
    return () => stream.release(/* releaseTracks */ false);
  }, [track]);

  return streamUrl;
}

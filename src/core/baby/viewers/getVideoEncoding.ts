import type { VideoSubscription } from '../../models/videoSubscription';
import type { CaptureConstraints } from '../../platform/MediaCapture';
import type { RtpEncoding } from '../../platform/WebRtc';

const BITS_PER_PIXEL = 0.1;
const MIN_BITRATE_LIMIT_BPS = 150_000;
const MAX_BITRATE_LIMIT_BPS = 4_000_000;
const TILE_FRAME_RATE = 15;
// Some hardware encoders refuse smaller frames.
const MIN_HEIGHT = 180;

/** Returns the encoder limits for one viewer: the capture, scaled down to that viewer's `maxHeight`. */
export function getVideoEncoding({ maxHeight }: VideoSubscription, capture: CaptureConstraints): RtpEncoding {
  const scaleResolutionDownBy = Math.max(1, capture.height / Math.max(maxHeight ?? Infinity, MIN_HEIGHT));
  const maxFramerate =
    scaleResolutionDownBy > 1 ? Math.min(TILE_FRAME_RATE, capture.frameRate) : capture.frameRate;
  const pixelsPerSecond = (capture.width * capture.height * maxFramerate) / scaleResolutionDownBy ** 2;
  const bitrate = Math.round(pixelsPerSecond * BITS_PER_PIXEL);
  const maxBitrate = Math.max(MIN_BITRATE_LIMIT_BPS, Math.min(bitrate, MAX_BITRATE_LIMIT_BPS));
  return { active: true, scaleResolutionDownBy, maxFramerate, maxBitrate };
}

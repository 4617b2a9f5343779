const START_BITRATE_KBPS = 1_500;
const VIDEO_CODEC_LINE = /^a=rtpmap:(\d+) (?:H264|VP8)\/90000\r\n/gm;

/**
 * Returns `remoteSdp` with a start bitrate for the video that this device sends. libwebrtc's default of
 * 300 kbit/s suits the internet, and delays the first key frame on a local network. Congestion control still
 * lowers the rate on a weak link. libwebrtc merges all fmtp lines of a payload type.
 */
export function addStartBitrate(remoteSdp: string): string {
  return remoteSdp.replace(VIDEO_CODEC_LINE, `$&a=fmtp:$1 x-google-start-bitrate=${START_BITRATE_KBPS}\r\n`);
}

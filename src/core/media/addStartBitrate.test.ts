import { addStartBitrate } from './addStartBitrate';

test.each(['H264', 'VP8'])('adds a start bitrate to %s', (codecName) => {
  const codecLine = `a=rtpmap:96 ${codecName}/90000\r\n`;

  expect(addStartBitrate(codecLine)).toBe(`${codecLine}a=fmtp:96 x-google-start-bitrate=1500\r\n`);
});

test('leaves audio and retransmission formats unchanged', () => {
  const sdp = 'a=rtpmap:111 opus/48000/2\r\na=rtpmap:97 rtx/90000\r\na=fmtp:97 apt=96\r\n';

  expect(addStartBitrate(sdp)).toBe(sdp);
});

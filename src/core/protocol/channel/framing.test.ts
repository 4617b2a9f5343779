import { concatBytes } from '@noble/hashes/utils.js';
import { ProtocolError } from '../errors';
import { encodeFrame, FrameDecoder, MAX_FRAME_LENGTH } from './framing';

const PAYLOADS = [0, 1, 255, 256, 3].map((length) =>
  Uint8Array.from({ length }, (_, index) => index + length),
);
const STREAM = concatBytes(...PAYLOADS.map(encodeFrame));

function decodeChunks(chunks: Uint8Array[]) {
  const decoder = new FrameDecoder();
  const payloads = [];
  for (const chunk of chunks) {
    decoder.appendBytes(chunk);
    let payload;
    while ((payload = decoder.readFrame(MAX_FRAME_LENGTH))) payloads.push(payload);
  }
  return payloads;
}

test('prefixes a payload with its big-endian 16-bit length', () => {
  expect(encodeFrame(new Uint8Array(258).fill(9)).subarray(0, 3)).toEqual(Uint8Array.of(1, 2, 9));
});

test('decodes the same frames when the stream is split at any byte', () => {
  for (let offset = 0; offset <= STREAM.length; offset += 1) {
    const payloads = decodeChunks([STREAM.subarray(0, offset), STREAM.subarray(offset)]);
    expect(payloads.map(String)).toEqual(PAYLOADS.map(String));
  }
});

test('decodes the same frames when bytes arrive one at a time', () => {
  expect(decodeChunks([...STREAM].map((byte) => Uint8Array.of(byte)))).toEqual(PAYLOADS);
});

test('decodes a frame of the greatest length', () => {
  expect(decodeChunks([encodeFrame(new Uint8Array(65_535))])[0]).toHaveLength(65_535);
});

test('refuses to encode a payload whose length exceeds 16 bits', () => {
  expect(() => encodeFrame(new Uint8Array(65_536))).toThrow(RangeError);
});

test('refuses an oversized frame from its header alone', () => {
  const decoder = new FrameDecoder();
  decoder.appendBytes(Uint8Array.of(4, 1));

  expect(() => decoder.readFrame(1_024)).toThrow(ProtocolError);
});

import { getVideoEncoding } from './getVideoEncoding';

const CAPTURE = { deviceId: 'main', width: 1280, height: 720, frameRate: 24 };

test.each([
  { maxHeight: null, expected: { scaleResolutionDownBy: 1, maxFramerate: 24, maxBitrate: 2_211_840 } },
  { maxHeight: 1080, expected: { scaleResolutionDownBy: 1, maxFramerate: 24, maxBitrate: 2_211_840 } },
  { maxHeight: 360, expected: { scaleResolutionDownBy: 2, maxFramerate: 15, maxBitrate: 345_600 } },
  { maxHeight: 1, expected: { scaleResolutionDownBy: 4, maxFramerate: 15, maxBitrate: 150_000 } },
])('limits a 720p capture for maxHeight $maxHeight', ({ maxHeight, expected }) => {
  expect(getVideoEncoding({ enabled: true, maxHeight }, CAPTURE)).toMatchObject(expected);
});

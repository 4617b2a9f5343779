import type { Locator } from '@playwright/test';
import { PNG } from 'pngjs';

// Pixels are RGBA bytes.
const BYTES_PER_PIXEL = 4;
const MIN_GREEN_MARGIN = 12;
/** Exceeds what compression does to a still picture. */
const MIN_CHANNEL_DIFFERENCE = 48;

/** Returns the size of the frame that `video` shows, and its pixels scaled to 160 × 90. */
export async function readFrame(video: Locator) {
  const { pngBase64, ...size } = await video.evaluate((element: HTMLVideoElement) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 160, height: 90 });
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('no 2D context exists');
    context.drawImage(element, 0, 0, canvas.width, canvas.height);
    const pngBase64 = canvas.toDataURL().replace('data:image/png;base64,', '');
    return { width: element.videoWidth, height: element.videoHeight, pngBase64 };
  });
  return { ...size, pixels: PNG.sync.read(Buffer.from(pngBase64, 'base64')).data };
}

export async function readScreenPixels(element: Locator) {
  return PNG.sync.read(await element.screenshot()).data;
}

export function getGreenPixelRatio(pixels: Buffer) {
  return getPixelRatio(
    pixels,
    (offset) => pixels.readUInt8(offset + 1) > pixels.readUInt8(offset) + MIN_GREEN_MARGIN,
  );
}

export function getChangedPixelRatio(first: Buffer, second: Buffer) {
  return getPixelRatio(
    first,
    (offset) => Math.abs(first.readUInt8(offset) - second.readUInt8(offset)) > MIN_CHANNEL_DIFFERENCE,
  );
}

function getPixelRatio(pixels: Buffer, isMatch: (byteOffset: number) => boolean) {
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL)
    if (isMatch(offset)) matchCount += 1;
  return matchCount / (pixels.length / BYTES_PER_PIXEL);
}

import type { Locator } from '@playwright/test';
import { PNG } from 'pngjs';

// Pixels are RGBA bytes.
const BYTES_PER_PIXEL = 4;
const MIN_GREEN_MARGIN = 12;
/** Exceeds what compression does to a still picture. */
const MIN_CHANGE = 48;

/** Returns the size of the frame that `video` shows, and its pixels scaled to 320 × 180. */
export async function readFrame(video: Locator) {
  const { pixels, ...size } = await video.evaluate((element: HTMLVideoElement) => {
    const context = new OffscreenCanvas(320, 180).getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('no 2D context exists');
    const { width, height } = context.canvas;
    context.drawImage(element, 0, 0, width, height);
    const pixels = new Uint8Array(context.getImageData(0, 0, width, height).data);
    return { width: element.videoWidth, height: element.videoHeight, pixels };
  });
  return { ...size, pixels: Buffer.from(pixels) };
}

export async function readScreenPixels(element: Locator) {
  return PNG.sync.read(await element.screenshot()).data;
}

export function getGreenShare(pixels: Buffer) {
  return getPixelShare(
    pixels,
    (offset) => pixels.readUInt8(offset + 1) > pixels.readUInt8(offset) + MIN_GREEN_MARGIN,
  );
}

export function getChangedShare(first: Buffer, second: Buffer) {
  return getPixelShare(
    first,
    (offset) => Math.abs(first.readUInt8(offset) - second.readUInt8(offset)) > MIN_CHANGE,
  );
}

function getPixelShare(pixels: Buffer, isMatch: (byteOffset: number) => boolean) {
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += BYTES_PER_PIXEL)
    if (isMatch(offset)) matchCount += 1;
  return matchCount / (pixels.length / BYTES_PER_PIXEL);
}

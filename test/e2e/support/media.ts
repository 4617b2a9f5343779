import type { Locator, Page } from '@playwright/test';

/** The share of the picture that the green sleeping bag covers at 1× without zoom. */
const GREEN_SHARE_AT_1X = 0.053;

/** Sums the counters of everything that `device` receives on its open peer connections. */
export function getReceptionStats(device: Page) {
  return device.evaluate(async () => {
    const totals = {
      audioPacketCount: 0,
      playedSampleCount: 0,
      audioEnergy: 0,
      decodedFrameCount: 0,
      byteCount: 0,
    };
    for (const connection of window.device.platform.webRtc.openConnections) {
      (await connection.getStats()).forEach((entry: RTCInboundRtpStreamStats) => {
        if (entry.type !== 'inbound-rtp') return;
        totals.byteCount += entry.bytesReceived ?? 0;
        totals.decodedFrameCount += entry.framesDecoded ?? 0;
        if (entry.kind !== 'audio') return;
        totals.audioPacketCount += entry.packetsReceived ?? 0;
        totals.playedSampleCount += entry.jitterBufferEmittedCount ?? 0;
        totals.audioEnergy += entry.totalAudioEnergy ?? 0;
      });
    }
    return totals;
  });
}

/**
 * Measures the frame that a video element shows.
 * `magnification` is the lens factor times the zoom, and is valid from 0.5 to 2.5.
 */
export async function readPicture(video: Locator) {
  const { greenShare, ...picture } = await video.evaluate((element: HTMLVideoElement) => {
    const context = new OffscreenCanvas(320, 180).getContext('2d', { willReadFrequently: true });
    if (!context) throw new Error('no 2D context exists');
    const { width, height } = context.canvas;
    context.drawImage(element, 0, 0, width, height);
    const { data } = context.getImageData(0, 0, width, height);
    let greenPixelCount = 0;
    let checksum = 0;
    for (let offset = 0; offset < data.length; offset += 4) {
      const [red = 0, green = 0] = data.subarray(offset, offset + 2);
      if (green > red + 12) greenPixelCount += 1;
      checksum = (checksum * 31 + green) % 2 ** 32;
    }
    const greenShare = greenPixelCount / (width * height);
    return { width: element.videoWidth, height: element.videoHeight, checksum, greenShare };
  });
  return { ...picture, magnification: Math.sqrt(greenShare / GREEN_SHARE_AT_1X) };
}

/** Resolves when `video` presents its next frame. */
export async function waitForNewFrame(video: Locator) {
  await video.evaluate(
    (element: HTMLVideoElement) => new Promise((resolve) => element.requestVideoFrameCallback(resolve)),
  );
}

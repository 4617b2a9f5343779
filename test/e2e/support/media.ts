import { expect, type Locator, type Page } from '@playwright/test';
import { getChangedPixelRatio, getGreenPixelRatio, readFrame, readScreenPixels } from './pixels';

/** The fraction of the picture that the green sleeping bag covers at 1× without zoom. */
const GREEN_PIXEL_RATIO_AT_1X = 0.053;
const MIN_CHANGED_PIXEL_RATIO = 0.001;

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
  const { pixels, ...size } = await readFrame(video);
  return { ...size, magnification: Math.sqrt(getGreenPixelRatio(pixels) / GREEN_PIXEL_RATIO_AT_1X) };
}

/** Resolves when `video` presents its next frame. */
export async function waitForNewFrame(video: Locator) {
  // Each attempt times out, because a reconnect replaces the element.
  const presentsFrame = () =>
    video.evaluate(
      (element: HTMLVideoElement) =>
        new Promise((resolve) => {
          element.requestVideoFrameCallback(() => resolve(true));
          setTimeout(() => resolve(false), 2_000);
        }),
    );
  await expect.poll(presentsFrame).toBe(true);
}

export async function expectMagnification(video: Locator, expected: number) {
  await expect(async () => {
    const { magnification } = await readPicture(video);
    expect(magnification).toBeGreaterThan(expected * 0.9);
    expect(magnification).toBeLessThan(expected * 1.1);
  }).toPass();
}

/** Waits until the scene's stars have moved by more than compression could explain. */
export async function expectMotion(video: Locator) {
  const firstFrame = await readFrame(video);
  await expect
    .poll(async () => getChangedPixelRatio(firstFrame.pixels, (await readFrame(video)).pixels))
    .toBeGreaterThan(MIN_CHANGED_PIXEL_RATIO);
}

/** Looks for the scene in a screenshot of `element`, which includes whatever covers the video. */
export async function isSceneOnScreen(element: Locator) {
  return getGreenPixelRatio(await readScreenPixels(element)) > GREEN_PIXEL_RATIO_AT_1X / 10;
}

import { createCanvasContext } from '../createCanvasContext';

// The timestamp is a row of black and white squares along the top edge, least significant bit first.
const BIT_COUNT = 24;
const TIMESTAMP_PERIOD_MS = 2 ** BIT_COUNT;

export function drawCaptureTimestamp(context: CanvasRenderingContext2D): void {
  const timestampMs = Date.now() % TIMESTAMP_PERIOD_MS;
  const cellSize = context.canvas.width / BIT_COUNT;
  for (let bitIndex = 0; bitIndex < BIT_COUNT; bitIndex++) {
    context.fillStyle = (timestampMs >> bitIndex) & 1 ? 'white' : 'black';
    context.fillRect(bitIndex * cellSize, 0, cellSize, cellSize);
  }
}

/** Returns the time since the frame that `video` shows was captured. */
export function getFrameAgeMs(video: HTMLVideoElement): number {
  const nowMs = Date.now();
  const context = createCanvasContext(BIT_COUNT, 1, { willReadFrequently: true });
  context.imageSmoothingEnabled = false;
  context.drawImage(video, 0, 0, video.videoWidth, video.videoWidth / BIT_COUNT, 0, 0, BIT_COUNT, 1);
  const redValues = context.getImageData(0, 0, BIT_COUNT, 1).data.filter((_, index) => index % 4 === 0);
  const timestampMs = redValues.reduce((sum, red, bitIndex) => (red > 127 ? sum + 2 ** bitIndex : sum), 0);
  return (nowMs - timestampMs) % TIMESTAMP_PERIOD_MS;
}

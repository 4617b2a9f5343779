import { nonstandard } from '@roamhq/wrtc';
import type {
  CameraDescriptor,
  CameraSource,
  CaptureConstraints,
} from '../../../src/core/platform/MediaCapture';

const DEGREES_PER_SQUARE = 6;
/** The time in which the pattern moves by the width of one square. */
const SCROLL_DURATION_MS = 1_000;
const DARK_LUMA = 50;
const LIGHT_LUMA = 150;
const NEUTRAL_CHROMA = 128;
const I420_BYTES_PER_PIXEL = 1.5;

/** A scrolling checkerboard whose squares grow with the lens and the zoom. */
export class CheckerboardCamera implements CameraSource {
  private readonly source = new nonstandard.RTCVideoSource();
  readonly track = this.source.createTrack();
  private interval: NodeJS.Timeout | undefined;
  private zoom = 1;

  constructor(private readonly cameras: CameraDescriptor[]) {}

  applyConstraints({ deviceId, width, height, frameRate }: CaptureConstraints): Promise<void> {
    const fieldOfViewDegrees = this.cameras.find(
      (camera) => camera.deviceId === deviceId,
    )?.fieldOfViewDegrees;
    if (!fieldOfViewDegrees) return Promise.reject(new Error(`deviceId ${deviceId} has no field of view`));
    clearInterval(this.interval);
    this.interval = setInterval(() => {
      const squareSize = (width * this.zoom * DEGREES_PER_SQUARE) / fieldOfViewDegrees;
      this.source.onFrame({ width, height, data: drawFrame(width, height, squareSize) });
    }, 1_000 / frameRate);
    return Promise.resolve();
  }

  setZoom(zoom: number): Promise<void> {
    this.zoom = zoom;
    return Promise.resolve();
  }

  release(): void {
    clearInterval(this.interval);
    this.track.stop();
  }
}

function drawFrame(width: number, height: number, squareSize: number): Uint8Array {
  const columnOffset = performance.now() / SCROLL_DURATION_MS;
  const evenRow = drawRow(width, squareSize, columnOffset);
  const oddRow = drawRow(width, squareSize, columnOffset + 1);
  const frame = new Uint8Array(width * height * I420_BYTES_PER_PIXEL).fill(NEUTRAL_CHROMA);
  for (let y = 0; y < height; y += 1) frame.set(Math.floor(y / squareSize) % 2 ? oddRow : evenRow, y * width);
  return frame;
}

function drawRow(width: number, squareSize: number, columnOffset: number): Uint8Array {
  return new Uint8Array(width).map((_, x) =>
    Math.floor(x / squareSize + columnOffset) % 2 ? LIGHT_LUMA : DARK_LUMA,
  );
}

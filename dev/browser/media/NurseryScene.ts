import { createCanvasContext } from '../createCanvasContext';
import type { DeviceOptions } from '../deviceOptions';
import { loadImage } from '../loadImage';
import { drawCaptureTimestamp } from './captureTimestamp';
import { drawProjectedStars } from './drawProjectedStars';
import nurseryAsset from './nursery.svg';
import { SensorNoise } from './SensorNoise';

/** A lens with this field of view sees `REFERENCE_WIDTH` units at the center of nursery.svg. */
const REFERENCE_FIELD_OF_VIEW_DEGREES = 69;
const REFERENCE_WIDTH = 1_280;

export interface SceneView {
  /** The longer side. */
  width: number;
  height: number;
  frameRate: number;
  fieldOfViewDegrees: number;
  zoom: number;
  isPortrait: boolean;
}

export function loadSceneImage(): Promise<HTMLImageElement> {
  return loadImage(nurseryAsset.uri);
}

function getHalfAngleTangent(degrees: number): number {
  return Math.tan((degrees * Math.PI) / 360);
}

/** Maps scene units, with the origin at the center, to pixels. */
function applySceneTransform(context: CanvasRenderingContext2D, view: SceneView): void {
  const lensFactor =
    getHalfAngleTangent(REFERENCE_FIELD_OF_VIEW_DEGREES) / getHalfAngleTangent(view.fieldOfViewDegrees);
  const scale = (lensFactor * view.zoom * view.width) / REFERENCE_WIDTH;
  context.setTransform(scale, 0, 0, scale, context.canvas.width / 2, context.canvas.height / 2);
  if (view.isPortrait) context.rotate(Math.PI / 2);
}

/** A video track of a drawn nursery. The SVG is rasterized once for each view, not for each frame. */
export class NurseryScene {
  readonly track: MediaStreamTrack;
  private readonly frame = createCanvasContext(1, 1, { alpha: false });
  private readonly backdrop = createCanvasContext(1, 1, { alpha: false });
  private readonly noise: SensorNoise | null;
  private view: SceneView | null = null;
  private frameTimer?: ReturnType<typeof setInterval>;

  constructor(
    private readonly image: HTMLImageElement,
    private readonly options: Pick<DeviceOptions, 'hasSensorNoise' | 'hasCaptureTimestamp'>,
  ) {
    this.noise = options.hasSensorNoise ? new SensorNoise() : null;
    const [track] = this.frame.canvas.captureStream().getVideoTracks();
    if (!track) throw new Error('the canvas stream has no track');
    this.track = track;
    // Without the hint, WebRTC encodes a canvas as a screen share.
    track.contentHint = 'motion';
  }

  /** With null, the track delivers no frames. */
  setView(view: SceneView | null): void {
    if (JSON.stringify(view) === JSON.stringify(this.view)) return;
    this.view = view;
    clearInterval(this.frameTimer);
    if (!view) return;
    const [width, height] = view.isPortrait ? [view.height, view.width] : [view.width, view.height];
    for (const { canvas } of [this.frame, this.backdrop]) Object.assign(canvas, { width, height });
    applySceneTransform(this.backdrop, view);
    this.backdrop.drawImage(this.image, -this.image.width / 2, -this.image.height / 2);
    this.drawFrame(view);
    this.frameTimer = setInterval(() => this.drawFrame(view), 1_000 / view.frameRate);
  }

  stop(): void {
    this.setView(null);
    this.track.stop();
  }

  private drawFrame(view: SceneView): void {
    this.frame.drawImage(this.backdrop.canvas, 0, 0);
    applySceneTransform(this.frame, view);
    drawProjectedStars(this.frame, performance.now() / 1_000);
    this.frame.resetTransform();
    this.noise?.draw(this.frame);
    if (this.options.hasCaptureTimestamp) drawCaptureTimestamp(this.frame);
  }
}

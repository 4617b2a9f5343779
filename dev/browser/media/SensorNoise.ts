import { createCanvasContext } from '../createCanvasContext';

const TILE_SIZE_PX = 256;
/** Out of 255. It gives the luminance a standard deviation of about 4 levels. */
const NOISE_ALPHA = 14;

/** Grain that differs in every frame, like a camera's in dim light. */
export class SensorNoise {
  private readonly tile = createCanvasContext(TILE_SIZE_PX, TILE_SIZE_PX);

  constructor() {
    const pixels = new ImageData(TILE_SIZE_PX, TILE_SIZE_PX);
    for (let offset = 0; offset < pixels.data.length; offset += 4) {
      const luminance = Math.random() * 255;
      pixels.data.set([luminance, luminance, luminance, NOISE_ALPHA], offset);
    }
    this.tile.putImageData(pixels, 0, 0);
  }

  draw(context: CanvasRenderingContext2D): void {
    const firstX = -Math.floor(Math.random() * TILE_SIZE_PX);
    for (let x = firstX; x < context.canvas.width; x += TILE_SIZE_PX) {
      const firstY = -Math.floor(Math.random() * TILE_SIZE_PX);
      for (let y = firstY; y < context.canvas.height; y += TILE_SIZE_PX)
        context.drawImage(this.tile.canvas, x, y);
    }
  }
}

import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';

/** A square SVG in assets/artwork. At `scale` 1 it fills the image. */
interface Layer {
  name: 'sky' | 'moon' | 'silhouette';
  scale: number;
}

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const ICON_SIZE_PX = 1_024;
const NOTIFICATION_ICON_SIZES_PX = { mdpi: 24, hdpi: 36, xhdpi: 48, xxhdpi: 72, xxxhdpi: 96 };

// Keeps the moon inside the safe zone of an Android adaptive icon, the central 66 of 108 dp.
const MOON_SCALE = 0.8;
// An Android launcher shows the central 72 of 108 dp. The iOS icon is cropped to match.
const CROP_SCALE = 108 / 72;
// Leaves 1 dp of padding in the 24 dp notification icon.
const NOTIFICATION_SCALE = 1.77;

function createLayerMarkup({ name, scale }: Layer, sizePx: number): string {
  const svg = readFileSync(path.join(ASSETS_DIRECTORY, 'artwork', `${name}.svg`), 'utf8');
  const offsetPx = (sizePx * (1 - scale)) / 2;
  return `<g transform="translate(${offsetPx} ${offsetPx}) scale(${scale})">${svg}</g>`;
}

function writeImage(relativePath: string, layers: Layer[], sizePx = ICON_SIZE_PX): void {
  const markup = layers.map((layer) => createLayerMarkup(layer, sizePx)).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${sizePx} ${sizePx}">${markup}</svg>`;
  const outputPath = path.join(ASSETS_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng());
}

writeImage('icons/icon.png', [
  { name: 'sky', scale: CROP_SCALE },
  { name: 'moon', scale: CROP_SCALE * MOON_SCALE },
]);
writeImage('icons/adaptive-background.png', [{ name: 'sky', scale: 1 }]);
writeImage('icons/adaptive-foreground.png', [{ name: 'moon', scale: MOON_SCALE }]);
writeImage('icons/adaptive-monochrome.png', [{ name: 'silhouette', scale: MOON_SCALE }]);
writeImage('icons/splash.png', [{ name: 'moon', scale: 1 }]);

for (const [density, sizePx] of Object.entries(NOTIFICATION_ICON_SIZES_PX)) {
  const relativePath = `android/drawable-${density}/notification_icon.png`;
  writeImage(relativePath, [{ name: 'silhouette', scale: NOTIFICATION_SCALE }], sizePx);
}

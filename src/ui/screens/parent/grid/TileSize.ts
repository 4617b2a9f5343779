const MIN_MEDIUM_WIDTH = 170;
const MIN_LARGE_WIDTH = 300;

export type TileSize = 'small' | 'medium' | 'large';

export function getTileSize(tileWidth: number): TileSize {
  if (tileWidth >= MIN_LARGE_WIDTH) return 'large';
  return tileWidth >= MIN_MEDIUM_WIDTH ? 'medium' : 'small';
}

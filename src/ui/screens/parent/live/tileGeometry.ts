import type { ViewStyle } from 'react-native';

/** Half of the gap between two tiles. */
const TILE_PADDING = 1;

interface GridShape {
  columnCount: number;
  rowCount: number;
}

/** Returns the squarest grid for `tileCount` tiles, with its longer side along that of the window. */
export function getGridShape(tileCount: number, { isLandscape }: { isLandscape: boolean }): GridShape {
  const longerCount = Math.ceil(Math.sqrt(tileCount));
  const shorterCount = Math.ceil(tileCount / longerCount);
  return isLandscape
    ? { columnCount: longerCount, rowCount: shorterCount }
    : { columnCount: shorterCount, rowCount: longerCount };
}

/** Tiles are positioned siblings, not children of rows, so that a new layout remounts no video. */
export function getTileStyle(tileIndex: number, { columnCount, rowCount }: GridShape): ViewStyle {
  return {
    position: 'absolute',
    left: `${(100 * (tileIndex % columnCount)) / columnCount}%`,
    top: `${(100 * Math.floor(tileIndex / columnCount)) / rowCount}%`,
    width: `${100 / columnCount}%`,
    height: `${100 / rowCount}%`,
    padding: TILE_PADDING,
  };
}

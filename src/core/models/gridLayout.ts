export const GRID_SIZES = [1, 2, 4, 9] as const;
export type GridSize = (typeof GRID_SIZES)[number];

export interface GridLayout {
  size: GridSize;
  /** One PairedCamera id or null for each of the `size` tiles. */
  slots: (string | null)[];
}

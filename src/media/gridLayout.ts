export const GRID_GAP = 3;
export const MAX_TILE_COUNT = 6;

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

/** The number of tiles in each row, indexed by the total number of tiles. */
const ROW_LENGTHS = [[], [1], [2], [1, 2], [2, 2], [2, 3], [3, 3]];

export interface Size {
  width: number;
  height: number;
}

export function getAspectRatio({ width, height }: Partial<Size>): number {
  return width && height ? width / height : DEFAULT_ASPECT_RATIO;
}

/**
 * Returns the size of each tile, for at most MAX_TILE_COUNT of `items`. Every row fills `gridWidth`.
 * The result depends only on metadata, so the grid keeps its size when the images load.
 */
export function computeTileSizes(items: Partial<Size>[], gridWidth: number): Size[] {
  const [firstItem] = items;
  if (firstItem && items.length === 1) {
    const ratio = Math.min(Math.max(getAspectRatio(firstItem), MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
    return [{ width: gridWidth, height: Math.round(gridWidth / ratio) }];
  }
  const rowLengths = ROW_LENGTHS[Math.min(items.length, MAX_TILE_COUNT)] ?? [];
  return rowLengths.flatMap(rowLength => {
    const width = Math.floor((gridWidth - GRID_GAP * (rowLength - 1)) / rowLength);
    const rowAspectRatio = rowLength === 1 ? MAX_ASPECT_RATIO : 1;
    const height = Math.round(width / rowAspectRatio);
    return Array.from({ length: rowLength }, () => ({ width, height }));
  });
}

// Board coordinates are in cells: a piece is a little less than 1 unit wide.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface BoardLayout extends Size {
  getCenter: (index: number) => Point;
  /** Returns a column letter and a row number, which are the same for both players. */
  getCellName: (index: number) => string;
}

export const CELL_SIZE: Size = { width: 1, height: 1 };

export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function getColumnLetter(column: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + column);
}

export function createGridLayout(columnCount: number, rowCount: number, margin = 0): BoardLayout {
  const getColumn = (index: number) => index % columnCount;
  const getRow = (index: number) => Math.floor(index / columnCount);
  return {
    width: columnCount + 2 * margin,
    height: rowCount + 2 * margin,
    getCenter: index => ({ x: margin + getColumn(index) + 0.5, y: margin + getRow(index) + 0.5 }),
    getCellName: index => `${getColumnLetter(getColumn(index))}${getRow(index) + 1}`,
  };
}

/** Returns the player whose side is at the bottom. A spectator sees player 0 there. */
export function getBottomPlayer(player: number): number {
  return player === 1 ? 1 : 0;
}

/** Rotates `layout` by 180° for player 1. */
export function orientLayout(layout: BoardLayout, player: number): BoardLayout {
  if (getBottomPlayer(player) === 0) return layout;
  return {
    ...layout,
    getCenter: index => {
      const { x, y } = layout.getCenter(index);
      return { x: layout.width - x, y: layout.height - y };
    },
  };
}

/** Returns the style that centres a box on a point of the board, at any board width. */
export function getBoxStyle(board: Size, center: Point, size: Size) {
  return {
    position: 'absolute',
    left: `${(100 * (center.x - size.width / 2)) / board.width}%`,
    top: `${(100 * (center.y - size.height / 2)) / board.height}%`,
    width: `${(100 * size.width) / board.width}%`,
    height: `${(100 * size.height) / board.height}%`,
  } as const;
}

/** Returns the nearest of `candidates` that lies exactly in `direction` from the cell `origin`. */
export function findCellInDirection(
  layout: BoardLayout,
  candidates: number[],
  origin: number,
  direction: Point
): number | undefined {
  const start = layout.getCenter(origin);
  return candidates
    .map(index => {
      const { x, y } = layout.getCenter(index);
      return { index, x: x - start.x, y: y - start.y };
    })
    .filter(({ x, y }) => Math.sign(x) === direction.x && Math.sign(y) === direction.y)
    .sort((first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y))[0]
    ?.index;
}

/** Returns the SVG path of a grid of unit squares whose top left corner is (offset, offset). */
export function createGridPath(columnCount: number, rowCount: number, offset = 0): string {
  return [
    ...listIndexes(rowCount + 1).map(row => `M${offset} ${offset + row}h${columnCount}`),
    ...listIndexes(columnCount + 1).map(column => `M${offset + column} ${offset}v${rowCount}`),
  ].join('');
}

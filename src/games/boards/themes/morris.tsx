import { Circle, Path, Rect } from 'react-native-svg';

import { markColors } from '../../../theme/boardColors';
import { Disc } from '../Disc';
import { createGridLayout, type BoardLayout } from '../layout';
import type { PieceTheme } from '../pieceTheme';

const grid = createGridLayout(7, 7, 0.2);

/** The cell of a 7×7 grid on which each of the 24 points lies. */
const GRID_CELLS = [
  0, 3, 6, 8, 10, 12, 16, 17, 18, 21, 22, 23, 25, 26, 27, 30, 31, 32, 36, 38, 40, 42, 45, 48,
];

const layout: BoardLayout = {
  ...grid,
  getCenter: index => grid.getCenter(GRID_CELLS[index] ?? 0),
  getCellName: index => grid.getCellName(GRID_CELLS[index] ?? 0),
};

const SQUARES_PATH = 'M0.7 0.7h6v6h-6zM1.7 1.7h4v4h-4zM2.7 2.7h2v2h-2z';
const SPOKES_PATH = 'M3.7 0.7v2M3.7 4.7v2M0.7 3.7h2M4.7 3.7h2';

export const morrisTheme: PieceTheme = {
  layout,
  lastMoveColor: markColors.lastMoveOnWood,
  getMarkColor: () => markColors.onPale,
  renderSurface: colors => (
    <>
      <Rect width={layout.width} height={layout.height} fill={colors.wood} />
      <Path
        d={SQUARES_PATH + SPOKES_PATH}
        fill="none"
        stroke={colors.woodLine}
        strokeWidth={0.07}
      />
      {GRID_CELLS.map(grid.getCenter).map(({ x, y }) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={0.09} fill={colors.woodLine} />
      ))}
    </>
  ),
  renderPiece: ({ colorName }) => <Disc colorName={colorName} radius={0.36} finish="grooved" />,
};

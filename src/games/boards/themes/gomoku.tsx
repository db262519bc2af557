import { Circle, Path, Rect } from 'react-native-svg';

import { markColors } from '../../../theme/boardColors';
import { Disc } from '../Disc';
import { createGridLayout, createGridPath } from '../layout';
import type { PieceTheme } from '../pieceTheme';

const MARGIN = 0.25;
const STAR_CELLS = [48, 56, 112, 168, 176];
const layout = createGridLayout(15, 15, MARGIN);

export const gomokuTheme: PieceTheme = {
  layout,
  confirmAction: 'place',
  hidesLegalMoves: true,
  getMarkColor: () => markColors.onPale,
  renderSurface: colors => (
    <>
      <Rect width={layout.width} height={layout.height} fill={colors.wood} />
      <Path
        d={createGridPath(14, 14, MARGIN + 0.5)}
        stroke={colors.woodLine}
        strokeWidth={0.04}
        strokeLinecap="square"
      />
      {STAR_CELLS.map(layout.getCenter).map(({ x, y }) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={0.13} fill={colors.woodLine} />
      ))}
    </>
  ),
  renderPiece: ({ colorName }) => <Disc colorName={colorName} radius={0.45} finish="glossy" />,
};

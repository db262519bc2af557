import { Circle, G, Path, Rect } from 'react-native-svg';

import { markColors, pieceColors } from '../../../theme/boardColors';
import { createGridLayout } from '../layout';
import type { PieceTheme } from '../pieceTheme';
import { getSideColorName } from '../sides';

const layout = createGridLayout(3, 3, 0.1);

export const ticTacToeTheme: PieceTheme = {
  layout,
  hidesLegalMoves: true,
  markCornerRadius: 0.1,
  lastMoveColor: markColors.lastMove,
  getMarkColor: colors => colors.paperMark,
  renderSurface: colors => (
    <>
      <Rect width={layout.width} height={layout.height} fill={colors.paper} />
      <Path
        d="M1.1 0.2V3M2.1 0.2V3M0.2 1.1H3M0.2 2.1H3"
        stroke={colors.paperLine}
        strokeWidth={0.035}
        strokeLinecap="round"
      />
    </>
  ),
  renderPiece: ({ colorName }) => (
    <G fill="none" stroke={pieceColors[colorName].fill} strokeWidth={0.12} strokeLinecap="round">
      {colorName === getSideColorName('tic_tac_toe', 0) ? (
        <Path d="M-0.23 -0.23L0.23 0.23M0.23 -0.23L-0.23 0.23" />
      ) : (
        <Circle r={0.25} />
      )}
    </G>
  ),
};

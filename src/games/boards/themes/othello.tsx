import { Circle, Path, Rect } from 'react-native-svg';

import { markColors } from '../../../theme/boardColors';
import { Disc } from '../Disc';
import { createGridLayout, createGridPath } from '../layout';
import type { PieceTheme } from '../pieceTheme';

const STAR_COORDINATES = [2, 6];

export const othelloTheme: PieceTheme = {
  layout: createGridLayout(8, 8),
  effect: 'flip',
  getMarkColor: () => markColors.onDeep,
  renderSurface: colors => (
    <>
      <Rect width={8} height={8} fill={colors.felt} />
      <Path d={createGridPath(8, 8)} stroke={colors.feltLine} strokeWidth={0.035} />
      {STAR_COORDINATES.flatMap(x =>
        STAR_COORDINATES.map(y => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={0.07} fill={colors.feltLine} />
        ))
      )}
    </>
  ),
  renderPiece: ({ colorName }) => <Disc colorName={colorName} finish="glossy" />,
};

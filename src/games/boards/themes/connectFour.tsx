import { Path, Rect } from 'react-native-svg';

import { Disc } from '../Disc';
import { createGridLayout, listIndexes } from '../layout';
import type { PieceTheme } from '../pieceTheme';

const HOLE_RADIUS = 0.4;
const layout = createGridLayout(7, 6, 0.16);

const holeArc = `a${HOLE_RADIUS} ${HOLE_RADIUS} 0 1 0`;
const holesPath = listIndexes(42)
  .map(layout.getCenter)
  .map(
    ({ x, y }) =>
      `M${x - HOLE_RADIUS} ${y}${holeArc} ${2 * HOLE_RADIUS} 0${holeArc} ${-2 * HOLE_RADIUS} 0z`
  )
  .join('');

export const connectFourTheme: PieceTheme = {
  layout,
  effect: 'drop',
  getMarkColor: colors => colors.paperMark,
  renderSurface: colors => (
    <Rect width={layout.width} height={layout.height} fill={colors.rackHole} />
  ),
  renderCover: colors => (
    <>
      <Path
        d={`M0 0H${layout.width}V${layout.height}H0z${holesPath}`}
        fill={colors.rack}
        fillRule="evenodd"
      />
      <Path d={holesPath} fill="none" stroke={colors.rackRim} strokeWidth={0.05} />
    </>
  ),
  renderPiece: ({ colorName }) => <Disc colorName={colorName} radius={0.42} finish="grooved" />,
};

import { Circle, Path, Polygon, Rect } from 'react-native-svg';

import { markColors, pieceColors, type PieceColorName } from '../../../theme/boardColors';
import { Disc } from '../Disc';
import { createGridLayout, listIndexes } from '../layout';
import type { PieceTheme } from '../pieceTheme';

const KING_KIND = 1;
const MARGIN = 0.14;
const layout = createGridLayout(8, 8, MARGIN);

const darkSquaresPath = listIndexes(64)
  .filter(index => (index + Math.floor(index / 8)) % 2 === 1)
  .map(layout.getCenter)
  .map(({ x, y }) => `M${x - 0.5} ${y - 0.5}h1v1h-1z`)
  .join('');

const CAP_VERTEX_COUNT = 42;
const capPoints = listIndexes(CAP_VERTEX_COUNT)
  .map(vertex => {
    const angle = (2 * Math.PI * vertex) / CAP_VERTEX_COUNT;
    const radius = vertex % 2 === 0 ? 0.41 : 0.355;
    return `${(radius * Math.cos(angle)).toFixed(3)},${(radius * Math.sin(angle)).toFixed(3)}`;
  })
  .join(' ');

/** Thai checkers is traditionally played with bottle caps. */
function BottleCap({ colorName }: { colorName: PieceColorName }) {
  const { fill, edge, detail } = pieceColors[colorName];
  return (
    <>
      <Circle cy={0.04} r={0.39} fill={markColors.shadow} />
      <Polygon points={capPoints} fill={detail} stroke={edge} strokeWidth={0.02} />
      <Circle r={0.3} fill={fill} stroke={edge} strokeWidth={0.02} />
    </>
  );
}

export const checkersTheme: PieceTheme = {
  layout,
  hasSides: true,
  markCornerRadius: 0.08,
  lastMoveColor: markColors.lastMove,
  getMarkColor: () => markColors.onDeep,
  getPieceName: ({ kind }, t) => t(kind === KING_KIND ? 'boards.pieces.king' : 'boards.pieces.man'),
  renderSurface: colors => (
    <>
      <Rect width={layout.width} height={layout.height} fill={colors.pit} />
      <Rect x={MARGIN} y={MARGIN} width={8} height={8} rx={0.16} fill={colors.lightSquare} />
      <Path d={darkSquaresPath} fill={colors.darkSquare} />
    </>
  ),
  renderPiece: ({ colorName, kind, variant }) => (
    <>
      {variant === 'thai' ? (
        <BottleCap colorName={colorName} />
      ) : (
        <Disc colorName={colorName} finish="grooved" />
      )}
      {kind === KING_KIND && (
        <Path
          d="M-0.17 0.14L-0.22 -0.13L-0.09 -0.02L0 -0.19L0.09 -0.02L0.22 -0.13L0.17 0.14Z"
          fill={markColors.crown}
          stroke={markColors.blackInk}
          strokeWidth={0.025}
          strokeLinejoin="round"
        />
      )}
    </>
  ),
};

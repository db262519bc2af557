import { Circle, G, Path, Rect } from 'react-native-svg';

import { markColors } from '../../../theme/boardColors';
import { Positioned } from '../BoardFrame';
import { GLYPH_EM_SIZE, glyphPaths } from '../glyphPaths';
import { createGridLayout, createGridPath } from '../layout';
import type { PieceTheme } from '../pieceTheme';

const MARGIN = 0.12;
const layout = createGridLayout(9, 10, MARGIN);

const PIECE_KINDS = [
  { name: 'general', red: '帥', black: '將' },
  { name: 'advisor', red: '仕', black: '士' },
  { name: 'elephant', red: '相', black: '象' },
  { name: 'horse', red: '傌', black: '馬' },
  { name: 'chariot', red: '俥', black: '車' },
  { name: 'cannon', red: '炮', black: '砲' },
  { name: 'soldier', red: '兵', black: '卒' },
] as const;

const RIVER_GLYPHS = [
  { character: '楚', x: 1.5 },
  { character: '河', x: 2.5 },
  { character: '漢', x: 5.5 },
  { character: '界', x: 6.5 },
] as const;

const PALACES_PATH = 'M3 0l2 2M5 0l-2 2M3 7l2 2M5 7l-2 2';

function getPieceKind(kind: number) {
  return PIECE_KINDS[kind] ?? PIECE_KINDS[0];
}

function Glyph({ character, color }: { character: keyof typeof glyphPaths; color: string }) {
  return (
    <Path d={glyphPaths[character]} fill={color} transform={`scale(${0.56 / GLYPH_EM_SIZE})`} />
  );
}

export const chineseChessTheme: PieceTheme = {
  layout,
  hasSides: true,
  confirmAction: 'move',
  lastMoveColor: markColors.lastMoveOnWood,
  getMarkColor: () => markColors.onPale,
  getPieceName: ({ kind }, t) => t(`boards.pieces.${getPieceKind(kind).name}`),
  renderSurface: colors => (
    <>
      <Rect width={layout.width} height={layout.height} fill={colors.wood} />
      <Positioned center={layout.getCenter(0)}>
        <G fill="none" stroke={colors.woodLine} strokeWidth={0.03}>
          <Path d={createGridPath(8, 9) + PALACES_PATH} />
          <Rect y={4} width={8} height={1} fill={colors.wood} />
          <Rect x={-0.1} y={-0.1} width={8.2} height={9.2} strokeWidth={0.06} />
        </G>
        {RIVER_GLYPHS.map(({ character, x }) => (
          <Positioned key={character} center={{ x, y: 4.5 }}>
            <Glyph character={character} color={colors.woodLine} />
          </Positioned>
        ))}
      </Positioned>
    </>
  ),
  renderPiece: ({ colorName, kind }) => {
    const side = colorName === 'red' ? 'red' : 'black';
    // Black pieces are inverted, so the sides differ in lightness as well as in hue.
    const face = side === 'red' ? markColors.ivory : markColors.blackInk;
    const ink = side === 'red' ? markColors.redInk : markColors.ivory;
    return (
      <>
        <Circle cy={0.045} r={0.44} fill={markColors.shadow} />
        <Circle r={0.435} fill={face} stroke={markColors.ivoryEdge} strokeWidth={0.02} />
        <Circle r={0.38} fill="none" stroke={ink} strokeWidth={0.02} opacity={0.7} />
        <Glyph character={getPieceKind(kind)[side]} color={ink} />
      </>
    );
  },
};

import { Circle, Rect } from 'react-native-svg';

import { markColors, pieceColors, seedColors, useBoardColors } from '../../theme/boardColors';
import { Positioned } from './BoardFrame';
import { listIndexes, type BoardLayout, type Point, type Size } from './layout';
import { getSideColorName } from './sides';

const CELLS_PER_PLAYER = 7;
const STORE_OFFSET = 6;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const SEED_RADIUS = 0.135;
const BOARD_SIZE = { width: 8.3, height: 5.8 };

export function getPitOwner(index: number): number {
  return Math.floor(index / CELLS_PER_PLAYER);
}

export function getStoreIndex(player: number): number {
  return player * CELLS_PER_PLAYER + STORE_OFFSET;
}

export function isStore(index: number): boolean {
  return index % CELLS_PER_PLAYER === STORE_OFFSET;
}

export const mancalaLayout: BoardLayout = {
  ...BOARD_SIZE,
  getCenter: index => {
    const direction = getPitOwner(index) === 0 ? 1 : -1;
    return {
      x: BOARD_SIZE.width / 2 + direction * ((index % CELLS_PER_PLAYER) - 2.5),
      y: BOARD_SIZE.height / 2 + (isStore(index) ? 0 : direction * 1.05),
    };
  },
  getCellName: index => String((index % CELLS_PER_PLAYER) + 1),
};

function getPitSize(index: number): Size {
  return { width: 0.88, height: isStore(index) ? 3.9 : 1.8 };
}

/** Returns the position of a seed on a spiral that fills the pit as `seedCount` grows. */
export function getSeedCenter(
  layout: BoardLayout,
  index: number,
  order: number,
  seedCount: number
): Point {
  const { x, y } = layout.getCenter(index);
  const { width, height } = getPitSize(index);
  const capacity = Math.max(seedCount, isStore(index) ? 26 : 9);
  const distance = Math.sqrt((order + 0.4) / capacity);
  const angle = order * GOLDEN_ANGLE + index;
  return {
    x: x + distance * Math.cos(angle) * (width / 2 - SEED_RADIUS - 0.02),
    y: y + distance * Math.sin(angle) * (height / 2 - SEED_RADIUS - 0.08),
  };
}

export function Seed({ colorIndex }: { colorIndex: number }) {
  return (
    <>
      <Circle cy={0.03} r={SEED_RADIUS + 0.01} fill={markColors.shadow} />
      <Circle r={SEED_RADIUS} fill={seedColors[colorIndex % seedColors.length]} />
      <Circle cx={-0.04} cy={-0.05} r={0.04} fill={markColors.highlight} opacity={0.7} />
    </>
  );
}

interface PitShapeProps {
  layout: BoardLayout;
  index: number;
  fill?: string;
  stroke?: string;
}

export function PitShape({ layout, index, fill = 'none', stroke }: PitShapeProps) {
  const { x, y } = layout.getCenter(index);
  const { width, height } = getPitSize(index);
  return (
    <Rect
      x={x - width / 2}
      y={y - height / 2}
      width={width}
      height={height}
      rx={width / 2}
      fill={fill}
      stroke={stroke}
      strokeWidth={0.06}
    />
  );
}

interface MancalaSurfaceProps {
  layout: BoardLayout;
  cells: number[];
  /** The cells whose last seed is drawn by a sprite. */
  sownCells?: number[];
}

export function MancalaSurface({ layout, cells, sownCells = [] }: MancalaSurfaceProps) {
  const colors = useBoardColors();
  const getRimColor = (index: number) =>
    isStore(index)
      ? pieceColors[getSideColorName('mancala', getPitOwner(index))].fill
      : colors.walnutRim;
  return (
    <>
      <Rect {...BOARD_SIZE} fill={colors.walnut} />
      {cells.map((_, index) => (
        <PitShape
          key={index}
          layout={layout}
          index={index}
          fill={isStore(index) ? colors.pitShadow : colors.pit}
          stroke={getRimColor(index)}
        />
      ))}
      {cells.flatMap((seedCount, index) =>
        listIndexes(sownCells.includes(index) ? seedCount - 1 : seedCount).map(order => (
          <Positioned
            key={`${index}:${order}`}
            center={getSeedCenter(layout, index, order, seedCount)}
          >
            <Seed colorIndex={index + order} />
          </Positioned>
        ))
      )}
    </>
  );
}

import { Circle, G, Path, Rect } from 'react-native-svg';

import { markColors, pieceColors, useBoardColors } from '../../theme/boardColors';
import { Positioned } from './BoardFrame';
import { createGridLayout, createGridPath, listIndexes, type BoardLayout } from './layout';
import { getSideColorName } from './sides';

export const GRID_SIZE = 10;
const GRID_CELL_COUNT = GRID_SIZE * GRID_SIZE;
const FRAME_WIDTH = 0.2;

/** The name of each cell value. */
const CELL_STATES = ['water', 'ship', 'miss', 'hit', 'sunk'] as const;

export type CellState = (typeof CELL_STATES)[number];

export function getCellState(cells: number[], index: number): CellState {
  return CELL_STATES[cells[index] ?? 0] ?? 'water';
}

export function listGridCells(owner: number): number[] {
  return listIndexes(GRID_CELL_COUNT).map(offset => owner * GRID_CELL_COUNT + offset);
}

/** Returns the layout of either grid, with `gutter` for coordinates at the top and the left. */
function createSeaLayout(gutter: number): BoardLayout {
  const grid = createGridLayout(GRID_SIZE, GRID_SIZE, gutter);
  const size = gutter + GRID_SIZE + FRAME_WIDTH;
  return {
    width: size,
    height: size,
    getCenter: index => grid.getCenter(index % GRID_CELL_COUNT),
    getCellName: index => grid.getCellName(index % GRID_CELL_COUNT),
  };
}

export const COORDINATE_GUTTER = 0.75;
export const largeSeaLayout = createSeaLayout(COORDINATE_GUTTER);
export const smallSeaLayout = createSeaLayout(FRAME_WIDTH);

export function ShotMark({ state }: { state: CellState }) {
  if (state === 'water' || state === 'ship') return null;
  if (state === 'miss') return <Circle r={0.14} fill={markColors.highlight} opacity={0.8} />;
  return (
    <>
      {state === 'hit' && <Circle r={0.33} fill={markColors.check} />}
      <Path
        d="M-0.13 -0.13L0.13 0.13M0.13 -0.13L-0.13 0.13"
        stroke={state === 'hit' ? markColors.highlight : pieceColors.red.detail}
        strokeWidth={0.09}
        strokeLinecap="round"
      />
    </>
  );
}

interface ShipProps {
  layout: BoardLayout;
  ship: number[];
  owner: number;
  isSunk: boolean;
}

function Ship({ layout, ship, owner, isSunk }: ShipProps) {
  const colors = useBoardColors();
  const [stern = 0, second] = ship;
  const bowX = ship.length - 0.56;
  const { fill, edge } = pieceColors[getSideColorName('battleship', owner)];
  return (
    <Positioned center={layout.getCenter(stern)}>
      <G transform={`rotate(${second === stern + 1 ? 0 : 90})`}>
        <Path
          d={`M-0.1 -0.38H${bowX - 0.9}Q${bowX - 0.25} -0.38 ${bowX} 0Q${bowX - 0.25} 0.38 ${bowX - 0.9} 0.38H-0.1Q-0.42 0.38 -0.42 0Q-0.42 -0.38 -0.1 -0.38Z`}
          fill={isSunk ? colors.sunkHull : colors.hull}
          stroke={isSunk ? pieceColors.red.fill : edge}
          strokeWidth={0.05}
        />
        {!isSunk && (
          <>
            <Path d={`M0 0H${ship.length - 1}`} stroke={edge} strokeWidth={0.06} />
            {ship.map((_, offset) => (
              <Circle key={offset} cx={offset} r={0.16} fill={fill} />
            ))}
          </>
        )}
      </G>
    </Positioned>
  );
}

interface SeaProps {
  layout: BoardLayout;
  owner: number;
  cells: number[];
  ships?: number[][];
  /** The cell whose shot is drawn by a sprite. */
  animatedCell?: number;
}

/** The grid that holds the fleet of `owner`, with its visible ships and the shots at it. */
export function Sea({ layout, owner, cells, ships = [], animatedCell }: SeaProps) {
  const colors = useBoardColors();
  const gridCells = listGridCells(owner);
  const gutter = layout.getCenter(0).x - 0.5;
  return (
    <>
      <Rect width={layout.width} height={layout.height} fill={colors.seaFrame} />
      <Rect x={gutter} y={gutter} width={GRID_SIZE} height={GRID_SIZE} fill={colors.sea} />
      <Path
        d={createGridPath(GRID_SIZE, GRID_SIZE, gutter)}
        stroke={colors.seaLine}
        strokeWidth={0.035}
      />
      {ships
        .filter(ship => ship.some(index => gridCells.includes(index)))
        .map(ship => (
          <Ship
            key={ship.join()}
            layout={layout}
            ship={ship}
            owner={owner}
            isSunk={ship.every(index => getCellState(cells, index) === 'sunk')}
          />
        ))}
      {gridCells
        .filter(index => cells[index] && index !== animatedCell)
        .map(index => (
          <Positioned key={index} center={layout.getCenter(index)}>
            <ShotMark state={getCellState(cells, index)} />
          </Positioned>
        ))}
    </>
  );
}

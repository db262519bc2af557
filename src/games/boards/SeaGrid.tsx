import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { markColors } from '../../theme/boardColors';
import type { GameView } from '../view';
import {
  COORDINATE_GUTTER,
  getCellState,
  GRID_SIZE,
  largeSeaLayout,
  listGridCells,
  Sea,
  ShotMark,
  smallSeaLayout,
} from './battleship';
import { BoardFrame, BoardLayer, BoardText } from './BoardFrame';
import { CellTarget } from './CellTarget';
import { CELL_SIZE, getBoxStyle, getColumnLetter, listIndexes } from './layout';
import { CellOutline, Crosshair } from './marks';
import { APPEAR_MOTION, Sprite } from './Sprite';
import type { MoveSelection } from './useMoveSelection';

interface SeaGridProps {
  view: GameView;
  owner: number;
  /** Without it, the grid is the small one, which has no coordinates and no tap targets. */
  selection?: MoveSelection;
}

export function SeaGrid({ view, owner, selection }: SeaGridProps) {
  const { t } = useTranslation();
  const layout = selection ? largeSeaLayout : smallSeaLayout;
  const gridCells = listGridCells(owner);
  const lastShot = view.lastMove?.path.find(index => gridCells.includes(index));
  const selectedCell = selection?.path[0];
  return (
    <BoardFrame board={layout}>
      <BoardLayer board={layout}>
        <Sea
          layout={layout}
          owner={owner}
          cells={view.cells}
          ships={view.ships}
          animatedCell={lastShot}
        />
        {selectedCell !== undefined && (
          <Crosshair
            board={layout}
            center={layout.getCenter(selectedCell)}
            color={markColors.onDeep}
            inset={COORDINATE_GUTTER}
          />
        )}
      </BoardLayer>
      {lastShot !== undefined && (
        <Sprite
          key={lastShot}
          board={layout}
          center={layout.getCenter(lastShot)}
          motion={APPEAR_MOTION}
        >
          <CellOutline color={markColors.lastMove} strokeWidth={0.08} />
          <ShotMark state={getCellState(view.cells, lastShot)} />
        </Sprite>
      )}
      {selection && <Coordinates />}
      {selection &&
        gridCells.map(index => (
          <CellTarget
            key={index}
            index={index}
            label={`${layout.getCellName(index)}, ${t(`boards.sea.${getCellState(view.cells, index)}`)}`}
            view={view}
            selection={selection}
            style={getBoxStyle(layout, layout.getCenter(index), CELL_SIZE)}
          />
        ))}
    </BoardFrame>
  );
}

function Coordinates() {
  const inset = COORDINATE_GUTTER / 2;
  return listIndexes(GRID_SIZE).map(line => {
    const { x } = largeSeaLayout.getCenter(line);
    return (
      <Fragment key={line}>
        <BoardText
          board={largeSeaLayout}
          center={{ x, y: inset }}
          variant="caption"
          text={getColumnLetter(line)}
        />
        <BoardText
          board={largeSeaLayout}
          center={{ x: inset, y: x }}
          variant="caption"
          text={line + 1}
        />
      </Fragment>
    );
  });
}

import { useTranslation } from 'react-i18next';

import { durationsMs } from '../../theme';
import { markColors } from '../../theme/boardColors';
import type { GameView, MoveRecord } from '../view';
import { BoardFrame, BoardLayer, BoardText } from './BoardFrame';
import type { BoardProps } from './boardProps';
import { CellTarget } from './CellTarget';
import { getSideName } from './gameTexts';
import { getBottomPlayer, getBoxStyle, orientLayout, type BoardLayout } from './layout';
import {
  getPitOwner,
  getSeedCenter,
  getStoreIndex,
  isStore,
  mancalaLayout,
  MancalaSurface,
  PitShape,
  Seed,
} from './mancala';
import { Sprite } from './Sprite';
import { useMoveSelection } from './useMoveSelection';

const SOWING_INTERVAL_MS = 70;
const COUNT_INSET = 0.5;

export function MancalaBoard(props: BoardProps) {
  const { game, view, player } = props;
  const { t } = useTranslation();
  const selection = useMoveSelection(props);
  const layout = orientLayout(mancalaLayout, player);
  const { lastMove } = view;

  function renderOutlines(pits: number[], color: string) {
    return pits.map(index => <PitShape key={index} layout={layout} index={index} stroke={color} />);
  }

  return (
    <BoardFrame board={layout}>
      <BoardLayer board={layout}>
        <MancalaSurface layout={layout} cells={view.cells} sownCells={listSownCells(view)} />
        {renderOutlines(selection.nextCells, markColors.onDeep)}
        {renderOutlines(selection.path, markColors.highlight)}
        {renderOutlines(lastMove?.path ?? [], markColors.lastMove)}
      </BoardLayer>
      {lastMove && (
        <MovingSeeds key={view.cells.join()} view={view} move={lastMove} layout={layout} />
      )}
      {view.cells.map((seedCount, index) => {
        const isBottomRow = getPitOwner(index) === getBottomPlayer(player);
        const y = isBottomRow ? layout.height - COUNT_INSET : COUNT_INSET;
        return (
          <BoardText
            key={index}
            board={layout}
            center={{ x: layout.getCenter(index).x, y }}
            variant={isStore(index) ? 'heading' : 'body'}
            text={seedCount}
          />
        );
      })}
      {view.cells.map((count, index) => {
        const side = getSideName(game, getPitOwner(index), t);
        const name = isStore(index)
          ? t('boards.cells.store', { side })
          : t('boards.cells.pit', { side, number: layout.getCellName(index) });
        const size = { width: 1, height: isStore(index) ? 4 : 2.1 };
        return (
          <CellTarget
            key={index}
            index={index}
            label={`${name}, ${t('boards.cells.seeds', { count })}`}
            view={view}
            selection={selection}
            style={getBoxStyle(layout, layout.getCenter(index), size)}
          />
        );
      })}
    </BoardFrame>
  );
}

/** Returns the cells that received a seed in the last move and still hold one. */
function listSownCells({ lastMove, cells }: GameView): number[] {
  return [...new Set(lastMove?.affectedCells)].filter(index => cells[index]);
}

interface MovingSeedsProps {
  view: GameView;
  move: MoveRecord;
  layout: BoardLayout;
}

/** Sows the seeds one by one, then carries one seed from each emptied pit to its store. */
function MovingSeeds({ view, move, layout }: MovingSeedsProps) {
  const sownCells = listSownCells(view);
  const transfers = [
    ...(move.captures ?? []).map(({ index }) => ({ index, owner: move.player })),
    ...(move.sweeps ?? []).map(({ index }) => ({ index, owner: getPitOwner(index) })),
  ];
  return (
    <>
      {sownCells.map((index, step) => {
        const seedCount = view.cells[index] ?? 0;
        return (
          <Sprite
            key={index}
            board={layout}
            center={getSeedCenter(layout, index, seedCount - 1, seedCount)}
            motion={{
              waypoints: move.path.map(layout.getCenter),
              delayMs: step * SOWING_INTERVAL_MS,
            }}
          >
            <Seed colorIndex={index + seedCount - 1} />
          </Sprite>
        );
      })}
      {transfers.map(({ index, owner }) => (
        <Sprite
          key={index}
          board={layout}
          center={layout.getCenter(getStoreIndex(owner))}
          motion={{
            waypoints: [layout.getCenter(index)],
            opacity: [1, 1, 1, 0],
            delayMs: sownCells.length * SOWING_INTERVAL_MS + durationsMs.normal,
          }}
        >
          <Seed colorIndex={index} />
        </Sprite>
      ))}
    </>
  );
}

import { G } from 'react-native-svg';

import { useBoardColors } from '../../theme/boardColors';
import { NO_PLAYER } from '../view';
import { BoardFrame, BoardLayer, Positioned } from './BoardFrame';
import type { BoardProps } from './boardProps';
import { ConfirmBar } from './ConfirmBar';
import { listIndexes, orientLayout } from './layout';
import { LastMoveDot } from './marks';
import { PieceMarks } from './PieceMarks';
import { listPieceSprites } from './pieceMotion';
import { PieceTargets } from './PieceTargets';
import { PieceUnderlay } from './PieceUnderlay';
import { ReserveBar } from './ReserveBar';
import { Sprite } from './Sprite';
import { Piece, pieceThemes, type PieceGameName } from './themes';
import { useMoveSelection } from './useMoveSelection';

const DIMMED_OPACITY = 0.7;

interface PieceBoardProps extends BoardProps {
  game: PieceGameName;
}

/** The board of every game with at most one piece per cell. */
export function PieceBoard(props: PieceBoardProps) {
  const { game, variant, view, player } = props;
  const colors = useBoardColors();
  const theme = pieceThemes[game];
  const layout = theme.hasSides ? orientLayout(theme.layout, player) : theme.layout;
  const selection = useMoveSelection(props, theme.confirmAction !== undefined);
  const sprites = listPieceSprites(view, layout, theme.effect);
  const moveKey = JSON.stringify(view.lastMove);
  const { winningCells = [] } = view;
  const restingCells = listIndexes(view.cells.length).filter(
    index => view.cells[index] !== 0 && !sprites.some(sprite => sprite.index === index)
  );

  function renderPieces(indexes: number[]) {
    return indexes.map(index => (
      <Positioned key={index} center={layout.getCenter(index)}>
        <Piece game={game} variant={variant} value={view.cells[index] ?? 0} />
      </Positioned>
    ));
  }

  return (
    <>
      <BoardFrame board={layout}>
        <BoardLayer board={layout}>
          {theme.renderSurface(colors)}
          <PieceUnderlay {...props} layout={layout} selection={selection} />
          {/* One group for all, because Android allocates a bitmap for each translucent group. */}
          <G opacity={winningCells.length > 0 ? DIMMED_OPACITY : 1}>
            {renderPieces(restingCells.filter(index => !winningCells.includes(index)))}
          </G>
          {renderPieces(restingCells.filter(index => winningCells.includes(index)))}
        </BoardLayer>
        {sprites.map(({ index, value, motion }, order) => (
          <Sprite
            key={`${moveKey}:${order}`}
            board={layout}
            center={layout.getCenter(index)}
            motion={motion}
          >
            <Piece game={game} variant={variant} value={value} />
            {!theme.lastMoveColor && order === sprites.length - 1 && <LastMoveDot />}
          </Sprite>
        ))}
        <BoardLayer board={layout}>
          {theme.renderCover?.(colors)}
          <PieceMarks {...props} layout={layout} selection={selection} />
        </BoardLayer>
        <PieceTargets {...props} layout={layout} selection={selection} />
      </BoardFrame>
      {game === 'nine_mens_morris' && <ReserveBar {...props} selection={selection} />}
      {theme.confirmAction && player !== NO_PLAYER && view.phase === 'play' && (
        <ConfirmBar action={theme.confirmAction} layout={layout} selection={selection} />
      )}
    </>
  );
}

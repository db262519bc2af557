import type { GameName } from '../view';
import type { BoardLayout } from './layout';
import type { PieceGameName } from './themes';
import type { MoveInput, MoveSelection } from './useMoveSelection';

export interface BoardProps extends MoveInput {
  game: GameName;
  /** `english` or `thai` for checkers. Other games have no variant. */
  variant?: string;
  /** 0, 1, or `NO_PLAYER` for a spectator. */
  player: number;
}

export interface PieceLayerProps extends BoardProps {
  game: PieceGameName;
  layout: BoardLayout;
  selection: MoveSelection;
}

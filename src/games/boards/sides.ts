import type { PieceColorName } from '../../theme/boardColors';
import type { GameName } from '../view';

const sideColorNames: Record<GameName, [PieceColorName, PieceColorName]> = {
  checkers: ['red', 'white'],
  othello: ['black', 'white'],
  gomoku: ['black', 'white'],
  tic_tac_toe: ['blue', 'orange'],
  connect_four: ['red', 'yellow'],
  dots_and_boxes: ['blue', 'orange'],
  mancala: ['blue', 'orange'],
  battleship: ['blue', 'orange'],
  nine_mens_morris: ['white', 'black'],
  chinese_chess: ['red', 'black'],
};

export function getSideColorName(game: GameName, player: number): PieceColorName {
  return sideColorNames[game][player === 0 ? 0 : 1];
}

/** Returns the owner of a piece. `value` is a cell value other than 0. */
export function decodeOwner(value: number): number {
  return (value - 1) % 2;
}

/** Returns the zero-based kind of a piece. `value` is a cell value other than 0. */
export function decodeKind(value: number): number {
  return Math.floor((value - 1) / 2);
}

/** Returns the cell value of the first kind of piece of `player`. */
export function encodeOwner(player: number): number {
  return player + 1;
}

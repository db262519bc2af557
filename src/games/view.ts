import type { Schemas } from '../api/types';

export const GAME_NAMES = [
  'checkers',
  'othello',
  'gomoku',
  'tic_tac_toe',
  'connect_four',
  'dots_and_boxes',
  'mancala',
  'battleship',
  'nine_mens_morris',
  'chinese_chess',
] as const satisfies GameName[];

export type GameName = Schemas['GameName'];

/** The player index of a spectator, and the winner of a draw. */
export const NO_PLAYER = -1;

/** A path of cell indexes, or one negative action code. */
export type Move = Schemas['GameMove'];

export const ACTION_CODES = { pass: -1, shuffle: -2, ready: -3 } as const;

export type MoveRecord = Schemas['GameMoveRecord'];
export type Outcome = Schemas['GameOutcome'];
export type GameView = Schemas['GameView'];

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
] as const;

export type GameName = (typeof GAME_NAMES)[number];

/** The player index of a spectator, and the winner of a draw. */
export const NO_PLAYER = -1;

/** A path of cell indexes, or one negative action code. */
export type Move = number[];

export const ACTION_CODES = { pass: -1, shuffle: -2, ready: -3 } as const;

export interface Capture {
  index: number;
  value: number;
}

export interface MoveRecord {
  player: number;
  path: Move;
  captures?: Capture[];
  affectedCells?: number[];
  sweeps?: Capture[];
  isPromotion?: boolean;
}

export interface Outcome {
  winner: number;
  reason:
    | 'resignation'
    | 'line'
    | 'board_full'
    | 'score'
    | 'no_pieces'
    | 'too_few_pieces'
    | 'no_moves'
    | 'fleet_sunk'
    | 'checkmate'
    | 'perpetual_check'
    | 'repetition'
    | 'move_limit';
}

/** The JSON of `game.View`. Each package in server/internal/game documents its cells and moves. */
export interface GameView {
  viewer: number;
  phase: 'placement' | 'play' | 'finished';
  activePlayers: number[];
  cells: number[];
  legalMoves: Move[];
  lastMove?: MoveRecord;
  outcome?: Outcome;
  scores?: number[];
  reserves?: number[];
  winningCells?: number[];
  checkedCells?: number[];
  ships?: number[][];
}

import type { GameName } from '../view';

export interface Scene {
  /** The square of the board that is shown, in board coordinates. */
  crop: [x: number, y: number, size: number];
  /** The value of each cell that is not 0. */
  cells: Record<number, number>;
  ships?: number[][];
}

/** A close-up of a typical position of each game. */
export const scenes: Record<GameName, Scene> = {
  checkers: { crop: [2.14, 2.14, 4], cells: { 19: 2, 21: 2, 28: 2, 35: 3, 42: 1, 44: 1 } },
  othello: { crop: [2, 2, 4], cells: { 19: 1, 26: 2, 27: 1, 28: 1, 35: 1, 36: 2, 37: 2, 44: 2 } },
  gomoku: {
    crop: [5, 5, 5.5],
    cells: { 84: 1, 98: 1, 112: 1, 126: 1, 140: 1, 96: 2, 97: 2, 113: 2, 128: 2 },
  },
  tic_tac_toe: { crop: [0, 0, 3.2], cells: { 0: 1, 2: 2, 4: 1, 6: 2, 8: 1 } },
  connect_four: {
    crop: [1.1, 2.1, 4.12],
    cells: { 18: 1, 24: 1, 25: 2, 30: 1, 31: 2, 32: 1, 36: 1, 37: 2, 38: 2, 39: 2 },
  },
  dots_and_boxes: {
    crop: [0, 0, 2.8],
    cells: { 0: 1, 5: 1, 6: 2, 11: 2, 30: 1, 31: 1, 37: 2, 38: 2, 60: 1, 66: 2 },
  },
  mancala: { crop: [3.65, 0.575, 4.65], cells: { 3: 5, 4: 3, 5: 6, 6: 16, 7: 4, 8: 7, 9: 2 } },
  battleship: {
    crop: [1.2, 1.2, 5],
    cells: { 15: 2, 22: 3, 34: 2, 41: 2, 53: 3 },
    ships: [
      [21, 22, 23, 24],
      [35, 45, 55],
      [52, 53],
    ],
  },
  nine_mens_morris: { crop: [0, 0, 7.4], cells: { 0: 1, 1: 1, 2: 1, 10: 2, 13: 2, 16: 1, 22: 2 } },
  chinese_chess: { crop: [3.07, 7.12, 3.1], cells: { 66: 8, 68: 11, 85: 1, 76: 3 } },
};

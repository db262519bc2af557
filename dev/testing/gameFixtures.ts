import type { Game, GameSession } from '../../src/api/types';

const CELL_COUNT = 9;

export function createGame(overrides: Partial<Game> = {}): Game {
  return {
    id: 'g1',
    roomId: 'r1',
    name: 'tic_tac_toe',
    status: 'playing',
    inviterId: 'me',
    opponentId: 'u2',
    playerIds: ['me', 'u2'],
    turnUserIds: ['me'],
    ...overrides,
  };
}

/** Creates an empty tic-tac-toe board on the current user's turn. */
export function createGameSession(overrides: Partial<GameSession> = {}): GameSession {
  const cells = Array<number>(CELL_COUNT).fill(0);
  return {
    game: createGame(),
    version: 1,
    view: {
      viewer: 0,
      phase: 'play',
      activePlayers: [0],
      cells,
      legalMoves: cells.map((_cell, index) => [index]),
    },
    users: [],
    ...overrides,
  };
}

import { createGameSession } from '../../dev/testing/gameFixtures';
import { getPlayerStatusKey } from './playerStatus';
import { ACTION_CODES, type GameView } from './view';

function createView(overrides: Partial<GameView>): GameView {
  return { ...createGameSession().view!, ...overrides };
}

test('a player whose only move is a pass is told to pass', () => {
  const view = createView({ legalMoves: [[ACTION_CODES.pass]] });

  expect(getPlayerStatusKey('othello', view, 0)).toBe('games.player.mustPass');
});

test('a player in check is told so', () => {
  const view = createView({ checkedCells: [4] });

  expect(getPlayerStatusKey('chinese_chess', view, 0)).toBe('games.player.inCheck');
});

test('a battleship player who has placed their fleet is ready', () => {
  const view = createView({ phase: 'placement', activePlayers: [0] });

  expect(getPlayerStatusKey('battleship', view, 1)).toBe('games.player.ready');
});

test("placement in nine men's morris is an ordinary turn", () => {
  const view = createView({ phase: 'placement' });

  expect(getPlayerStatusKey('nine_mens_morris', view, 0)).toBe('games.status.ownTurn');
});

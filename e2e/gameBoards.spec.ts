import type { Page } from '@playwright/test';

import { GAME_NAMES, type GameName } from '../src/games/view';
import {
  createGameRoom,
  fetchTurn,
  getPlayerCard,
  inviter,
  openBoard,
  opponent,
  startGame,
  tapMove,
  TIC_TAC_TOE_DRAW,
  type TestGame,
} from './flows/games';
import { getHeading } from './flows/signUp';
import { test as base, expect } from './support';

const PLY_COUNT = 6;

const test = base.extend<{
  openGame: (name: GameName) => Promise<{ game: TestGame; pages: [Page, Page] }>;
}>({
  openGame: ({ api, openApp }, use) =>
    use(async name => {
      const game = await startGame(await createGameRoom(api), name);
      const pages = await Promise.all([
        openApp({ account: inviter }),
        openApp({ account: opponent }),
      ]);
      await Promise.all(pages.map(openBoard));
      return { game, pages };
    }),
});

for (const name of GAME_NAMES) {
  test(`both players move in ${name} by tapping the board`, async ({ openGame, t }) => {
    const { game, pages } = await openGame(name);
    const movers = new Set<number>();

    for (let plyIndex = 0; plyIndex < PLY_COUNT; plyIndex++) {
      movers.add((await fetchTurn(game)).player);
      await tapMove(game, pages, t);
    }

    const { player } = await fetchTurn(game);
    expect(movers).toEqual(new Set([0, 1]));
    await expect(getPlayerCard(pages[player], 'You')).toContainText('Your turn');
    await expect(getPlayerCard(pages[1 - player]!, 'You')).not.toContainText('Your turn');
  });
}

test('a full tic-tac-toe board without a line is a draw for both', async ({ openGame, t }) => {
  const { game, pages } = await openGame('tic_tac_toe');

  for (const cell of TIC_TAC_TOE_DRAW) await tapMove(game, pages, t, cell);

  await expect(getHeading(pages[0], 'It’s a draw')).toBeVisible();
  await expect(getHeading(pages[1], 'It’s a draw')).toBeVisible();
});

test('the second player wins connect four with a column', async ({ openGame, t }) => {
  const { game, pages } = await openGame('connect_four');

  for (const cell of [35, 38, 36, 31, 28, 24, 41, 17]) await tapMove(game, pages, t, cell);

  await expect(getHeading(pages[0], `${opponent.displayName} won`)).toBeVisible();
  await expect(getHeading(pages[1], 'You won')).toBeVisible();
});

test('five stones win gomoku on the smallest phone', async ({ openGame, t }) => {
  const { game, pages } = await openGame('gomoku');
  await pages[0].setViewportSize({ width: 320, height: 568 });

  for (const cell of [112, 97, 113, 98, 114, 99, 115, 100, 116]) {
    await tapMove(game, pages, t, cell);
  }

  await expect(getHeading(pages[0], 'You won')).toBeVisible();
  await expect(getHeading(pages[1], `${inviter.displayName} won`)).toBeVisible();
});

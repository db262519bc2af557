import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { ACTION_CODES, type GameName, type Move } from '../../src/games/view';

const ACTION_NAMES = ['pass', 'shuffle', 'ready'] as const;

const confirmActions: Partial<Record<GameName, 'place' | 'move' | 'fire'>> = {
  gomoku: 'place',
  chinese_chess: 'move',
  battleship: 'fire',
};

/** Makes a legal move by tapping the visible board. It does not wait for the server's response. */
export async function playMove(
  page: Page,
  t: TFunction,
  game: GameName,
  move: Move
): Promise<void> {
  const board = page.getByTestId('game-board').filter({ visible: true });
  const action = ACTION_NAMES.find(name => ACTION_CODES[name] === move[0]);
  if (!action) {
    for (const index of move) await board.getByTestId(`board-cell-${index}`).click();
  }
  const button = action ?? confirmActions[game];
  if (button) {
    await board.getByRole('button', { name: t(`boards.actions.${button}`), exact: true }).click();
  }
}

import { createGame } from '../../dev/testing/gameFixtures';
import type { Game } from '../api/types';
import { createI18n } from '../i18n/createI18n';
import { getGamePreviewText } from './gameStatus';

const { t } = createI18n('en');
const names: Record<string, string> = { u2: 'Pim', u3: 'Lek' };
const userNames = { currentUserId: 'me', profiles: {}, getName: (id: string) => names[id]! };

test.each<[string, Partial<Game>]>([
  ['Othello: you’re invited', { status: 'invited', inviterId: 'u2', opponentId: 'me' }],
  ['Othello: waiting for Pim', { status: 'invited' }],
  ['Othello: your turn', { turnUserIds: ['me'] }],
  ['Othello: Pim’s turn', { turnUserIds: ['u2'] }],
  ['Battleship: your turn', { name: 'battleship', turnUserIds: ['u2', 'me'] }],
  ['Battleship: placing ships', { name: 'battleship', turnUserIds: ['u2', 'u3'] }],
  ['Othello: you won', { status: 'finished', winnerId: 'me' }],
  ['Othello: Pim won', { status: 'finished', winnerId: 'u2' }],
  ['Othello: a draw', { status: 'finished' }],
  ['Othello: invite declined', { status: 'declined' }],
  ['Thai checkers: invite cancelled', { name: 'checkers', variant: 'thai', status: 'cancelled' }],
])('the preview reads "%s"', (expectedText, overrides) => {
  const game = createGame({ name: 'othello', ...overrides });

  expect(getGamePreviewText(game, userNames, t)).toBe(expectedText);
});

import { getGameTitle } from '../../src/games/boards/gameTexts';
import { GAME_NAMES, type GameName } from '../../src/games/view';
import { getChatRow, getVisibleText, goBack, openRoom } from '../flows/chat';
import {
  createGameRoom,
  fetchTurn,
  getCell,
  getGameCard,
  inviter,
  openBoard,
  openCardBoard,
  openGamePicker,
  opponent,
  pickOpponent,
  postGameAction,
  postInvitation,
  postMove,
  postMoves,
  startGame,
  TIC_TAC_TOE_DRAW,
  type TestGame,
} from '../flows/games';
import { createSuspension } from '../flows/media';
import { CREW_NAME } from '../flows/messages';
import { blockUser, confirmBlock, getRow } from '../flows/safety';
import { getHeading, pressButton } from '../flows/signUp';
import { expect, getResponseData, test } from '../support';
import { captureBothSizes } from '../support/screenshots';

const allowedErrors = [/status of [45]\d\d/];
const DENSE_GAMES: GameName[] = ['gomoku', 'chinese_chess', 'battleship'];

/** The cells to play in order, or a number of arbitrary plies. */
const OPENINGS: Record<GameName, number[] | number> = {
  checkers: 8,
  othello: 14,
  gomoku: [112, 113, 97, 127, 98, 96, 128, 99, 84, 126, 82, 67],
  tic_tac_toe: [4, 0, 2, 6],
  connect_four: [38, 39, 31, 37, 32, 24, 30, 40, 25, 36],
  dots_and_boxes: 38,
  mancala: 8,
  battleship: 44,
  nine_mens_morris: 10,
  chinese_chess: 10,
};

/** Plays the opening, and on until it is the inviter's turn. */
async function postOpening(game: TestGame) {
  const opening = OPENINGS[game.name];
  if (Array.isArray(opening)) return postMoves(game, opening);
  for (let index = 0; index < opening || (await fetchTurn(game)).player !== 0; index++) {
    await postMove(game);
  }
}

test('boards mid-game', async ({ api, openApp, capture, t, language }) => {
  test.slow();
  const room = await createGameRoom(api);
  const page = await openApp({ account: inviter });
  await openRoom(page, CREW_NAME);
  for (const name of GAME_NAMES) {
    const checkersVariant = language === 'th' ? 'thai' : 'english';
    const variant = name === 'checkers' ? checkersVariant : undefined;
    const game = await startGame(room, name, variant);
    await postOpening(game);
    await openCardBoard(page, getGameTitle(name, variant, t));
    if (DENSE_GAMES.includes(name)) {
      const { legalMoves } = await fetchTurn(game);
      await getCell(page, legalMoves[Math.floor(legalMoves.length / 2)]![0]!).click();
      await captureBothSizes(capture, page, `games-board-${name}`);
    } else {
      await capture(page, `games-board-${name}`);
    }
    await goBack(page, t);
  }
});

test('invite', async ({ api, openApp, capture, t }) => {
  const { players } = await createGameRoom(api);
  await blockUser(players[1], players[0]);
  const page = await openApp({ account: inviter, allowedErrors });
  await openRoom(page, CREW_NAME);
  await openGamePicker(page, t);
  await expect(getHeading(page, t('games.pickerTitle'))).toBeVisible();
  await captureBothSizes(capture, page, 'games-picker');
  await getRow(page, t('boards.games.chinese_chess')).scrollIntoViewIfNeeded();
  await capture(page, 'games-picker-end');
  await getRow(page, t('boards.games.checkers')).click();
  await pressButton(page, t('games.invite.submit'));
  await captureBothSizes(capture, page, 'games-invite-no-opponent');
  await pickOpponent(page, t, opponent.displayName);
  await getRow(page, t('games.invite.opponent')).click();
  await capture(page, 'games-invite-opponents');
  await page.getByRole('radio', { name: opponent.displayName }).click();
  await pressButton(page, t('games.invite.submit'));
  await expect(getVisibleText(page, t('errors.codes.user_unavailable'))).toBeVisible();
  await capture(page, 'games-invite-refused');
});

test('cards', async ({ api, openApp, capture, t }) => {
  const room = await createGameRoom(api);
  const reversedRoom: typeof room = { ...room, players: [room.players[1], room.players[0]] };
  await postGameAction(await postInvitation(room, 'mancala'), 1, 'decline');
  await postGameAction(await postInvitation(reversedRoom, 'gomoku'), 0, 'cancel');
  await postGameAction(await startGame(room, 'connect_four'), 1, 'resign');
  await startGame(room, 'othello');
  const page = await openApp({ account: inviter });
  await expect(getChatRow(page, CREW_NAME)).toBeVisible();
  await capture(page, 'games-chat-list');
  await openRoom(page, CREW_NAME);
  await capture(page, 'games-cards-played');
  await postInvitation(room, 'battleship');
  await postInvitation(reversedRoom, 'nine_mens_morris');
  const receivedCard = getGameCard(page, t('games.actions.accept'));
  await receivedCard.scrollIntoViewIfNeeded();
  await capture(page, 'games-cards-invited');
  await page.setViewportSize({ width: 320, height: 568 });
  await receivedCard.scrollIntoViewIfNeeded();
  await capture(page, 'games-cards-invited-narrow');
});

test('resignation and rematch', async ({ api, openApp, capture, t }) => {
  const game = await startGame(await createGameRoom(api), 'battleship');
  const page = await openApp({ account: inviter });
  await openBoard(page);
  await captureBothSizes(capture, page, 'games-fleet-placement');
  await pressButton(page, t('games.rules'));
  await capture(page, 'games-rules');
  await page.keyboard.press('Escape');
  await postOpening(game);
  await pressButton(page, t('games.resign.action'));
  await capture(page, 'games-resign');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('games.resign.action') })
    .click();
  await expect(getHeading(page, t('games.resign.title'))).toBeHidden();
  await capture(page, 'games-result-lost');
  await pressButton(page, t('games.rematch.action'));
  await expect(getVisibleText(page, t('games.waitingHint'))).toBeVisible();
  await capture(page, 'games-rematch-waiting');
  await pressButton(page, t('games.actions.cancel'));
  await expect(getHeading(page, t('games.status.cancelled'))).toBeVisible();
  await capture(page, 'games-rematch-cancelled');
});

test('results', async ({ api, openApp, capture, t }) => {
  const room = await createGameRoom(api);
  await postMoves(await startGame(room, 'tic_tac_toe'), TIC_TAC_TOE_DRAW);
  await postMoves(
    await startGame(room, 'connect_four'),
    [37, 38, 31, 39, 32, 40, 25, 33, 26, 35, 19]
  );
  const page = await openApp({ account: inviter });
  await openRoom(page, CREW_NAME);
  await openCardBoard(page, t('boards.games.tic_tac_toe'));
  await capture(page, 'games-result-draw');
  await goBack(page, t);
  await openCardBoard(page, t('boards.games.connect_four'));
  await captureBothSizes(capture, page, 'games-result-won');
});

test('board states', async ({ api, openApp, capture, t }) => {
  const game = await startGame(await createGameRoom(api), 'tic_tac_toe');
  const page = await openApp({ account: inviter, allowedErrors });
  await openRoom(page, CREW_NAME);
  const loading = createSuspension();
  await page.route(`**/games/${game.id}`, loading.handleRoute);
  await pressButton(page, t('games.actions.play'));
  await capture(page, 'games-loading');
  await page.setAirplaneMode(true);
  loading.resume();
  await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
  await capture(page, 'games-error');
  await page.setAirplaneMode(false);

  const sending = createSuspension();
  await page.route('**/moves', sending.handleRoute);
  await getCell(page, 0).click();
  await capture(page, 'games-move-sending');
  await postMoves(game, [4, 2]);
  sending.resume();
  await expect(getVisibleText(page, t('errors.codes.game_version_stale'))).toBeVisible();
  await capture(page, 'games-move-refused');
  await page.setAirplaneMode(true);
  await expect(getVisibleText(page, t('common.offline'))).toBeVisible();
  await expect(getVisibleText(page, t('errors.codes.game_version_stale'))).toBeHidden();
  await capture(page, 'games-offline');
  await page.setAirplaneMode(false);

  await pressButton(page, t('safety.blockOrReport'));
  await capture(page, 'games-safety');
  await confirmBlock(page, t, opponent.displayName);
  await expect(
    getVisibleText(page, t('safety.block.done', { name: opponent.displayName }))
  ).toBeHidden();
  await capture(page, 'games-blocked');
  await getResponseData(
    game.players[0].client.DELETE('/messages/{messageId}', {
      params: { path: { messageId: game.id } },
    })
  );
  await expect(getHeading(page, t('games.unavailable'))).toBeVisible();
  await capture(page, 'games-unavailable');
});

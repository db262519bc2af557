import { createI18n } from '../src/i18n/createI18n';
import { getChatRow, getVisibleText, openRoom, restartOnceStored } from './flows/chat';
import {
  createGameRoom,
  fetchGame,
  getCell,
  getGameCard,
  getPlayerCard,
  inviter,
  openBoard,
  opponent,
  pickGame,
  pickOpponent,
  postInvitation,
  postMove,
  postMoves,
  spectator,
  startGame,
  TIC_TAC_TOE_WIN,
} from './flows/games';
import { createSuspension } from './flows/media';
import { answerDialog, CREW_NAME } from './flows/messages';
import { blockUser, confirmBlock } from './flows/safety';
import { getHeading, pressButton } from './flows/signUp';
import { expect, test } from './support';

const allowedErrors = [/status of 4\d\d/];

test('an invite in a group is accepted and opens the board', async ({ api, openApp, t }) => {
  await createGameRoom(api);
  const inviterPage = await openApp({ account: inviter });
  const opponentPage = await openApp({ account: opponent });
  await openRoom(inviterPage, CREW_NAME);

  await pickGame(inviterPage, t, 'othello');
  await pickOpponent(inviterPage, t, opponent.displayName);
  await pressButton(inviterPage, 'Send invite');
  await expect(getGameCard(inviterPage, `Waiting for ${opponent.displayName}`)).toBeVisible();
  await openRoom(opponentPage, CREW_NAME);
  await pressButton(opponentPage, 'Accept');

  await expect(getPlayerCard(opponentPage, inviter.displayName)).toContainText('Their turn');
  await expect(getGameCard(inviterPage, 'Your turn')).toBeVisible();
});

test('checkers in a direct chat in Thai invites the peer to Thai rules', async ({
  api,
  openApp,
}) => {
  const [sender, peer] = await Promise.all([api.signIn(inviter), api.signIn(opponent)]);
  const room = await sender.createDirectRoom(peer);
  await sender.sendMessage(room.id, 'พักเที่ยงแล้ว');
  const page = await openApp({ account: inviter, language: 'th' });
  await openRoom(page, opponent.displayName);

  await pickGame(page, createI18n('th').t, 'checkers');
  await pressButton(page, 'ส่งคำชวน');

  await expect(getGameCard(page, 'หมากฮอสไทย')).toBeInViewport();
  const games = (await peer.listMessages(room.id)).flatMap(({ game }) => game ?? []);
  expect(games).toMatchObject([{ variant: 'thai', opponentId: peer.user.id }]);
});

for (const { account, label, expectedStatus } of [
  { account: opponent, label: 'Decline', expectedStatus: 'Invite declined' },
  { account: inviter, label: 'Cancel invite', expectedStatus: 'Invite cancelled' },
]) {
  test(`${label} closes the invitation`, async ({ api, openApp }) => {
    await postInvitation(await createGameRoom(api), 'mancala');
    const page = await openApp({ account });
    await openRoom(page, CREW_NAME);

    await pressButton(page, label);

    await expect(getGameCard(page, expectedStatus)).toBeVisible();
    await expect(page.getByRole('button', { name: label })).toBeHidden();
  });
}

test('the chat list follows whose turn it is', async ({ api, openApp }) => {
  const game = await startGame(await createGameRoom(api), 'othello');
  const page = await openApp({ account: opponent });
  await expect(getChatRow(page, CREW_NAME)).toContainText(`${inviter.displayName}’s turn`);

  await postMove(game);

  await expect(getChatRow(page, CREW_NAME)).toContainText('Othello: your turn');
});

test('another member sees the result and cannot open the board', async ({ api, openApp }) => {
  const game = await startGame(await createGameRoom(api), 'tic_tac_toe');
  const page = await openApp({ account: spectator });
  await openRoom(page, CREW_NAME);

  await postMoves(game, TIC_TAC_TOE_WIN);

  await expect(getGameCard(page, `${inviter.displayName} won`)).toBeVisible();
  await expect(page.getByRole('button', { name: 'View board' })).toBeHidden();
});

test('a rematch after a resignation swaps the sides', async ({ api, openApp }) => {
  await startGame(await createGameRoom(api), 'tic_tac_toe');
  const inviterPage = await openApp({ account: inviter });
  const opponentPage = await openApp({ account: opponent });
  await Promise.all([inviterPage, opponentPage].map(openBoard));

  await pressButton(inviterPage, 'Resign');
  await inviterPage.getByRole('dialog').getByRole('button', { name: 'Resign' }).click();
  await expect(getHeading(opponentPage, 'You won')).toBeVisible();
  await pressButton(inviterPage, 'Rematch');
  await expect(getHeading(inviterPage, `Waiting for ${opponent.displayName}`)).toBeVisible();
  await pressButton(opponentPage, 'Accept rematch');

  await expect(getPlayerCard(opponentPage, 'You')).toHaveAccessibleName('You, X, Your turn');
  await expect(getPlayerCard(inviterPage, 'You')).toHaveAccessibleName('You, O');
});

test('cancelling the resign dialog keeps the game going', async ({ api, openApp }) => {
  const game = await startGame(await createGameRoom(api), 'tic_tac_toe');
  const page = await openApp({ account: inviter });
  await openBoard(page);

  await pressButton(page, 'Resign');
  await answerDialog(page, 'Resign this game?', 'Cancel');

  expect((await fetchGame(game, 0)).game.status).toBe('playing');
});

test('a game resumes after the server and the app restart', async ({ api, server, openApp }) => {
  const game = await startGame(await createGameRoom(api), 'tic_tac_toe');
  await postMoves(game, TIC_TAC_TOE_WIN.slice(0, -1));
  const page = await openApp({ account: inviter, allowedErrors: [/net::ERR_|WebSocket/] });
  await openBoard(page);

  await server.kill();
  await server.start();
  await restartOnceStored(page, game.id);
  await openBoard(page);
  await getCell(page, 2).click();

  await expect(getHeading(page, 'You won')).toBeVisible();
});

test('a game continues on another device', async ({ api, openApp }) => {
  const game = await startGame(await createGameRoom(api), 'tic_tac_toe');
  const firstPage = await openApp({ account: inviter });
  await openBoard(firstPage);
  await getCell(firstPage, 0).click();
  await expect(getPlayerCard(firstPage, opponent.displayName)).toContainText('Their turn');
  await postMoves(game, [3, 1, 4]);

  const secondPage = await openApp({ account: inviter });
  await openBoard(secondPage);
  await getCell(secondPage, 2).click();

  await expect(getHeading(firstPage, 'You won')).toBeVisible();
});

test('the board catches up after the connection returns', async ({ api, openApp }) => {
  const game = await startGame(await createGameRoom(api), 'tic_tac_toe');
  const page = await openApp({ account: opponent });
  await openBoard(page);
  await page.setAirplaneMode(true);
  await postMove(game, 4);

  await page.setAirplaneMode(false);

  await expect(getCell(page, 4)).toHaveAccessibleName(/X, last move/);
});

test('a move overtaken by another device is refused with its cause', async ({ api, openApp }) => {
  const game = await startGame(await createGameRoom(api), 'tic_tac_toe');
  const page = await openApp({ account: inviter, allowedErrors });
  await openBoard(page);
  const { handleRoute, resume } = createSuspension();
  await page.route('**/moves', handleRoute);
  await getCell(page, 0).click();

  await postMove(game, 4);
  resume();

  await expect(
    getVisibleText(page, 'The board has changed. Check it before you move.')
  ).toBeVisible();
  await expect(getCell(page, 0)).toHaveAccessibleName(/empty$/);
});

for (const { blocker, blocked, code } of [
  { blocker: 0, blocked: 1, code: 'user_blocked' },
  { blocker: 1, blocked: 0, code: 'user_unavailable' },
] as const) {
  test(`a block stops an invite with ${code}`, async ({ api, openApp, t }) => {
    const { roomId, players } = await createGameRoom(api);
    await blockUser(players[blocker], players[blocked]);
    const page = await openApp({ account: inviter, allowedErrors });
    await openRoom(page, CREW_NAME);

    await pickGame(page, t, 'gomoku');
    await pickOpponent(page, t, opponent.displayName);
    await pressButton(page, 'Send invite');

    await expect(getVisibleText(page, t(`errors.codes.${code}`))).toBeVisible();
    expect((await players[0].listMessages(roomId)).filter(({ game }) => game)).toEqual([]);
  });
}

test('blocking the opponent from the board stops play', async ({ api, openApp, t }) => {
  await startGame(await createGameRoom(api), 'tic_tac_toe');
  const page = await openApp({ account: inviter });
  await openBoard(page);

  await pressButton(page, t('safety.blockOrReport'));
  await confirmBlock(page, t, opponent.displayName);

  await expect(
    getVisibleText(page, t('games.blocked', { name: opponent.displayName }))
  ).toBeVisible();
  await expect(getCell(page, 0)).toBeDisabled();
});

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomUUID } from 'node:crypto';

import type { GameAction, GameVariant } from '../../src/api/types';
import { ACTION_CODES, type GameName, type Move } from '../../src/games/view';
import { accounts, expect, getResponseData, type Api, type ApiSession } from '../support';
import { playMove } from './boards';
import { openRoom } from './chat';
import { openAttachSheet } from './media';
import { createCrew, CREW_NAME } from './messages';
import { getRow } from './safety';
import { pressButton } from './signUp';

export const [inviter, opponent, spectator] = accounts;

/** X, who is the inviter, completes the top row. */
export const TIC_TAC_TOE_WIN = [0, 3, 1, 4, 2];
export const TIC_TAC_TOE_DRAW = [0, 1, 2, 4, 3, 5, 7, 6, 8];

export interface TestGame {
  id: string;
  name: GameName;
  /** The sessions of player 0 and player 1. */
  players: [ApiSession, ApiSession];
}

export async function createGameRoom(api: Api) {
  const { roomId, sessions } = await createCrew(api, inviter, opponent, spectator);
  const players: TestGame['players'] = [sessions[0], sessions[1]];
  return { roomId, players };
}

type GameRoom = Awaited<ReturnType<typeof createGameRoom>>;

export async function postInvitation(
  { roomId, players }: GameRoom,
  name: GameName,
  variant?: GameVariant
): Promise<TestGame> {
  const { id } = await getResponseData(
    players[0].client.POST('/rooms/{roomId}/games', {
      params: { path: { roomId } },
      body: { clientMessageId: randomUUID(), name, variant, opponentId: players[1].user.id },
    })
  );
  return { id, name, players };
}

function getParams(game: TestGame) {
  return { path: { messageId: game.id } };
}

export function postGameAction(game: TestGame, player: 0 | 1, action: GameAction) {
  const { client } = game.players[player];
  return getResponseData(
    client.POST('/games/{messageId}/actions', { params: getParams(game), body: { action } })
  );
}

export async function startGame(room: GameRoom, name: GameName, variant?: GameVariant) {
  const game = await postInvitation(room, name, variant);
  await postGameAction(game, 1, 'accept');
  return game;
}

export function fetchGame(game: TestGame, player: 0 | 1) {
  const { client } = game.players[player];
  return getResponseData(client.GET('/games/{messageId}', { params: getParams(game) }));
}

/** Returns the first player who can move, with the game as they see it. */
export async function fetchTurn(game: TestGame) {
  const firstSession = await fetchGame(game, 0);
  const player = firstSession.view!.activePlayers.includes(0) ? 0 : 1;
  const { view, version } = player === 0 ? firstSession : await fetchGame(game, 1);
  return { player, version, legalMoves: view!.legalMoves } as const;
}

/** Picks Ready when it is legal, and otherwise a move that varies with `plyIndex`. */
export function selectMove(legalMoves: Move[], plyIndex: number): Move {
  const readyMove = legalMoves.find(([code]) => code === ACTION_CODES.ready);
  return readyMove ?? legalMoves[(plyIndex * 37 + 11) % legalMoves.length]!;
}

/** Makes a move over HTTP for whoever's turn it is: on `cell`, or else that of `selectMove`. */
export async function postMove(game: TestGame, cell?: number) {
  const { player, version, legalMoves } = await fetchTurn(game);
  const move = cell === undefined ? selectMove(legalMoves, version) : [cell];
  return getResponseData(
    game.players[player].client.POST('/games/{messageId}/moves', {
      params: getParams(game),
      body: { version, move },
    })
  );
}

export async function postMoves(game: TestGame, cells: number[]) {
  for (const cell of cells) await postMove(game, cell);
}

/** Taps a move on the page of whoever's turn it is, and waits until the server has it. */
export async function tapMove(game: TestGame, pages: [Page, Page], t: TFunction, cell?: number) {
  const { player, version, legalMoves } = await fetchTurn(game);
  const page = pages[player];
  const response = page.waitForResponse(
    candidate => candidate.url().endsWith('/moves') && candidate.request().method() === 'POST'
  );
  await playMove(page, t, game.name, cell === undefined ? selectMove(legalMoves, version) : [cell]);
  expect((await response).status()).toBe(200);
}

export function getGameCard(page: Page, text = '') {
  return page.getByTestId('game-card').filter({ visible: true, hasText: text });
}

export function getPlayerCard(page: Page, name: string) {
  return page.getByRole('status', { name: new RegExp(`^${name}, `) });
}

export function getCell(page: Page, index: number) {
  return page.getByTestId(`board-cell-${index}`);
}

/** Goes from the room to the board of the card that contains `text`. */
export async function openCardBoard(page: Page, text?: string) {
  await getGameCard(page, text).getByRole('button').first().click();
  await expect(page.getByTestId('game-board')).toBeVisible();
}

/** Goes from the chat list to the board of the room's only game. */
export async function openBoard(page: Page) {
  await openRoom(page, CREW_NAME);
  await openCardBoard(page);
}

export async function openGamePicker(page: Page, t: TFunction) {
  await openAttachSheet(page, t);
  await pressButton(page, t('games.label'));
}

/** Goes from a room to the invite form of a game. */
export async function pickGame(page: Page, t: TFunction, name: GameName) {
  await openGamePicker(page, t);
  await getRow(page, t(`boards.games.${name}`)).click();
}

export async function pickOpponent(page: Page, t: TFunction, name: string) {
  await getRow(page, t('games.invite.opponent')).click();
  await page.getByRole('radio', { name }).click();
  await expect(getRow(page, t('games.invite.opponent'))).toContainText(name);
}

import type { Page } from '@playwright/test';

import type { Message } from '../src/api/types';
import {
  getVisibleText,
  goBack,
  openRoom,
  scrollList,
  scrollUntilVisible,
  sendNumberedMessages,
} from './flows/chat';
import {
  createGameRoom,
  inviter,
  openCardBoard,
  opponent,
  postInvitation,
  startGame,
} from './flows/games';
import { createCrew, CREW_NAME } from './flows/messages';
import { pressButton } from './flows/signUp';
import { expect, getResponseData, test } from './support';

const HISTORY_LENGTH = 10_000;
/** Larger than the server's page size, so that few requests load the whole history. */
const STUB_PAGE_SIZE = 2000;
const MAX_MOUNTED_ROW_COUNT = 100;

/** Serves "Load 1" to "Load `HISTORY_LENGTH`" from `senderId` as the history of every room. */
async function stubHistory(page: Page, senderId: string) {
  const createdAt = new Date().toISOString();
  await page.route(/\/rooms\/[^/]+\/messages(\?|$)/, route => {
    const url = new URL(route.request().url());
    const roomId = url.pathname.split('/').at(-2)!;
    const endSeq = Number(url.searchParams.get('before') ?? HISTORY_LENGTH + 1);
    const startSeq = Math.max(1, endSeq - STUB_PAGE_SIZE);
    const messages = Array.from({ length: endSeq - startSeq }, (_, index): Message => {
      const seq = startSeq + index;
      const text = `Load ${seq}`;
      return {
        id: `${roomId}-${seq}`,
        roomId,
        seq,
        senderId,
        kind: 'text',
        text,
        links: [],
        createdAt,
      };
    });
    const json = { messages, hasMore: startSeq > 1, seq: HISTORY_LENGTH, users: [] };
    return route.fulfill({ json });
  });
}

test('a room of 10,000 messages mounts a bounded number of rows', async ({ openApp, api }) => {
  const owner = await api.signIn(opponent);
  const page = await openApp({ account: opponent });
  await stubHistory(page, owner.user.id);
  await owner.createGroup(CREW_NAME, [await api.signIn(inviter)]);
  await openRoom(page, CREW_NAME);
  await expect(getVisibleText(page, `Load ${HISTORY_LENGTH}`)).toBeInViewport();
  const mountedRowCounts: number[] = [];

  await expect(async () => {
    // FlashList ignores scroll events just after a page is prepended, so each attempt causes two.
    await scrollList(page, 200);
    await scrollList(page, -100_000);
    mountedRowCounts.push(await page.getByText(/^Load \d+$/).count());
    await expect(getVisibleText(page, 'Load 1')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000, intervals: [0] });

  expect(Math.max(...mountedRowCounts)).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('a room opened at its unread marker follows a burst of tall messages', async ({
  openApp,
  api,
}) => {
  const room = await createGameRoom(api);
  const [sender] = room.players;
  await postInvitation(room, 'checkers');
  await sendNumberedMessages(sender, room.roomId, 9);
  const page = await openApp({ account: opponent });
  await openRoom(page, CREW_NAME);
  await expect(getVisibleText(page, 'Load 9')).toBeInViewport();

  for (const name of ['gomoku', 'tic_tac_toe', 'connect_four', 'othello'] as const) {
    await postInvitation(room, name);
  }
  await sender.sendMessage(room.roomId, 'Pick a game');

  await expect(getVisibleText(page, 'Pick a game')).toBeInViewport();
});

test('a room at its end follows messages after a visit to another screen', async ({
  openApp,
  api,
  t,
}) => {
  const room = await createGameRoom(api);
  const [sender] = room.players;
  await sendNumberedMessages(sender, room.roomId, 30);
  await startGame(room, 'gomoku');
  const page = await openApp({ account: inviter });
  await openRoom(page, CREW_NAME);
  await openCardBoard(page);
  await goBack(page, t);

  await room.players[1].sendMessage(room.roomId, 'Your move');

  await expect(getVisibleText(page, 'Your move')).toBeInViewport();
});

test('a room that is scrolled back keeps its position under another screen', async ({
  openApp,
  api,
  t,
}) => {
  const { roomId, sessions } = await createCrew(api, inviter, opponent);
  await sendNumberedMessages(sessions[0], roomId, 45);
  const page = await openApp({ account: inviter });
  await openRoom(page, CREW_NAME);
  await expect(getVisibleText(page, 'Load 45')).toBeInViewport();
  await scrollUntilVisible(page, -300, getVisibleText(page, 'Load 18'));

  await pressButton(page, t('chat.room.info'));
  await expect(getVisibleText(page, t('checklist.title'))).toBeVisible();
  await goBack(page, t);

  await expect(getVisibleText(page, 'Load 25')).toBeInViewport();
});

test('a room at its end stays there when its viewport shrinks', async ({ openApp, api }) => {
  const { roomId, sessions } = await createCrew(api, inviter, opponent);
  await sendNumberedMessages(sessions[0], roomId, 30);
  const page = await openApp({ account: inviter });
  await openRoom(page, CREW_NAME);
  await expect(getVisibleText(page, 'Load 30')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(getVisibleText(page, 'Load 30')).toBeInViewport();
});

test('a room at its end stays there when its last row grows', async ({ openApp, api, t }) => {
  const { roomId, sessions } = await createCrew(api, inviter, opponent);
  await sendNumberedMessages(sessions[0], roomId, 30);
  const { id: messageId } = await sessions[0].sendMessage(roomId, 'Pour plan');
  const page = await openApp({ account: inviter });
  await openRoom(page, CREW_NAME);
  await expect(getVisibleText(page, 'Pour plan')).toBeInViewport();

  await getResponseData(
    sessions[0].client.PATCH('/messages/{messageId}', {
      params: { path: { messageId } },
      body: { text: `${'Step\n'.repeat(15)}Done` },
    })
  );

  await expect(getVisibleText(page, t('editing.label'))).toBeInViewport();
});

import {
  getVisibleText,
  goBack,
  openRoom,
  scrollUntilVisible,
  sendNumberedMessages,
} from './flows/chat';
import { postFiles } from './flows/media';
import { ROOM_NAME, test } from './flows/mediaRoom';
import { answerDialog, createCrew, CREW_NAME, runMessageAction } from './flows/messages';
import {
  getMatches,
  getResultRow,
  openRoomSearch,
  searchAllRooms,
  searchRoom,
} from './flows/messageSearch';
import { accounts, createTestFile, expect } from './support';

const NOTICE = 'พรุ่งนี้รื้อค้ำยันใต้กันสาด';

test('a Thai substring leads from the chat list to an old message', async ({
  room: { page, peer, roomId },
  t,
}) => {
  await goBack(page, t);
  await peer.sendMessage(roomId, NOTICE);
  await sendNumberedMessages(peer, roomId, 70);
  await openRoom(page, ROOM_NAME);
  await goBack(page, t);

  await searchAllRooms(page, t, 'รื้อค้ำยัน');
  await expect(getMatches(page)).toHaveText('รื้อค้ำยัน');
  await getResultRow(page, NOTICE).click();

  await expect(getVisibleText(page, 'Load 1')).toBeInViewport();
  await expect(getVisibleText(page, NOTICE)).toBeInViewport();
});

test('a search inside a room leads to a file of that room only', async ({
  room: { page, owner, peer, roomId },
  server,
  t,
}) => {
  const directRoom = await peer.createDirectRoom(owner);
  await peer.sendMessage(directRoom.id, 'Where is the lifting plan?');
  await postFiles(server, peer, { roomId, files: [createTestFile('Lifting plan.pdf', '%PDF')] });
  await sendNumberedMessages(owner, roomId, 30);

  await openRoomSearch(page, t);
  await searchRoom(page, t, ' LIFTING ');
  await expect(getMatches(page)).toHaveText(['Lifting']);
  await getResultRow(page, 'Lifting plan.pdf').click();

  await expect(page.getByRole('button', { name: /^Lifting plan\.pdf, PDF/ })).toBeInViewport();
});

test('Back leads from a result to the results, and then to the end of the room', async ({
  api,
  openApp,
  t,
}) => {
  const { roomId, sessions } = await createCrew(api, accounts[0], accounts[1]);
  await sessions[0].sendMessage(roomId, NOTICE);
  await sendNumberedMessages(sessions[0], roomId, 90);
  const page = await openApp({ account: accounts[0] });
  await openRoom(page, CREW_NAME);
  await openRoomSearch(page, t);
  await searchRoom(page, t, 'กันสาด');
  await getResultRow(page, NOTICE).click();
  await expect(getVisibleText(page, 'Load 1')).toBeInViewport();

  await goBack(page, t);
  await expect(getResultRow(page, NOTICE)).toBeVisible();
  await goBack(page, t);

  await expect(getVisibleText(page, 'Load 90')).toBeInViewport();
});

test('hidden and deleted messages are not found', async ({
  room: { page, peer, roomId },
  openApp,
  t,
}) => {
  for (const text of ['Permit hidden', 'Permit deleted', 'Permit kept']) {
    await peer.sendMessage(roomId, text);
  }
  await runMessageAction(page, t, 'Permit hidden', 'deleteForMe');
  await answerDialog(page, t('chat.deletion.forMeTitle'), t('common.delete'));
  await openRoomSearch(page, t);
  await searchRoom(page, t, 'permit');
  await expect(getMatches(page)).toHaveCount(2);

  const peerPage = await openApp({ account: accounts[1] });
  await openRoom(peerPage, ROOM_NAME);
  await runMessageAction(peerPage, t, 'Permit deleted', 'deleteForEveryone');
  await answerDialog(peerPage, t('chat.deletion.forEveryoneTitle'), t('common.delete'));

  await expect(getMatches(page)).toHaveCount(1);
  await expect(getResultRow(page, 'Permit kept')).toBeVisible();
});

test('scrolling loads the next page', async ({ room: { page, peer, roomId }, t }) => {
  await sendNumberedMessages(peer, roomId, 40);
  await openRoomSearch(page, t);
  await searchRoom(page, t, 'load');
  await expect(getResultRow(page, 'Load 40,')).toBeVisible();

  await scrollUntilVisible(page, 2000, getResultRow(page, 'Load 1,'));
});

test('a search made offline runs on reconnect', async ({ room: { page, peer, roomId }, t }) => {
  await peer.sendMessage(roomId, NOTICE);
  await goBack(page, t);
  await page.setAirplaneMode(true);
  await searchAllRooms(page, t, 'กันสาด');
  await expect(getVisibleText(page, t('messageSearch.offlineMessage'))).toBeVisible();

  await page.setAirplaneMode(false);

  await expect(getResultRow(page, NOTICE)).toBeVisible();
});

import { getChatRow, getComposer, getVisibleText, goBack, openRoom } from '../flows/chat';
import {
  createPhotos,
  getCaptionField,
  getTile,
  openAttachSheet,
  openRoomSection,
  postFiles,
  selectChats,
} from '../flows/media';
import { putReaction, putReadMarker } from '../flows/messageFeatures';
import { getMatches, searchAllRooms } from '../flows/messageSearch';
import {
  closeSheet,
  getProgressButton,
  openMessageActions,
  pinMessage,
  postMention,
  postMessage,
} from '../flows/messages';
import { pressButton } from '../flows/signUp';
import {
  accounts,
  createTestFile,
  expect,
  getResponseData,
  test as base,
  type ApiSession,
  type AppPage,
} from '../support';
import { captureLargeText } from '../support/screenshots';

const LONG_NAME = 'ประสิทธิ์ชัย วงศ์สุวรรณรุ่งเรืองพิพัฒน์';
const GROUP_NAME = 'งานระบบสุขาภิบาลอาคารจอดรถฝั่งตะวันออก ชั้นที่ ๒';
const TEXT = 'ปั๊มน้ำชั้น 2 เสร็จแล้ว';

interface LongNameRoom {
  roomId: string;
  owner: ApiSession;
  peer: ApiSession;
  page: AppPage;
}

const test = base.extend<{ room: LongNameRoom }>({
  /** An open group whose name and other member's name are long and Thai. */
  room: async ({ api, openApp }, provideRoom) => {
    const [owner, peer] = await Promise.all([api.signIn(accounts[0]), api.signIn(accounts[1])]);
    await getResponseData(peer.client.PATCH('/me', { body: { displayName: LONG_NAME } }));
    const { id: roomId } = await owner.createGroup(GROUP_NAME, [peer]);
    const page = await openApp({ account: accounts[0] });
    await openRoom(page, GROUP_NAME);
    await provideRoom({ roomId, owner, peer, page });
  },
});

test('messages with long names and large text', async ({
  room: { page, owner, peer, roomId },
  capture,
  t,
}) => {
  const message = await owner.sendMessage(roomId, TEXT);
  await pinMessage(owner, roomId, message.id);
  await putReadMarker(peer, message);
  await putReaction(peer, message.id, 'like');
  await postMessage(peer, roomId, { text: 'รับทราบครับ', replyToId: message.id });
  await expect(getVisibleText(page, 'รับทราบครับ')).toBeVisible();
  await captureLargeText(capture, page, 'room-reply');
  await postMention(peer, roomId, owner, 'example-bad.test/login');
  await postMessage(peer, roomId, { text: 'ห้ามเข้าโซน C', important: true });
  await expect(getVisibleText(page, 'ห้ามเข้าโซน C')).toBeVisible();
  await captureLargeText(capture, page, 'room-link-warning');

  await openMessageActions(page, t, 'ห้ามเข้าโซน C');
  await captureLargeText(capture, page, 'messages-actions');
  await pressButton(page, t('chat.actions.reply'));
  await getComposer(page, t).fill('@');
  await captureLargeText(capture, page, 'messages-mention-picker');
  await getComposer(page, t).clear();
  await pressButton(page, t('chat.reply.cancel'));

  await postMessage(owner, roomId, { text: 'คลุมปูนด้วย', important: true });
  await expect(getProgressButton(page, t, 0, 1)).toBeVisible();
  await captureLargeText(capture, page, 'room-important');
  await getProgressButton(page, t, 0, 1).click();
  await expect(page.getByRole('group').first()).toBeVisible();
  await captureLargeText(capture, page, 'messages-confirmations');
});

test('lists with long names and large text', async ({
  room: { page, peer, roomId },
  capture,
  t,
}) => {
  await goBack(page, t);
  await postMessage(peer, roomId, { text: TEXT, important: true });
  await expect(getChatRow(page, GROUP_NAME)).toContainText(TEXT);
  await captureLargeText(capture, page, 'chat-list');
  await searchAllRooms(page, t, 'ปั๊มน้ำ');
  await expect(getMatches(page).first()).toBeVisible();
  await captureLargeText(capture, page, 'search-results');

  await page.device.shareFiles(await createPhotos(page, 2));
  await getCaptionField(page, t).fill(TEXT);
  await captureLargeText(capture, page, 'share-preview');
  await pressButton(page, t('sharing.chooseChats'));
  await selectChats(page, [GROUP_NAME]);
  await captureLargeText(capture, page, 'share-chats');
});

test('media with long names and large text', async ({
  room: { page, peer, roomId },
  server,
  capture,
  t,
}) => {
  const drawing = createTestFile(`แบบ${GROUP_NAME} rev3.pdf`, '%PDF');
  await postFiles(server, peer, { roomId, files: await createPhotos(page, 2), text: TEXT });
  await postFiles(server, peer, { roomId, files: [drawing] });
  await expect(page.getByRole('button', { name: drawing.name })).toBeVisible();
  await captureLargeText(capture, page, 'media-room');
  await openMessageActions(page, t, TEXT);
  await captureLargeText(capture, page, 'features-photo-actions');
  await closeSheet(page);
  await getTile(page, t, { total: 2 }).click();
  await captureLargeText(capture, page, 'media-viewer');
  await goBack(page, t);
  await openRoomSection(page, t, 'files');
  await expect(page.getByRole('button', { name: drawing.name })).toBeVisible();
  await captureLargeText(capture, page, 'media-tab-files');
  await goBack(page, t);
  await openAttachSheet(page, t);
  await captureLargeText(capture, page, 'media-attach-sheet');
});

import {
  getComposer,
  getVisibleText,
  openRoom,
  scrollUntilVisible,
  sendNumberedMessages,
} from '../flows/chat';
import { createPhotos, getTile, openRoomSection, postFiles } from '../flows/media';
import { putReadMarker } from '../flows/messageFeatures';
import { createCrew, CREW_NAME, runMessageAction } from '../flows/messages';
import { holdRequests } from '../flows/requests';
import { getHeading, newAccount, pressButton, signUp } from '../flows/signUp';
import { restartWithoutCache } from '../flows/storage';
import { accounts, expect, getResponseData, test } from '../support';

const [lek, somchai] = accounts;
const DEVICE = { account: lek, allowedErrors: [/status of 500/] };
const CAPTION = 'ผูกเหล็กชั้น 12 เสร็จแล้วครับ';
/** One more than the server's page size. */
const PAGED_MESSAGE_COUNT = 51;

test('the readers sheet', async ({ api, openApp, capture, t }) => {
  const { roomId, sessions } = await createCrew(api, lek, somchai);
  const [admin, reader] = sessions;
  const page = await openApp(DEVICE);
  const failMarkers = await holdRequests(page, '**/read-markers');
  await openRoom(page, CREW_NAME);
  const message = await admin.sendMessage(roomId, 'Zone C is taped off');
  await expect(getVisibleText(page, 'Zone C is taped off')).toBeVisible();
  await putReadMarker(reader, message);

  await pressButton(page, t('receipts.readers', { total: 1 }));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'features-readers-loading');
  failMarkers();
  await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
  await capture(page, 'features-readers-error');

  await page.unroute('**/read-markers');
  await pressButton(page, t('common.retry'));
  await expect(getHeading(page, t('receipts.readers', { total: 1 }))).toBeVisible();
  const path = { roomId, userId: reader.user.id };
  await getResponseData(
    admin.client.DELETE('/rooms/{roomId}/members/{userId}', { params: { path } })
  );
  await expect(getVisibleText(page, t('receipts.noReaders'))).toBeVisible();
  await capture(page, 'features-readers-empty');
});

test('the album list and the mention picker', async ({ api, server, openApp, capture, t }) => {
  const { roomId, sessions } = await createCrew(api, lek, somchai);
  const page = await openApp(DEVICE);
  const failAlbums = await holdRequests(page, '**/albums');
  const failMembers = await holdRequests(page, '**/members');
  await restartWithoutCache(page);
  const files = await createPhotos(page, 2);
  await postFiles(server, sessions[1], { roomId, files, text: CAPTION });
  await openRoom(page, CREW_NAME);

  await getComposer(page, t).fill('@');
  await capture(page, 'messages-mention-picker-loading');
  failMembers();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture(page, 'messages-mention-picker-error');
  await getComposer(page, t).clear();

  await runMessageAction(page, t, CAPTION, 'saveToAlbum');
  await expect(getHeading(page, t('albums.saving.title'))).toBeVisible();
  await capture(page, 'features-save-to-album-loading');
  failAlbums();
  await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
  await capture(page, 'features-save-to-album-error');
  await page.unroute('**/albums');
  await pressButton(page, t('common.retry'));
  await expect(getVisibleText(page, t('albums.empty.title'))).toBeVisible();
  await capture(page, 'features-save-to-album-empty');
});

test('a further page of media', async ({ api, server, openApp, capture, t }) => {
  const { roomId, sessions } = await createCrew(api, lek, somchai);
  const page = await openApp(DEVICE);
  const files = await createPhotos(page, 1);
  for (let index = 0; index < PAGED_MESSAGE_COUNT; index++) {
    await postFiles(server, sessions[0], { roomId, files });
  }
  const failPage = await holdRequests(page, /\/media\?.*before=/);
  await openRoom(page, CREW_NAME);
  await openRoomSection(page, t, 'visual');
  await expect(getTile(page, t, { total: PAGED_MESSAGE_COUNT - 1 })).toBeVisible();

  await scrollUntilVisible(page, 5000, page.getByLabel(t('common.loading'), { exact: true }));
  await capture(page, 'media-tab-loading-more');
  failPage();
  await scrollUntilVisible(page, 5000, page.getByRole('button', { name: t('common.retry') }));
  await capture(page, 'media-tab-more-failed');
});

test('an older page of messages', async ({ api, openApp, capture, t }) => {
  const { roomId, sessions } = await createCrew(api, lek, somchai);
  await sendNumberedMessages(sessions[0], roomId, PAGED_MESSAGE_COUNT);
  const page = await openApp(DEVICE);
  const failPage = await holdRequests(page, /\/messages\?.*before=/);
  await openRoom(page, CREW_NAME);
  await expect(getVisibleText(page, `Load ${PAGED_MESSAGE_COUNT}`)).toBeVisible();

  await scrollUntilVisible(page, -5000, page.getByLabel(t('chat.room.loadingOlder')));
  await capture(page, 'room-loading-older');
  failPage();
  await expect(getVisibleText(page, t('chat.room.olderFailed'))).toBeVisible();
  await capture(page, 'room-older-failed');
});

test('sharing without chats', async ({ openApp, server, capture, t }) => {
  const page = await openApp();
  await signUp(page, t, server, newAccount);
  await expect(getHeading(page, t('chat.list.emptyTitle'))).toBeVisible();

  await page.device.shareText('https://example.com/method-statement');
  await expect(getVisibleText(page, t('sharing.noChatsMessage'))).toBeVisible();
  await capture(page, 'share-no-chats');
});

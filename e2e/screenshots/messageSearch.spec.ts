import { getVisibleText, goBack } from '../flows/chat';
import { createSuspension, postFiles } from '../flows/media';
import { test } from '../flows/mediaRoom';
import {
  getMatches,
  getResultRow,
  openRoomSearch,
  SEARCH_PATTERN,
  searchAllRooms,
  searchRoom,
} from '../flows/messageSearch';
import { holdRequests } from '../flows/requests';
import { createTestFile, expect } from '../support';
import { captureBothSizes } from '../support/screenshots';

test.use({ allowedError: /status of 500/ });

test('message search', async ({ room: { page, owner, peer, roomId }, server, capture, t }) => {
  const directRoom = await peer.createDirectRoom(owner);
  await peer.sendMessage(directRoom.id, 'Can you check the slab edge before lunch?');
  await postFiles(server, peer, { roomId, files: [createTestFile('แบบ slab rev3.pdf', '%PDF')] });
  await owner.sendMessage(roomId, 'The pump arrives at 13:30, so the slab must be clear by noon.');
  await peer.sendMessage(roomId, 'พรุ่งนี้เทคอนกรีต slab ชั้น 12 เก้าโมงเช้า ให้ทุกคนเข้าประตู 4');

  await openRoomSearch(page, t);
  await capture(page, 'search-room-prompt');
  const { handleRoute, resume } = createSuspension();
  await page.route(SEARCH_PATTERN, handleRoute);
  await searchRoom(page, t, 'slab');
  await capture(page, 'search-loading');
  resume();
  await expect(getMatches(page)).toHaveCount(3);
  await capture(page, 'search-room-results');
  await getResultRow(page, 'so the slab').click();
  await capture(page, 'search-jump');

  await goBack(page, t);
  await goBack(page, t);
  await goBack(page, t);
  await searchAllRooms(page, t, 'slab');
  await expect(getResultRow(page, 'slab edge')).toBeVisible();
  await captureBothSizes(capture, page, 'search-results');
  await searchAllRooms(page, t, 'xylophone');
  await expect(getVisibleText(page, t('messageSearch.emptyTitle'))).toBeVisible();
  await capture(page, 'search-empty');

  const failSearch = await holdRequests(page, SEARCH_PATTERN);
  failSearch();
  await searchAllRooms(page, t, 'pump');
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await capture(page, 'search-error');

  await page.unroute(SEARCH_PATTERN);
  await page.setAirplaneMode(true);
  await searchAllRooms(page, t, 'edge');
  await expect(getVisibleText(page, t('messageSearch.offlineMessage'))).toBeVisible();
  await capture(page, 'search-offline');
  await searchAllRooms(page, t, 'slab');
  await expect(getVisibleText(page, t('messageSearch.offlineMessage'))).toBeVisible();
  await capture(page, 'search-offline-chats');
});

import { truncate, writeFile } from 'node:fs/promises';

import { getVisibleText, goBack, openTab } from '../flows/chat';
import {
  attachFileFromDisk,
  attachFiles,
  choosePhoto,
  createPhotos,
  createSuspension,
  DOWNLOAD_PATTERN,
  failTransfers,
  getCaptionField,
  getTile,
  openAttachSheet,
  openRoomSection,
  OVERSIZED_BYTE_COUNT,
  postFiles,
  routeTransfers,
  selectChats,
  selectRoomSection,
  sendPreview,
  suspendTransfers,
  UPLOAD_PATTERN,
  waitForImage,
} from '../flows/media';
import { ROOM_NAME, test } from '../flows/mediaRoom';
import { getHeading, pressButton } from '../flows/signUp';
import { createTestFile, createTestImage, createTestVideo, expect } from '../support';

const CAPTION = 'เหล็กเสริมชั้น 12 พร้อมเทแล้ว';
const DRAWING = createTestFile('แบบชั้น 12 (แก้ไข) rev3.pdf', Buffer.alloc(440_000, '%PDF'));
const SCHEDULE = createTestFile('pour-schedule.xlsx', Buffer.alloc(38_000, 'PK'));
const UPLOAD_BYTES_PER_SECOND = 5000;
const SMALL_PHONE = { width: 320, height: 568 };

test.use({ allowedError: /status of 50[07]/ });

test('sending', async ({ room: { page }, capture, t }) => {
  const photos = await createPhotos(page, 3);
  await openAttachSheet(page, t);
  await capture(page, 'media-attach-sheet');
  await pressButton(page, t('media.sources.camera'));
  await capture(page, 'media-camera-modes');
  await page.device.setPermission('camera', 'blocked');
  await pressButton(page, t('media.sources.recordVideo'));
  await expect(getHeading(page, t('media.permission.camera.title'))).toBeVisible();
  await capture(page, 'media-camera-denied');
  await pressButton(page, t('media.permission.dismiss'));

  await failTransfers(page, UPLOAD_PATTERN, 507, 'storage_full');
  await attachFiles(page, t, 'file', [DRAWING]);
  await expect(getCaptionField(page, t)).toBeVisible();
  await capture(page, 'media-preview-file');
  await sendPreview(page, t);
  await expect(page.getByText(t('errors.codes.storage_full'))).toBeVisible();

  await page.unroute(UPLOAD_PATTERN);
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: UPLOAD_BYTES_PER_SECOND,
  });
  await attachFiles(page, t, 'gallery', photos);
  await getCaptionField(page, t).fill(CAPTION);
  await capture(page, 'media-preview');
  await sendPreview(page, t, CAPTION);
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /\d\d/);
  await capture(page, 'media-uploading');
});

test('refusals', async ({ room: { page }, capture, t }, testInfo) => {
  await page.device.setPermission('photos', 'blocked');
  await openAttachSheet(page, t);
  await pressButton(page, t('media.sources.gallery'));
  await expect(getHeading(page, t('media.permission.photos.title'))).toBeVisible();
  await capture(page, 'media-photos-denied');
  await pressButton(page, t('media.permission.dismiss'));

  const filePath = testInfo.outputPath('drone-survey.zip');
  await writeFile(filePath, '');
  await truncate(filePath, OVERSIZED_BYTE_COUNT);
  await attachFileFromDisk(page, t, filePath);
  await expect(getHeading(page, t('media.preview.emptyTitle'))).toBeVisible();
  await capture(page, 'media-preview-oversized');
});

test('viewing', async ({ room: { page, owner, peer, roomId }, server, capture, t }) => {
  const photos = await createPhotos(page, 8);
  await postFiles(server, peer, { roomId, files: photos, text: CAPTION });
  await postFiles(server, owner, {
    roomId,
    files: [await createTestVideo(page)],
    poster: await createTestImage(page, { width: 480, height: 270 }),
  });
  await postFiles(server, peer, { roomId, files: [DRAWING, SCHEDULE] });
  await waitForImage(getTile(page, t, { kind: 'video' }));
  await capture(page, 'media-room');

  await getTile(page, t, { position: 5, total: 8 }).click();
  await waitForImage(page.getByRole('img', { name: 'site-5.jpg' }), 1200);
  await capture(page, 'media-viewer');
  await goBack(page, t);

  await peer.sendMessage(roomId, 'https://example.com/method-statement http://192.0.2.7/login');
  await openRoomSection(page, t, 'visual');
  await waitForImage(getTile(page, t, { position: 9, total: 9 }));
  await capture(page, 'media-tab-visual');
  const resumeDownloads = await suspendTransfers(page, DOWNLOAD_PATTERN);
  await getTile(page, t, { kind: 'video', total: 9 }).click();
  await capture(page, 'media-viewer-video');
  await pressButton(page, t('media.viewer.play'));
  await capture(page, 'media-video-downloading');
  resumeDownloads();
  await expect(page.locator('video')).toBeVisible();
  await capture(page, 'media-video-playing');
  await goBack(page, t);
  await goBack(page, t);

  await suspendTransfers(page, DOWNLOAD_PATTERN);
  await selectRoomSection(page, t, 'files');
  await page.getByRole('button', { name: SCHEDULE.name }).click();
  await capture(page, 'media-tab-files');
  await selectRoomSection(page, t, 'links');
  await expect(page.getByRole('link')).toHaveCount(2);
  await capture(page, 'media-tab-links');
});

test('loading, failed and offline', async ({
  room: { page, peer, roomId },
  server,
  capture,
  t,
}) => {
  const photos = await createPhotos(page, 3);
  await failTransfers(page, DOWNLOAD_PATTERN, 500, 'internal_error');
  await postFiles(server, peer, { roomId, files: photos.slice(0, 2) });
  await postFiles(server, peer, { roomId, files: [DRAWING] });
  await expect(getVisibleText(page, t('media.download.failed'))).toHaveCount(2);
  await page.getByRole('button', { name: DRAWING.name }).click();
  await expect(getVisibleText(page, t('media.download.retryHint'))).toBeVisible();
  await suspendTransfers(page, DOWNLOAD_PATTERN);
  await postFiles(server, peer, { roomId, files: photos.slice(2) });
  await expect(getTile(page, t)).toBeVisible();
  await capture(page, 'media-room-loading-and-failed');

  await routeTransfers(page, DOWNLOAD_PATTERN, route => route.abort('internetdisconnected'));
  await page.setAirplaneMode(true);
  await getTile(page, t, { total: 2 }).click();
  await expect(getVisibleText(page, t('errors.codes.network_unavailable'))).toBeVisible();
  await capture(page, 'media-viewer-offline');
  await goBack(page, t);
  await page.getByRole('button', { name: DRAWING.name }).click();
  await expect(getVisibleText(page, t('media.download.offlineHint'))).toBeVisible();
  await expect(getVisibleText(page, t('common.offline'))).toBeVisible();
  await capture(page, 'media-room-offline');
  await openRoomSection(page, t, 'visual');
  await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
  await capture(page, 'media-tab-offline');
});

test('unplayable video', async ({ room: { page, peer, roomId }, server, capture, t }) => {
  await routeTransfers(page, DOWNLOAD_PATTERN, route =>
    route.fulfill({ headers: { 'Access-Control-Allow-Origin': '*' }, body: 'unsupported codec' })
  );
  await postFiles(server, peer, { roomId, files: [await createTestVideo(page)] });
  await expect(getTile(page, t, { kind: 'video' })).toBeVisible();
  await capture(page, 'media-video-without-poster');
  await getTile(page, t, { kind: 'video' }).click();
  await expect(getHeading(page, t('media.viewer.playbackFailed'))).toBeVisible();
  await capture(page, 'media-video-unplayable');
});

test('empty tab and photos', async ({ room: { page }, capture, t }) => {
  await pressButton(page, t('chat.room.info'));
  await choosePhoto(page, t, t('media.photo.group'), await createTestImage(page));
  await capture(page, 'media-group-photo');
  const suspension = createSuspension();
  await page.route('**/media?*', suspension.handleRoute);
  await selectRoomSection(page, t, 'visual');
  await capture(page, 'media-tab-loading');
  suspension.resume();
  await expect(getHeading(page, t('media.library.empty.visual'))).toBeVisible();
  await capture(page, 'media-tab-empty');

  await goBack(page, t);
  await goBack(page, t);
  await openTab(page, t('common.tabs.settings'));
  await choosePhoto(page, t, t('media.photo.profile'), await createTestImage(page, { seed: 2 }));
  await pressButton(page, t('media.photo.profile'));
  await capture(page, 'media-profile-photo');
});

test('sharing', async ({ room: { page }, capture, t }) => {
  await page.device.shareText('https://example.com/method-statement');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture(page, 'share-link');
  await page.getByRole('searchbox').fill('เครน');
  await capture(page, 'share-no-results');
  await goBack(page, t);

  await page.device.shareFiles([...(await createPhotos(page, 2)), createTestFile('notes.txt', '')]);
  await getCaptionField(page, t).fill(CAPTION);
  await capture(page, 'share-preview');
  await pressButton(page, t('sharing.chooseChats'));
  await selectChats(page, [ROOM_NAME, 'Tower B structure']);
  await capture(page, 'share-chats');
  await page.setViewportSize(SMALL_PHONE);
  await capture(page, 'share-chats-small');
});

test('small phone', async ({ room: { page, peer, roomId }, server, capture, t }) => {
  await page.setViewportSize(SMALL_PHONE);
  const photos = await createPhotos(page, 5);
  await postFiles(server, peer, { roomId, files: photos, text: CAPTION });
  await postFiles(server, peer, { roomId, files: [DRAWING] });
  await waitForImage(getTile(page, t, { position: 5, total: 5 }));
  await capture(page, 'media-room-small');
  await openAttachSheet(page, t);
  await capture(page, 'media-attach-sheet-small');
  await page.device.pickFiles(photos, () => pressButton(page, t('media.sources.gallery')));
  await getCaptionField(page, t).fill(CAPTION);
  await capture(page, 'media-preview-small');
  await sendPreview(page, t);
  await openRoomSection(page, t, 'visual');
  await waitForImage(getTile(page, t, { total: 10 }));
  await capture(page, 'media-tab-small');
});

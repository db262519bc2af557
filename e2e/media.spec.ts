import { readFile, truncate, writeFile } from 'node:fs/promises';

import { getVisibleText, openRoom, restartOnceStored, sendMessage } from './flows/chat';
import {
  attachFileFromDisk,
  attachFiles,
  countStoredObjects,
  createPhotos,
  failTransfers,
  getCaptionField,
  getTile,
  openAttachSheet,
  OVERSIZED_BYTE_COUNT,
  sendPreview,
  suspendTransfers,
  UPLOAD_PATTERN,
  waitForImage,
} from './flows/media';
import { ROOM_NAME, test } from './flows/mediaRoom';
import { getHeading, pressButton } from './flows/signUp';
import { accounts, createTestFile, createTestVideo, expect, type ApiSession } from './support';

const CAPTION = 'เหล็กเสริมชั้น 12 พร้อมแล้ว';

async function listTexts(session: ApiSession, roomId: string) {
  const messages = await session.listMessages(roomId);
  return messages.filter(message => message.kind !== 'system').map(message => message.text);
}

test('photos with a caption reach another member, without a removed one', async ({
  room: { page },
  openApp,
  t,
}) => {
  const peerPage = await openApp({ account: accounts[1] });
  await openRoom(peerPage, ROOM_NAME);

  await attachFiles(page, t, 'gallery', await createPhotos(page, 3));
  await page.getByRole('radio', { name: 'site-2.jpg' }).click();
  await pressButton(page, t('media.preview.remove', { name: 'site-2.jpg' }));
  await sendPreview(page, t, CAPTION);

  await expect(getVisibleText(peerPage, CAPTION)).toBeVisible();
  await waitForImage(getTile(peerPage, t, { position: 1, total: 2 }));
  await getTile(peerPage, t, { position: 2, total: 2 }).click();
  await waitForImage(peerPage.getByRole('img', { name: 'site-3.jpg' }), 1200);
});

test('the camera adds a photo to the preview', async ({ room: { page, peer, roomId }, t }) => {
  const photos = await createPhotos(page, 2);
  await page.device.pickFiles(photos.slice(0, 1), () =>
    pressButton(page, t('media.sources.takePhoto'))
  );
  await pressButton(page, t('media.preview.add'));
  await pressButton(page, t('media.sources.camera'));
  await page.device.pickFiles(photos.slice(1), () =>
    pressButton(page, t('media.sources.takePhoto'))
  );
  await expect(page.getByRole('radio')).toHaveCount(2);
  await sendPreview(page, t);

  await expect
    .poll(async () => (await peer.listMessages(roomId)).at(-1)?.attachments?.length)
    .toBe(2);
});

test('a video arrives with a poster and a duration, and plays', async ({
  room: { page },
  openApp,
  t,
}) => {
  await attachFiles(page, t, 'gallery', [await createTestVideo(page)]);
  await sendPreview(page, t);

  const peerPage = await openApp({ account: accounts[1] });
  await openRoom(peerPage, ROOM_NAME);
  const tile = getTile(peerPage, t, { kind: 'video' });
  await waitForImage(tile);
  await expect(tile).toContainText(/0:0\d/);
  await tile.click();
  await expect
    .poll(() => peerPage.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});

test('a file keeps its Thai name and its content', async ({ room: { page }, openApp, t }) => {
  const file = createTestFile('แบบชั้น 2 (แก้ไข) 100%.pdf', '%PDF-1.7 floor plan', 'application/pdf');
  await attachFiles(page, t, 'file', [file]);
  await sendPreview(page, t);

  const peerPage = await openApp({ account: accounts[1] });
  await openRoom(peerPage, ROOM_NAME);
  const [download] = await Promise.all([
    peerPage.waitForEvent('download'),
    pressButton(peerPage, `${file.name}, PDF · 19 B`),
  ]);
  expect(download.suggestedFilename()).toBe(file.name);
  expect(await readFile(await download.path())).toEqual(file.buffer);
});

test('an upload queued offline survives a restart and is sent once', async ({
  room: { page, peer, roomId },
  t,
}) => {
  await page.setAirplaneMode(true);
  await attachFiles(page, t, 'gallery', await createPhotos(page, 1));
  await sendPreview(page, t, CAPTION);
  await restartOnceStored(page, CAPTION);

  await openRoom(page, ROOM_NAME);
  await expect(getVisibleText(page, t('media.upload.waiting'))).toBeVisible();
  await page.setAirplaneMode(false);

  await waitForImage(getTile(page, t));
  expect(await listTexts(peer, roomId)).toEqual([CAPTION]);
});

test('a cancelled upload sends and stores nothing', async ({
  room: { page, peer, roomId },
  server,
  t,
}) => {
  const initialObjectCount = await countStoredObjects(server);
  const resumeUploads = await suspendTransfers(page, UPLOAD_PATTERN);
  await attachFiles(page, t, 'gallery', await createPhotos(page, 1));
  await sendPreview(page, t, CAPTION);

  await pressButton(page, t('media.upload.cancel'));
  await expect(getVisibleText(page, CAPTION)).toBeHidden();
  resumeUploads();
  await sendMessage(page, t, 'Wrong photo');

  await expect.poll(() => listTexts(peer, roomId)).toEqual(['Wrong photo']);
  expect(await countStoredObjects(server)).toBe(initialObjectCount);
});

test('text sent during an upload arrives first', async ({ room: { page, peer, roomId }, t }) => {
  const resumeUploads = await suspendTransfers(page, UPLOAD_PATTERN);
  await attachFiles(page, t, 'gallery', await createPhotos(page, 1));
  await sendPreview(page, t, CAPTION);
  await expect(page.getByRole('progressbar', { name: t('media.upload.label') })).toBeVisible();

  await sendMessage(page, t, 'Stop the pour');
  await expect.poll(() => listTexts(peer, roomId)).toEqual(['Stop the pour']);
  resumeUploads();
  await expect.poll(() => listTexts(peer, roomId)).toEqual(['Stop the pour', CAPTION]);
});

test.describe(() => {
  test.use({ allowedError: /status of 507/ });

  test('a refused upload shows the cause and is sent on Retry', async ({ room: { page }, t }) => {
    await failTransfers(page, UPLOAD_PATTERN, 507, 'storage_full');
    await attachFiles(page, t, 'gallery', await createPhotos(page, 1));
    await sendPreview(page, t);
    await expect(page.getByText(t('errors.codes.storage_full'))).toBeVisible();

    await page.unroute(UPLOAD_PATTERN);
    await pressButton(page, t('common.retry'));
    await waitForImage(getTile(page, t));
  });
});

test('a file over 100 MB is refused in the preview', async ({ room: { page }, t }, testInfo) => {
  const filePath = testInfo.outputPath('survey.zip');
  await writeFile(filePath, '');
  await truncate(filePath, OVERSIZED_BYTE_COUNT);

  await attachFileFromDisk(page, t, filePath);

  await expect(page.getByRole('alert')).toHaveText(
    t('media.refusals.too_large', { name: 'survey.zip' })
  );
  await expect(getCaptionField(page, t)).toBeHidden();
});

for (const permission of ['camera', 'photos'] as const) {
  test(`a denied ${permission} permission shows a card that opens the settings`, async ({
    room: { page },
    t,
  }) => {
    await page.device.setPermission(permission, 'blocked');
    if (permission === 'photos') await openAttachSheet(page, t);
    await pressButton(
      page,
      t(permission === 'photos' ? 'media.sources.gallery' : 'media.sources.takePhoto')
    );

    await expect(getHeading(page, t(`media.permission.${permission}.title`))).toBeVisible();
    await pressButton(page, t('media.permission.openSettings'));
    await expect.poll(page.device.getOpenedSettings).toEqual([permission]);
  });
}

import type { Page } from '@playwright/test';

import { getVisibleText, goBack, openRoom, restartOnceStored } from './flows/chat';
import {
  createPhotos,
  DOWNLOAD_PATTERN,
  dragFingers,
  failTransfers,
  getTile,
  openRoomSection,
  postFiles,
  selectRoomSection,
  suspendTransfers,
  waitForImage,
} from './flows/media';
import { ROOM_NAME, test } from './flows/mediaRoom';
import { pressButton } from './flows/signUp';
import { createTestFile, expect } from './support';

const PHOTO_WIDTH = 1200;

function getPhoto(page: Page, position: number) {
  return page.getByRole('img', { name: `site-${position}.jpg` });
}

test.describe('with two photos open', () => {
  test.beforeEach(async ({ room: { page, peer, roomId }, server, t }) => {
    await postFiles(server, peer, { roomId, files: await createPhotos(page, 2), text: 'Rebar' });
    await waitForImage(getTile(page, t, { total: 2 }));
    await getTile(page, t, { total: 2 }).click();
    await waitForImage(getPhoto(page, 1), PHOTO_WIDTH);
  });

  test('a swipe shows the next photo', async ({ room: { page }, t }) => {
    await dragFingers(page, [[370, 20]]);
    await expect(
      getVisibleText(page, t('media.position', { position: 2, total: 2 }))
    ).toBeVisible();
    await expect(getPhoto(page, 2)).toBeInViewport({ ratio: 0.9 });
  });

  test('a pinch enlarges the photo', async ({ room: { page } }) => {
    await dragFingers(page, [
      [170, 50],
      [220, 340],
    ]);
    await expect
      .poll(async () => (await getPhoto(page, 1).boundingBox())?.width)
      .toBeGreaterThan(600);
  });

  test('Share exports the visible photo', async ({ room: { page }, t }) => {
    await pressButton(page, t('media.viewer.next'));
    await expect(page.getByRole('button', { name: t('media.viewer.next') })).toBeDisabled();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressButton(page, t('media.viewer.share')),
    ]);
    expect(download.suggestedFilename()).toBe('site-2.jpg');
  });

  test('a photo seen once opens offline after a restart', async ({ room: { page }, t }) => {
    await page.setAirplaneMode(true);
    await restartOnceStored(page, 'site-1.jpg');
    await openRoom(page, ROOM_NAME);

    await waitForImage(getTile(page, t, { total: 2 }));
    await getTile(page, t, { total: 2 }).click();
    await waitForImage(getPhoto(page, 1), PHOTO_WIDTH);
  });
});

test('a tile keeps its size when its photo loads', async ({
  room: { page, peer, roomId },
  server,
  t,
}) => {
  const resumeDownloads = await suspendTransfers(page, DOWNLOAD_PATTERN);
  await postFiles(server, peer, { roomId, files: await createPhotos(page, 1) });
  const tile = getTile(page, t);
  const { width, height } = (await tile.boundingBox())!;

  resumeDownloads();
  await waitForImage(tile);
  expect(await tile.boundingBox()).toMatchObject({ width, height });
});

test.describe(() => {
  test.use({ allowedError: /status of 500/ });

  test('a photo that fails to load says so, and loads on Retry', async ({
    room: { page, peer, roomId },
    server,
    t,
  }) => {
    await failTransfers(page, DOWNLOAD_PATTERN, 500, 'internal_error');
    await postFiles(server, peer, { roomId, files: await createPhotos(page, 1) });
    await expect(getTile(page, t)).toContainText(t('media.download.failed'));
    await getTile(page, t).click();
    await expect(page.getByRole('alert')).toHaveText(t('errors.codes.internal_error'));

    await page.unroute(DOWNLOAD_PATTERN);
    await pressButton(page, t('common.retry'));
    await waitForImage(getPhoto(page, 1), PHOTO_WIDTH);
  });
});

test('Room Info lists the photos, files and links of the room', async ({
  room: { page, peer, roomId },
  server,
  t,
}) => {
  await postFiles(server, peer, { roomId, files: await createPhotos(page, 2) });
  await postFiles(server, peer, { roomId, files: [createTestFile('pour-plan.pdf', '%PDF-1.7')] });
  await peer.sendMessage(roomId, 'Method statement: https://example.com/method');

  await openRoomSection(page, t, 'visual');
  await getTile(page, t, { position: 2, total: 2 }).click();
  await expect(getPhoto(page, 2)).toBeInViewport();
  await goBack(page, t);

  await selectRoomSection(page, t, 'files');
  await expect(page.getByRole('button', { name: 'pour-plan.pdf' })).toBeVisible();

  await selectRoomSection(page, t, 'links');
  await page.getByRole('link', { name: 'example.com/method' }).click();
  await expect.poll(() => page.device.getOpenedUrls()).toEqual(['https://example.com/method']);
});

import { getVisibleText, goBack, openRoom, openTab, restartOnceStored } from '../flows/chat';
import {
  createPhotos,
  createSuspension,
  failTransfers,
  getTile,
  UPLOAD_PATTERN,
  waitForImage,
} from '../flows/media';
import { ROOM_NAME, test } from '../flows/mediaRoom';
import {
  addAlbumPhotos,
  deleteAlbum,
  getEntry,
  getUnsentPhotos,
  openAlbum,
  openNotes,
  pickAlbumPhotos,
  postAlbum,
  selectAlbums,
} from '../flows/notesAndAlbums';
import { getHeading, getTextbox, pressButton } from '../flows/signUp';
import { expect } from '../support';
import { captureBothSizes, captureLargeText } from '../support/screenshots';

const NAME = 'งานคอนกรีตเสาและคานชั้น 12 อาคารบี ฝั่งทิศตะวันออก';
const CAPTIONS = ['', 'Rebar at grid B, before the pour', 'ผิวคอนกรีตเสา C4 หลังถอดแบบ'];

test('albums', async ({ room: { page, peer, roomId }, server, capture, t }) => {
  const files = await createPhotos(page, 5);
  await openNotes(page, t);
  await selectAlbums(page, t);
  await expect(getHeading(page, t('albums.empty.title'))).toBeVisible();
  await capture(page, 'albums-empty');
  await pressButton(page, t('albums.create'));
  await getTextbox(page, t('albums.name.label')).fill('Snag list');
  await capture(page, 'albums-name');
  await pressButton(page, t('albums.name.create'));
  await expect(getHeading(page, t('albums.photos.emptyTitle'))).toBeVisible();
  await capture(page, 'albums-no-photos');
  await goBack(page, t);

  await postAlbum(server, peer, { roomId, name: 'Crane inspection', files: files.slice(3) });
  await postAlbum(server, peer, {
    roomId,
    name: NAME,
    files: files.slice(0, 3),
    captions: CAPTIONS,
  });
  await waitForImage(getEntry(page, NAME));
  await captureBothSizes(capture, page, 'albums-list');
  await getEntry(page, NAME).click();
  await waitForImage(getTile(page, t, { position: 3, total: 3 }));
  await captureBothSizes(capture, page, 'albums-album');
  await getTile(page, t, { total: 3 }).click();
  await waitForImage(page.getByRole('img', { name: 'site-3.jpg' }), 1200);
  await capture(page, 'albums-viewer');
  await goBack(page, t);
  await pressButton(page, t('albums.photos.options', { position: 1 }));
  await pressButton(page, t('albums.caption.edit'));
  await expect(getTextbox(page, t('albums.caption.label'))).toBeVisible();
  await capture(page, 'albums-caption');
  await goBack(page, t);
  await pressButton(page, t('albums.options'));
  await capture(page, 'albums-options');
  await pressButton(page, t('albums.delete.action'));
  await expect(getHeading(page, t('albums.delete.title'))).toBeVisible();
  await capture(page, 'albums-delete');
  await pressButton(page, t('common.cancel'));
  await pickAlbumPhotos(page, t, files.slice(3), 'เสา C5');
  await captureBothSizes(capture, page, 'albums-add-photos');
});

test('an album that does not load', async ({
  room: { page, peer, roomId },
  server,
  capture,
  t,
}) => {
  await postAlbum(server, peer, { roomId, name: NAME });
  await page.route('**/albums/*', createSuspension().handleRoute);
  await openAlbum(page, t, NAME);
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture(page, 'albums-loading');
  await goBack(page, t);
  await page.unroute('**/albums/*');
  await page.setAirplaneMode(true);
  await getEntry(page, NAME).click();
  await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
  await captureBothSizes(capture, page, 'albums-offline');
  await addAlbumPhotos(page, t, await createPhotos(page, 1));
  await waitForImage(getUnsentPhotos(page, t));
  await capture(page, 'albums-offline-queued');

  await page.device.setPermission('camera', 'blocked');
  await pressButton(page, t('albums.photos.add'));
  await pressButton(page, t('media.sources.takePhoto'));
  await expect(getHeading(page, t('media.permission.camera.title'))).toBeVisible();
  await capture(page, 'albums-camera-denied');
});

test('unsent photos', async ({ room: { page, peer, roomId }, server, capture, t }) => {
  const files = await createPhotos(page, 4);
  const album = await postAlbum(server, peer, {
    roomId,
    name: NAME,
    files: files.slice(0, 2),
    captions: CAPTIONS,
  });
  await openAlbum(page, t, NAME);
  await waitForImage(getTile(page, t, { position: 2, total: 2 }));
  await failTransfers(page, UPLOAD_PATTERN, 409, 'album_full');
  await addAlbumPhotos(page, t, files.slice(2, 3), 'เสา C5');
  await expect(page.getByRole('alert')).toContainText(t('errors.codes.album_full'));
  await page.unroute(UPLOAD_PATTERN);

  await page.route('**/albums/*/photos', createSuspension().handleRoute);
  await addAlbumPhotos(page, t, files.slice(3));
  await expect(getVisibleText(page, t('media.upload.progress', { percent: 100 }))).toBeVisible();
  await capture(page, 'albums-uploading');
  await page.setAirplaneMode(true);
  await restartOnceStored(page, CAPTIONS[1]!);
  await openRoom(page, ROOM_NAME);
  await openAlbum(page, t, NAME);
  await expect(getVisibleText(page, t('checklist.offlineWithUnsent', { count: 1 }))).toBeVisible();
  await captureBothSizes(capture, page, 'albums-queued');
  await captureLargeText(capture, page, 'albums-queued');
  await pressButton(page, t('media.upload.cancel'));
  await expect(getHeading(page, t('albums.unsent.deleteTitle'))).toBeVisible();
  await capture(page, 'albums-queued-delete');
  await pressButton(page, t('common.cancel'));
  await goBack(page, t);
  await capture(page, 'albums-list-queued');

  await deleteAlbum(peer, album.id);
  await page.unroute('**/albums/*/photos');
  await page.setAirplaneMode(false);
  await restartOnceStored(page, 'album_not_found');
  await openTab(page, t('common.tabs.tasks'));
  await expect(page.getByText(t('albums.unsent.title'))).toHaveCount(2);
  await captureBothSizes(capture, page, 'albums-refused-in-tasks');
});

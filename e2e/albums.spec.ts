import { getVisibleText, goBack, openRoom, openTab, restartOnceStored } from './flows/chat';
import {
  createPhotos,
  dragFingers,
  failTransfers,
  getTile,
  UPLOAD_PATTERN,
  waitForImage,
} from './flows/media';
import { ROOM_NAME, test } from './flows/mediaRoom';
import {
  addAlbumPhotos,
  deleteAlbum,
  getEntry,
  getUnsentPhotos,
  openAlbum,
  openNotes,
  postAlbum,
  selectAlbums,
} from './flows/notesAndAlbums';
import { getHeading, getTextbox, pressButton } from './flows/signUp';
import { expect } from './support';

const NAME = 'Level 12 columns';
const CAPTIONS = ['เหล็กเสริมเสา C4', 'Formwork, east side'] as const;

test('a new album takes photos with captions', async ({ room: { page }, t }) => {
  await openNotes(page, t);
  await selectAlbums(page, t);
  await pressButton(page, t('albums.create'));
  await getTextbox(page, t('albums.name.label')).fill(NAME);
  await pressButton(page, t('albums.name.create'));
  await addAlbumPhotos(page, t, await createPhotos(page, 2), CAPTIONS[0]);
  await waitForImage(getTile(page, t, { position: 2, total: 2 }));
  await expect(getVisibleText(page, CAPTIONS[0])).toBeVisible();
});

test('creating an album again after a lost response keeps one', async ({ room: { page }, t }) => {
  await openNotes(page, t);
  await selectAlbums(page, t);
  await pressButton(page, t('albums.create'));
  await getTextbox(page, t('albums.name.label')).fill(NAME);
  await page.route('**/rooms/*/albums', async route => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await pressButton(page, t('albums.name.create'));
  await expect(getVisibleText(page, t('errors.codes.network_unavailable'))).toBeVisible();
  await page.unroute('**/rooms/*/albums');

  await pressButton(page, t('albums.name.create'));

  await expect(getHeading(page, NAME)).toBeVisible();
  await goBack(page, t);
  await expect(getEntry(page, NAME)).toHaveCount(1);
});

test.describe('an unsent photo', () => {
  let albumId: string;

  test.beforeEach(async ({ room: { page, peer, roomId }, server, t }) => {
    ({ id: albumId } = await postAlbum(server, peer, { roomId, name: NAME }));
    await openAlbum(page, t, NAME);
    await expect(getHeading(page, t('albums.photos.emptyTitle'))).toBeVisible();
  });

  test('is added when the signal returns', async ({ room: { page }, t }) => {
    await page.setAirplaneMode(true);
    await addAlbumPhotos(page, t, await createPhotos(page, 2), CAPTIONS[0]);
    await expect(getUnsentPhotos(page, t)).toHaveCount(2);

    await page.setAirplaneMode(false);

    await waitForImage(getTile(page, t, { position: 2, total: 2 }));
    await expect(getUnsentPhotos(page, t)).toHaveCount(0);
    await expect(getVisibleText(page, CAPTIONS[0])).toBeVisible();
  });

  test('can be retried after a refusal', async ({ room: { page }, t }) => {
    await failTransfers(page, UPLOAD_PATTERN, 409, 'album_full');
    await addAlbumPhotos(page, t, await createPhotos(page, 1));
    await expect(page.getByRole('alert')).toContainText(t('errors.codes.album_full'));
    await page.unroute(UPLOAD_PATTERN);

    await pressButton(page, t('common.retry'));

    await waitForImage(getTile(page, t));
  });

  test('moves to Tasks when its album is deleted', async ({ room: { page, peer }, t }) => {
    await page.setAirplaneMode(true);
    await addAlbumPhotos(page, t, await createPhotos(page, 1));
    await expect(getUnsentPhotos(page, t)).toHaveCount(1);
    await deleteAlbum(peer, albumId);

    await page.setAirplaneMode(false);

    await expect(getHeading(page, t('errors.codes.album_not_found'))).toBeVisible();
    await restartOnceStored(page, 'album_not_found');
    await openTab(page, t('common.tabs.tasks'));
    await expect(getVisibleText(page, t('albums.unsent.title'))).toBeVisible();
  });
});

test.describe('in an album of two photos', () => {
  test.beforeEach(async ({ room: { page, peer, roomId }, server, t }) => {
    const files = await createPhotos(page, 2);
    await postAlbum(server, peer, { roomId, name: NAME, files, captions: [...CAPTIONS] });
    await openAlbum(page, t, NAME);
  });

  test('a swipe in the viewer shows the next older photo and its caption', async ({
    room: { page },
    t,
  }) => {
    await getTile(page, t, { total: 2 }).click();
    await waitForImage(page.getByRole('img', { name: 'site-2.jpg' }), 1200);
    await expect(getVisibleText(page, CAPTIONS[1])).toBeVisible();
    await dragFingers(page, [[370, 20]]);
    await expect(getVisibleText(page, CAPTIONS[0])).toBeVisible();
  });

  test('the photos are shown after a restart without signal', async ({ room: { page }, t }) => {
    await waitForImage(getTile(page, t, { total: 2 }));
    await page.setAirplaneMode(true);

    await restartOnceStored(page, CAPTIONS[1]);
    await openRoom(page, ROOM_NAME);
    await openAlbum(page, t, NAME);

    await waitForImage(getTile(page, t, { total: 2 }));
    await expect(getVisibleText(page, CAPTIONS[1])).toBeVisible();
  });

  test('a caption can be edited', async ({ room: { page }, t }) => {
    await pressButton(page, t('albums.photos.options', { position: 1 }));
    await pressButton(page, t('albums.caption.edit'));
    await getTextbox(page, t('albums.caption.label')).fill('Column C5');
    await pressButton(page, t('common.save'));
    await expect(getVisibleText(page, 'Column C5')).toBeVisible();
  });

  test('a photo can be removed', async ({ room: { page }, t }) => {
    await pressButton(page, t('albums.photos.options', { position: 1 }));
    await pressButton(page, t('media.photo.remove'));
    await pressButton(page, t('common.delete'));
    await expect(getTile(page, t, { total: 1 })).toBeVisible();
    await expect(getVisibleText(page, CAPTIONS[1])).toBeHidden();
  });

  test('the album can be renamed', async ({ room: { page }, t }) => {
    await pressButton(page, t('albums.options'));
    await pressButton(page, t('albums.rename'));
    await getTextbox(page, t('albums.name.label')).fill('Level 13');
    await pressButton(page, t('common.save'));
    await expect(getHeading(page, 'Level 13')).toBeVisible();
  });

  test('deleting the album returns to the list', async ({ room: { page }, t }) => {
    await pressButton(page, t('albums.options'));
    await pressButton(page, t('albums.delete.action'));
    await pressButton(page, t('common.delete'));
    await expect(getHeading(page, t('albums.empty.title'))).toBeVisible();
  });
});

import { getVisibleText } from './flows/chat';
import { createPhotos, dragFingers, getTile, waitForImage } from './flows/media';
import { test } from './flows/mediaRoom';
import { getEntry, openNotes, postAlbum, selectAlbums } from './flows/notesAndAlbums';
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
  await pressButton(page, t('albums.photos.add'));
  await page.device.pickFiles(await createPhotos(page, 2), () =>
    pressButton(page, t('media.sources.chooseFromGallery'))
  );
  await getTextbox(page, t('albums.caption.numberedLabel', { position: 2 })).fill(CAPTIONS[0]);
  await pressButton(page, t('albums.photos.submit'));
  await waitForImage(getTile(page, t, { position: 2, total: 2 }));
  await expect(getVisibleText(page, CAPTIONS[0])).toBeVisible();
});

test.describe('in an album of two photos', () => {
  test.beforeEach(async ({ room: { page, peer, roomId }, server, t }) => {
    const files = await createPhotos(page, 2);
    await postAlbum(server, peer, { roomId, name: NAME, files, captions: [...CAPTIONS] });
    await openNotes(page, t);
    await selectAlbums(page, t);
    await getEntry(page, NAME).click();
  });

  test('a swipe in the viewer shows the next photo and its caption', async ({
    room: { page },
    t,
  }) => {
    await getTile(page, t, { total: 2 }).click();
    await waitForImage(page.getByRole('img', { name: 'site-1.jpg' }), 1200);
    await expect(getVisibleText(page, CAPTIONS[0])).toBeVisible();
    await dragFingers(page, [[370, 20]]);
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
    await expect(getVisibleText(page, CAPTIONS[0])).toBeHidden();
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

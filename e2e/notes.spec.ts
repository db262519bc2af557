import { getVisibleText, goBack, openRoom, restartOnceStored } from './flows/chat';
import { createPhotos } from './flows/media';
import { ROOM_NAME, test } from './flows/mediaRoom';
import {
  deleteNote,
  getEntry,
  getSearchMatches,
  openNotes,
  postAlbum,
  postNote,
  putNoteBody,
  searchRoom,
} from './flows/notesAndAlbums';
import { getHeading, getTextbox, pressButton } from './flows/signUp';
import { accounts, expect } from './support';

const TITLE = 'Pour plan';
const TYPED_BODY = 'Pump arrives at 06:30';
const OTHER_BODY = 'Pump arrives at 08:00';

test('a new note is listed and can be read', async ({ room: { page }, t }) => {
  await openNotes(page, t);
  await pressButton(page, t('notes.create'));
  await getTextbox(page, t('notes.form.title')).fill(TITLE);
  await getTextbox(page, t('notes.form.body')).fill(TYPED_BODY);
  await pressButton(page, t('common.save'));
  await getEntry(page, TITLE).click();
  await expect(getHeading(page, TITLE)).toBeVisible();
  await expect(getVisibleText(page, TYPED_BODY)).toBeVisible();
});

test('an opened note can be read after a restart without signal', async ({
  room: { page, peer, roomId },
  t,
}) => {
  // The list's excerpt is the start of the body, so only the stored note holds its end.
  const body = `${'Check the formwork. '.repeat(12)}${OTHER_BODY}`;
  await postNote(peer, roomId, TITLE, body);
  await openNotes(page, t);
  await getEntry(page, TITLE).click();
  await expect(getVisibleText(page, body)).toBeVisible();
  await page.setAirplaneMode(true);

  await restartOnceStored(page, body);
  await openRoom(page, ROOM_NAME);
  await openNotes(page, t);
  await getEntry(page, TITLE).click();

  await expect(getVisibleText(page, body)).toBeVisible();
});

test('a member cannot edit or delete another author’s note', async ({
  room: { owner, roomId },
  openApp,
  t,
}) => {
  await postNote(owner, roomId, TITLE, OTHER_BODY);
  const page = await openApp({ account: accounts[1] });
  await openRoom(page, ROOM_NAME);
  await openNotes(page, t);
  await getEntry(page, TITLE).click();
  await expect(getHeading(page, TITLE)).toBeVisible();
  await expect(page.getByRole('button')).toHaveAccessibleName(t('common.back'));
});

test('deleting a note returns to the list', async ({ room: { page, peer, roomId }, t }) => {
  await postNote(peer, roomId, TITLE, OTHER_BODY);
  await openNotes(page, t);
  await getEntry(page, TITLE).click();
  await pressButton(page, t('notes.delete.action'));
  await pressButton(page, t('common.delete'));
  await expect(getHeading(page, t('notes.empty.title'))).toBeVisible();
});

test.describe('while editing', () => {
  let note: Awaited<ReturnType<typeof postNote>>;

  test.beforeEach(async ({ room: { page, peer, roomId }, t }) => {
    note = await postNote(peer, roomId, TITLE, 'Pump');
    await openNotes(page, t);
    await getEntry(page, TITLE).click();
    await pressButton(page, t('notes.edit'));
    await getTextbox(page, t('notes.form.body')).fill(TYPED_BODY);
  });

  test('a conflict shows the other version and keeps the typed text', async ({
    room: { page, peer },
    t,
  }) => {
    await putNoteBody(peer, note, OTHER_BODY);
    await pressButton(page, t('common.save'));
    await expect(page.getByRole('dialog')).toContainText(OTHER_BODY);
    await pressButton(page, t('notes.conflict.keepEditing'));
    await expect(getTextbox(page, t('notes.form.body'))).toHaveValue(TYPED_BODY);
  });

  test('a conflict can replace the other version', async ({ room: { page, peer }, t }) => {
    await putNoteBody(peer, note, OTHER_BODY);
    await pressButton(page, t('common.save'));
    await pressButton(page, t('notes.conflict.overwrite'));
    await expect(getHeading(page, TITLE)).toBeVisible();
    await expect(getVisibleText(page, TYPED_BODY)).toBeVisible();
  });

  test('a conflict can keep both versions', async ({ room: { page, peer }, t }) => {
    await putNoteBody(peer, note, OTHER_BODY);
    await pressButton(page, t('common.save'));
    await pressButton(page, t('notes.conflict.saveAsNew'));
    await expect(getHeading(page, TITLE)).toBeVisible();
    await goBack(page, t);
    await expect(getEntry(page, TITLE)).toContainText([TYPED_BODY, OTHER_BODY]);
  });

  test('the text of a note that was deleted can be saved as a new note', async ({
    room: { page, peer },
    t,
  }) => {
    await deleteNote(peer, note.id);
    await pressButton(page, t('common.save'));
    await expect(getHeading(page, t('notes.conflict.deletedTitle'))).toBeVisible();
    await pressButton(page, t('notes.conflict.saveAsNew'));
    await expect(getHeading(page, TITLE)).toBeVisible();
    await expect(getVisibleText(page, TYPED_BODY)).toBeVisible();
  });

  test('a save that fails offline keeps the typed text', async ({ room: { page }, t }) => {
    await page.setAirplaneMode(true);
    await pressButton(page, t('common.save'));
    await expect(getVisibleText(page, t('errors.codes.network_unavailable'))).toBeVisible();
    await expect(getTextbox(page, t('notes.form.body'))).toHaveValue(TYPED_BODY);
  });
});

test.describe('search', () => {
  test.beforeEach(async ({ room: { page, peer, roomId }, server, t }) => {
    await postNote(peer, roomId, TITLE, 'พรุ่งนี้เทคอนกรีตชั้นสาม');
    await postAlbum(server, peer, {
      roomId,
      name: 'งานคอนกรีตเสา',
      files: await createPhotos(page, 2),
      captions: ['ผิวคอนกรีตหลังถอดแบบ', 'เหล็กเสริม'],
    });
    await openNotes(page, t);
  });

  test('highlights a Thai word in a note, an album name and a caption', async ({
    room: { page },
    t,
  }) => {
    await searchRoom(page, t, 'คอนกรีต');
    await expect(getSearchMatches(page)).toHaveText(['คอนกรีต', 'คอนกรีต', 'คอนกรีต']);
  });

  test('a note result opens the note', async ({ room: { page }, t }) => {
    await searchRoom(page, t, 'เท');
    await getSearchMatches(page).click();
    await expect(getHeading(page, TITLE)).toBeVisible();
  });

  test('a caption result opens its photo', async ({ room: { page }, t }) => {
    await searchRoom(page, t, 'ถอดแบบ');
    await getSearchMatches(page).click();
    await expect(
      getVisibleText(page, t('media.position', { position: 2, total: 2 }))
    ).toBeVisible();
  });

  test('says when nothing matches', async ({ room: { page }, t }) => {
    await searchRoom(page, t, 'นั่งร้าน');
    await expect(getHeading(page, t('notes.search.emptyTitle'))).toBeVisible();
  });
});

import { confirmDialog } from '../flows/cards';
import { getVisibleText, goBack, openRoom } from '../flows/chat';
import {
  addChecklistItems,
  getItemOptionsButton,
  openChecklist,
  postTick,
} from '../flows/checklist';
import { createPhotos, createSuspension, uploadFile, waitForImage } from '../flows/media';
import { ROOM_NAME, test } from '../flows/mediaRoom';
import { closeSheet } from '../flows/messages';
import { getEntry, openNotes, postNote } from '../flows/notesAndAlbums';
import { getHeading, getTextbox, pressButton } from '../flows/signUp';
import { openSummary, SUMMARY_PATTERN } from '../flows/summary';
import { accounts, expect } from '../support';

const ITEMS = ['Check rebar spacing', 'ตรวจค้ำยันก่อนเทปูน'] as const;
const NOTE_TITLE = 'แผนเทคอนกรีตชั้น 12';

test('checklist of a member', async ({ room: { owner, roomId }, server, openApp, capture, t }) => {
  const page = await openApp({ account: accounts[1], permissions: { camera: 'blocked' } });
  await openRoom(page, ROOM_NAME);
  await openChecklist(page, t);
  await expect(getVisibleText(page, t('checklist.empty.memberMessage'))).toBeVisible();
  await capture(page, 'checklist-member-empty');

  await addChecklistItems(owner, roomId, [...ITEMS]);
  const [photo] = await createPhotos(page, 1);
  await postTick(owner, roomId, ITEMS[0], (await uploadFile(server, owner, photo!)).id);
  await waitForImage(
    page.getByRole('button', { name: t('checklist.item.photo', { text: ITEMS[0] }) })
  );
  await getItemOptionsButton(page, t, ITEMS[0]).click();
  await capture(page, 'checklist-photo-locked');
  await closeSheet(page);
  await getItemOptionsButton(page, t, ITEMS[1]).click();
  await capture(page, 'checklist-photo-sources');
  await pressButton(page, t('media.sources.takePhoto'));
  await expect(getHeading(page, t('media.permission.camera.title'))).toBeVisible();
  await capture(page, 'checklist-camera-denied');
});

test('checklist item that was added', async ({ room: { page }, capture, t }) => {
  await openChecklist(page, t);
  await pressButton(page, t('checklist.item.add'));
  await getTextbox(page, t('checklist.item.label')).fill(ITEMS[1]);
  await pressButton(page, t('checklist.item.addAnother'));
  await expect(getVisibleText(page, t('checklist.item.added', { text: ITEMS[1] }))).toBeVisible();
  await capture(page, 'checklist-item-added');
});

test('checklist that is not loaded', async ({ room: { owner, peer }, openApp, capture, t }) => {
  const page = await openApp({ account: accounts[1] });
  const { handleRoute, resume } = createSuspension();
  await page.route('**/rooms/*/checklist', handleRoute);
  await owner.createGroup('Night shift', [peer]);
  await openRoom(page, 'Night shift');
  await openChecklist(page, t);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'checklist-loading');
  await page.setAirplaneMode(true);
  resume();
  await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
  await capture(page, 'checklist-error');
});

test('notes offline', async ({ room: { page, owner, roomId }, capture, t }) => {
  await postNote(owner, roomId, NOTE_TITLE, 'รถปั๊มเข้าประตู 4 เวลา 06:30 น.');
  await openNotes(page, t);
  await getEntry(page, NOTE_TITLE).click();
  await pressButton(page, t('notes.delete.action'));
  await capture(page, 'notes-delete');
  await confirmDialog(page, t('common.cancel'));
  await goBack(page, t);

  await page.setAirplaneMode(true);
  await expect(getVisibleText(page, t('common.offline'))).toBeVisible();
  await capture(page, 'notes-offline');
  await pressButton(page, t('notes.create'));
  await getTextbox(page, t('notes.form.title')).fill('Gate 2 is closed until Friday');
  await pressButton(page, t('common.save'));
  await expect(getVisibleText(page, t('errors.codes.network_unavailable'))).toBeVisible();
  await capture(page, 'notes-save-failed');
});

test('summary that is not loaded', async ({ room: { page }, capture, t }) => {
  await page.route(SUMMARY_PATTERN, createSuspension().handleRoute);
  await openSummary(page, t);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'summary-loading');
});

import type { Page } from '@playwright/test';

import { getChatRow, getVisibleText, goBack, openRoom, sendNumberedMessages } from '../flows/chat';
import {
  addChecklistItems,
  dragItem,
  getChecklist,
  getChecklistItem,
  getItemOptionsButton,
  openChecklist,
  postChecklistReset,
  postTick,
} from '../flows/checklist';
import { createPhotos, createSuspension, uploadFile, waitForImage } from '../flows/media';
import { ROOM_NAME, test as base } from '../flows/mediaRoom';
import {
  deleteNote,
  getEntry,
  getSearchMatches,
  openNotes,
  postAlbum,
  postNote,
  putNoteBody,
  searchRoom,
} from '../flows/notesAndAlbums';
import { getHeading, getTextbox, pressButton } from '../flows/signUp';
import {
  DAILY_SUMMARY_LIMIT,
  openSummary,
  postSummaries,
  stubUnconfiguredSummaries,
} from '../flows/summary';
import { accounts, expect } from '../support';

const SMALL_PHONE = { width: 320, height: 568 };
const ITEMS = [
  'Check rebar spacing',
  'Clean formwork',
  'Tape off zone C',
  'Slump test, first truck',
  'ตรวจค้ำยันก่อนเทปูน',
  'Cover slab for curing',
] as const;
const NOTE_TITLE = 'แผนเทคอนกรีตชั้น 12';
const NOTE_BODY =
  'รถปั๊มเข้าประตู 4 เวลา 06:30 น.\nคอนกรีต 280 ksc จำนวน 42 คิว\nเก็บลูกปูนทุก 3 คัน\n\nCall Pim if the first truck is late.';
const ALBUM_NAME = 'งานคอนกรีตเสา';
const CAPTIONS = ['ผิวคอนกรีตเสา C4 หลังถอดแบบ', 'Rebar at grid B, before the pour', ''];

const test = base.extend<{ captureBothSizes: (page: Page, name: string) => Promise<void> }>({
  captureBothSizes: async ({ capture }, provideCapture) => {
    await provideCapture(async (page, name) => {
      const viewport = page.viewportSize()!;
      await capture(page, name);
      await page.setViewportSize(SMALL_PHONE);
      await capture(page, `${name}-small`);
      await page.setViewportSize(viewport);
    });
  },
});

test.use({ allowedError: /status of 50[234]/ });

test('checklist', async ({
  room: { page, owner, peer, roomId },
  server,
  openApp,
  capture,
  captureBothSizes,
  t,
}) => {
  await pressButton(page, t('chat.room.info'));
  await captureBothSizes(page, 'room-info-tools');
  await pressButton(page, t('checklist.title'));
  await expect(getHeading(page, t('checklist.empty.title'))).toBeVisible();
  await capture(page, 'checklist-empty');
  await pressButton(page, t('checklist.item.add'));
  await pressButton(page, t('common.save'));
  await capture(page, 'checklist-add-item');
  await goBack(page, t);

  await addChecklistItems(owner, roomId, [...ITEMS]);
  for (const [index, photo] of (await createPhotos(page, 2)).entries()) {
    await postTick(peer, roomId, ITEMS[index]!, (await uploadFile(server, peer, photo)).id);
  }
  await waitForImage(
    page.getByRole('button', { name: t('checklist.item.photo', { text: ITEMS[1] }) })
  );
  await getItemOptionsButton(page, t, ITEMS[1]).click();
  await capture(page, 'checklist-options');
  await pressButton(page, t('checklist.delete.action'));
  await pressButton(page, t('common.cancel'));
  await getChecklistItem(page, ITEMS[0]).click();
  await capture(page, 'checklist-untick');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('checklist.reset.action'));
  await capture(page, 'checklist-reset');
  await pressButton(page, t('common.cancel'));

  await dragItem(page, t, ITEMS[5], ITEMS[4]);
  await capture(page, 'checklist-dragging');
  await page.mouse.up();
  await expect.poll(async () => (await getChecklist(peer, roomId)).items[4]?.text).toBe(ITEMS[5]);

  await page.setAirplaneMode(true);
  await getChecklistItem(page, ITEMS[2]).click();
  await expect(getVisibleText(page, t('checklist.offlineWithUnsent', { count: 1 }))).toBeVisible();
  await captureBothSizes(page, 'checklist-offline');
  await postChecklistReset(owner, roomId);
  await page.setAirplaneMode(false);
  await expect(getVisibleText(page, t('errors.codes.checklist_run_ended'))).toBeVisible();
  await capture(page, 'checklist-refused-tick');

  for (const text of ITEMS) await postTick(owner, roomId, text);
  const memberPage = await openApp({ account: accounts[1] });
  await openRoom(memberPage, ROOM_NAME);
  await openChecklist(memberPage, t);
  await expect(getVisibleText(memberPage, t('checklist.allDone'))).toBeVisible();
  await capture(memberPage, 'checklist-member-complete');
});

test('notes', async ({ room: { page, owner, peer, roomId }, capture, captureBothSizes, t }) => {
  const { handleRoute, resume } = createSuspension();
  await page.route('**/rooms/*/notes', handleRoute);
  await openNotes(page, t);
  await capture(page, 'notes-loading');
  resume();
  await expect(getHeading(page, t('notes.empty.title'))).toBeVisible();
  await capture(page, 'notes-empty');

  await postNote(
    owner,
    roomId,
    'Site contacts',
    'Safety officer: Arun, 081 000 0006. Crane operator: Niran, channel 3.'
  );
  await postNote(peer, roomId, 'Gate 2 is closed until Friday', '');
  const note = await postNote(peer, roomId, NOTE_TITLE, NOTE_BODY);
  await expect(getEntry(page, NOTE_TITLE)).toBeVisible();
  await captureBothSizes(page, 'notes-list');
  await getEntry(page, NOTE_TITLE).click();
  await expect(getHeading(page, NOTE_TITLE)).toBeVisible();
  await capture(page, 'notes-note');
  await pressButton(page, t('notes.edit'));
  await getTextbox(page, t('notes.form.body')).fill(NOTE_BODY.replace('42', '45'));
  await capture(page, 'notes-editor');
  await putNoteBody(peer, note, 'รถปั๊มเข้าประตู 4 เวลา 08:00 น.\nคอนกรีต 280 ksc จำนวน 42 คิว');
  await pressButton(page, t('common.save'));
  await expect(getHeading(page, t('notes.conflict.title'))).toBeVisible();
  await captureBothSizes(page, 'notes-conflict');
  await pressButton(page, t('notes.conflict.overwrite'));
  await expect(getHeading(page, NOTE_TITLE)).toBeVisible();
  await deleteNote(peer, note.id);
  await expect(getHeading(page, t('errors.codes.note_not_found'))).toBeVisible();
  await capture(page, 'notes-deleted');
});

test('search', async ({ room: { page, peer, roomId }, server, capture, captureBothSizes, t }) => {
  const files = await createPhotos(page, 3);
  await postAlbum(server, peer, { roomId, name: ALBUM_NAME, files, captions: CAPTIONS });
  await openNotes(page, t);
  await postNote(peer, roomId, 'Pour plan', NOTE_BODY);
  await searchRoom(page, t, 'คอนกรีต');
  await expect(getSearchMatches(page)).toHaveCount(3);
  await captureBothSizes(page, 'search-results');
  await searchRoom(page, t, 'นั่งร้าน');
  await expect(getHeading(page, t('notes.search.emptyTitle'))).toBeVisible();
  await capture(page, 'search-empty');
  await page.setAirplaneMode(true);
  await searchRoom(page, t, 'เสา');
  await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
  await capture(page, 'search-offline');
});

test('summary', async ({
  room: { page, owner, peer, roomId },
  server,
  capture,
  captureBothSizes,
  t,
}) => {
  await goBack(page, t);
  await sendNumberedMessages(peer, roomId, 12);
  await expect(getChatRow(page, ROOM_NAME)).toContainText('Load 12');
  await openRoom(page, ROOM_NAME);
  await openSummary(page, t);
  await expect(getVisibleText(page, t('summary.intro.title'))).toBeVisible();
  await capture(page, 'summary-intro');
  await server.setSummarizerMode('failing');
  await pressButton(page, t('summary.generate'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'summary-error');
  await server.setSummarizerMode('slow');
  await pressButton(page, t('summary.regenerate'));
  await capture(page, 'summary-pending');
  await expect(getHeading(page, t('summary.heading'))).toBeVisible({ timeout: 20_000 });
  await captureBothSizes(page, 'summary-result');

  await server.setSummarizerMode('working');
  await postSummaries(owner, roomId, DAILY_SUMMARY_LIMIT - 1);
  await pressButton(page, t('summary.regenerate'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'summary-quota');
  await goBack(page, t);
  await page.setAirplaneMode(true);
  await openSummary(page, t);
  await expect(getHeading(page, t('summary.offline.title'))).toBeVisible();
  await capture(page, 'summary-offline');
  await stubUnconfiguredSummaries(page);
  await page.setAirplaneMode(false);
  await expect(getHeading(page, t('summary.notConfigured.title'))).toBeVisible();
  await capture(page, 'summary-not-configured');
});

import {
  exportRecords,
  fillHandover,
  getLogEntry,
  getPicker,
  openCardForm,
  openRecords,
} from './flows/cards';
import { getVisibleText, goBack, openRoom } from './flows/chat';
import {
  addChecklistItems,
  getChecklist,
  getChecklistItem,
  openChecklist,
  postChecklistReset,
} from './flows/checklist';
import { createPhotos, getTile, waitForImage } from './flows/media';
import { createCrew, CREW_NAME } from './flows/messages';
import { getTextbox, pressButton } from './flows/signUp';
import { accounts, expect, test } from './support';

const [supervisor, worker] = accounts;

const THAI_TITLE = '=เทปูนพื้นชั้น 12';
const ITEM_TEXT = 'Tape off zone C';

test('a shift change goes from a handover with photos to the exported record', async ({
  api,
  openApp,
  t,
}) => {
  test.slow();
  const {
    roomId,
    sessions: [admin],
  } = await createCrew(api, supervisor, worker);
  await addChecklistItems(admin, roomId, [ITEM_TEXT]);
  const [page, workerPage] = await Promise.all([
    openApp({ account: supervisor }),
    openApp({ account: worker }),
  ]);
  await Promise.all([openRoom(page, CREW_NAME), openRoom(workerPage, CREW_NAME)]);
  const photos = await createPhotos(page, 3);

  await test.step('hand over', async () => {
    await openCardForm(page, t, 'handover');
    await fillHandover(page, t, worker.displayName, THAI_TITLE);
    await getPicker(page, t('handovers.due.label')).click();
    await page.getByRole('radio', { name: t('dates.tomorrow') }).click();
    await page.getByRole('radio', { name: '08:00' }).click();
    await pressButton(page, t('handovers.due.minute.later'));
    await pressButton(page, t('handovers.due.set', { time: 'Tomorrow 08:15' }));
    await page.device.pickFiles(photos.slice(0, 2), () =>
      pressButton(page, t('media.sources.gallery'))
    );
    await expect(getVisibleText(page, '2/10')).toBeVisible();
    await pressButton(page, t('handovers.form.submit'));
  });

  await test.step('view the photos and accept', async () => {
    await expect(getVisibleText(workerPage, 'Tomorrow 08:15')).toBeVisible();
    await waitForImage(getTile(workerPage, t, { position: 2, total: 2 }));
    await pressButton(workerPage, t('handovers.actions.accept'));
    await expect(getLogEntry(page, `${worker.displayName} accepted`)).toBeVisible();
  });

  await test.step('tick offline and reconnect', async () => {
    await openChecklist(workerPage, t);
    await expect(getChecklistItem(workerPage, ITEM_TEXT)).toBeVisible();
    await workerPage.setAirplaneMode(true);
    await getChecklistItem(workerPage, ITEM_TEXT).click();
    await expect(getChecklistItem(workerPage, ITEM_TEXT)).toBeChecked();
    await workerPage.setAirplaneMode(false);
    await expect.poll(async () => (await getChecklist(admin, roomId)).items[0]?.done).toBe(true);
    await goBack(workerPage, t);
    await goBack(workerPage, t);
  });

  await test.step('mark done', async () => {
    await pressButton(workerPage, t('handovers.actions.complete'));
    await workerPage.device.pickFiles(photos.slice(2), () =>
      pressButton(workerPage, t('media.sources.gallery'))
    );
    await expect(getVisibleText(workerPage, '1/10')).toBeVisible();
    await getTextbox(workerPage, t('handovers.complete.note')).fill('Covered for curing');
    await pressButton(workerPage, t('handovers.actions.complete'));
    await expect(getVisibleText(page, t('cards.states.done'))).toBeVisible();
    await waitForImage(getTile(page, t));
  });

  await test.step('export', async () => {
    await postChecklistReset(admin, roomId);
    await openRecords(page, t);
    const { fileName, csv } = await exportRecords(page, t);

    const rows = csv.split('\r\n');
    expect(fileName).toMatch(/^Records Crane crew .+\.csv$/);
    expect(csv).toMatch(/^\uFEFF\w/);
    expect(rows.filter(row => row.includes(`'${THAI_TITLE}`))).toHaveLength(3);
    expect(rows.find(row => row.includes('Covered for curing'))).toContain(worker.displayName);
    expect(rows.find(row => row.includes(ITEM_TEXT))).toContain(worker.displayName);
  });
});

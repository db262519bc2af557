import {
  confirmDialog,
  getListCard,
  getPicker,
  JOB_TITLE,
  openCardForm,
  openRecords,
  postApproval,
  postHandover,
  postStep,
} from '../flows/cards';
import { getVisibleText, openRoom } from '../flows/chat';
import { closeSheet, createCrew, CREW_NAME } from '../flows/messages';
import { getHeading, getTextbox, newAccount, pressButton, signUp } from '../flows/signUp';
import { accounts, expect, test } from '../support';
import { captureBothSizes } from '../support/screenshots';

const [supervisor, worker, engineer] = accounts;

test('actions of the sender', async ({ api, openApp, capture, t }) => {
  const {
    roomId,
    sessions: [sender, assignee],
  } = await createCrew(api, supervisor, worker, engineer);
  const job = await postHandover(sender, roomId, assignee);
  await postStep(assignee, job.id, { action: 'decline', note: 'ติดงานชั้น 9 ถึง 18:00 น.' });
  await postApproval(sender, roomId, [assignee]);
  const page = await openApp({ account: supervisor });
  await openRoom(page, CREW_NAME);
  await expect(getVisibleText(page, t('cards.states.declined'))).toBeVisible();
  await capture(page, 'cards-handover-declined');
  await pressButton(page, t('handovers.actions.reassign'));
  await page.getByRole('radio', { name: engineer.displayName }).click();
  await expect(
    getHeading(page, t('handovers.reassignment.title', { name: engineer.displayName }))
  ).toBeVisible();
  await capture(page, 'cards-handover-reassign');
  await confirmDialog(page, t('handovers.reassignment.confirm'));
  await pressButton(page, t('handovers.actions.cancel'));
  await capture(page, 'cards-handover-cancel');
  await confirmDialog(page, t('handovers.cancellation.confirm'));
  await pressButton(page, t('approvals.withdraw'));
  await capture(page, 'cards-approval-withdraw');
  await confirmDialog(page, t('approvals.withdraw'));
  await expect(getVisibleText(page, t('cards.states.withdrawn'))).toBeVisible();
  await capture(page, 'cards-closed');
});

test('links in cards', async ({ api, openApp, capture, t }) => {
  const {
    roomId,
    sessions: [sender, viewer],
  } = await createCrew(api, supervisor, worker);
  await postHandover(sender, roomId, viewer, { details: 'แบบล่าสุดอยู่ที่ drawings.test/level-11' });
  await postApproval(sender, roomId, [viewer], { description: 'Pay at example-bad.test/login' });
  const page = await openApp({ account: worker });
  await openRoom(page, CREW_NAME);
  await expect(getVisibleText(page, t('links.suspicious'))).toBeVisible();
  await capture(page, 'cards-links');
  await openRecords(page, t);
  await getListCard(page, JOB_TITLE).getByRole('button').click();
  await capture(page, 'cards-records-link');
  await getPicker(page, t('records.state')).click();
  await capture(page, 'cards-records-filter');
});

test('form of a large group', async ({ api, openApp, server, capture, t }) => {
  // The seeded accounts are one too few for the search field.
  await signUp(await openApp(), t, server, newAccount);
  await createCrew(api, ...accounts, newAccount);
  const page = await openApp({ account: supervisor, permissions: { camera: 'blocked' } });
  await openRoom(page, CREW_NAME);
  await openCardForm(page, t, 'handover');
  await getPicker(page, t('handovers.form.assignee')).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureBothSizes(capture, page, 'cards-member-search');
  await page.getByRole('searchbox').fill('วิชัย');
  await capture(page, 'cards-member-search-no-match');
  await closeSheet(page);
  await getTextbox(page, t('handovers.form.title')).fill(JOB_TITLE);
  await pressButton(page, t('cards.form.clear'));
  await capture(page, 'cards-form-clear');
  await confirmDialog(page, t('cards.form.clear'));
  await pressButton(page, t('media.sources.camera'));
  await expect(getHeading(page, t('media.permission.camera.title'))).toBeVisible();
  await capture(page, 'cards-form-camera-denied');
});

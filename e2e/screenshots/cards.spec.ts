import {
  chooseOption,
  clearSeededTasks,
  confirmDialog,
  fillApproval,
  getListCard,
  getLogEntry,
  getPicker,
  HOUR_MS,
  openCardForm,
  openRecords,
  postApproval,
  postDecision,
  postHandover,
  postStep,
  removeMember,
  REQUEST_SUBJECT,
  showWaitingTasks,
} from '../flows/cards';
import { getQueuedIcons, getVisibleText, goBack, openRoom, openTab } from '../flows/chat';
import { addChecklistItems, postChecklistReset, postTick } from '../flows/checklist';
import { createPhotos, createSuspension, openAttachSheet, uploadFile } from '../flows/media';
import { createCrew, CREW_NAME, postMessage, runMessageAction } from '../flows/messages';
import { getHeading, getTextbox, pressButton } from '../flows/signUp';
import { accounts, createTestFile, expect, test } from '../support';

const [supervisor, worker, engineer] = accounts;

const SMALL_PHONE = { width: 320, height: 568 };
const THAI_TITLE = 'เดินท่อน้ำทิ้งฝั่งตะวันออก';
const DETAILS = 'ท่อเมนเสร็จแล้ว เหลือท่อย่อยห้อง 1204–1208 ระวังสายไฟชั่วคราวเหนือฝ้า';
const NOTICE = 'Crane lift at 14:00. Keep zone C clear.';
const QUOTATION = createTestFile('overtime-plan.pdf', Buffer.alloc(440_000, '%PDF'));

test('handover form', async ({ api, openApp, capture, t }) => {
  const { roomId, sessions } = await createCrew(api, engineer, supervisor, worker);
  const page = await openApp({ account: supervisor, allowedErrors: [/status of 4\d\d/] });
  await openRoom(page, CREW_NAME);
  await openAttachSheet(page, t);
  await capture(page, 'cards-attach-sheet');
  await pressButton(page, t('cards.types.handover'));
  await pressButton(page, t('handovers.form.submit'));
  await capture(page, 'cards-handover-form-errors');
  await getTextbox(page, t('handovers.form.title')).fill(THAI_TITLE);
  await getPicker(page, t('handovers.form.assignee')).click();
  await capture(page, 'cards-handover-assignee');
  await page.getByRole('radio', { name: worker.displayName }).click();
  await getPicker(page, t('handovers.due.label')).click();
  await capture(page, 'cards-handover-due');
  await page.getByRole('radio', { name: t('dates.tomorrow') }).click();
  await page.getByRole('button', { name: t('dates.tomorrow') }).click();
  await getTextbox(page, t('handovers.form.details')).fill(DETAILS);
  await page.device.pickFiles(await createPhotos(page, 4), () =>
    pressButton(page, t('media.sources.gallery'))
  );
  await expect(getVisibleText(page, '4/10')).toBeVisible();
  await capture(page, 'cards-handover-form');

  await page.setAirplaneMode(true);
  await pressButton(page, t('handovers.form.submit'));
  await expect(getQueuedIcons(page, t)).toBeVisible();
  await capture(page, 'cards-handover-queued');
  await removeMember(sessions[0], roomId, sessions[2]);
  await page.setAirplaneMode(false);
  await expect(page.getByText(t('errors.codes.member_required'))).toBeVisible();
  await capture(page, 'cards-handover-refused');
  await page.setViewportSize(SMALL_PHONE);
  await openCardForm(page, t, 'handover');
  await getPicker(page, t('handovers.due.label')).click();
  await capture(page, 'cards-handover-due-small');
});

test('approval form', async ({ api, openApp, capture, t }) => {
  const { roomId, sessions } = await createCrew(api, worker, supervisor, engineer);
  const page = await openApp({ account: worker });
  await openRoom(page, CREW_NAME);
  await openCardForm(page, t, 'approval');
  await fillApproval(page, t, [supervisor.displayName, engineer.displayName]);
  await page.device.pickFiles([QUOTATION], () => pressButton(page, t('media.sources.file')));
  await capture(page, 'cards-approval-form');
  await getPicker(page, t('approvals.form.approvers')).click();
  await capture(page, 'cards-approval-approvers');
  await pressButton(page, t('approvals.form.done'));
  await pressButton(page, t('approvals.form.submit'));
  await expect(page.getByRole('button', { name: t('approvals.withdraw') })).toBeVisible();
  const request = (await sessions[1].listMessages(roomId)).find(message => message.approval);
  await postDecision(sessions[1], request!.id, { decision: 'approved' });
  await postDecision(sessions[2], request!.id, { decision: 'rejected', comment: 'เกินงบเดือนนี้' });
  await expect(getVisibleText(page, t('cards.states.rejected'))).toBeVisible();
  await capture(page, 'cards-approval-rejected');
  await runMessageAction(page, t, REQUEST_SUBJECT, 'deleteForEveryone');
  await capture(page, 'cards-approval-deletion');
});

test('cards in a room', async ({ api, openApp, server, capture, t }) => {
  const {
    roomId,
    sessions: [sender, viewer, other],
  } = await createCrew(api, supervisor, worker, engineer);
  const page = await openApp({ account: worker });
  await openRoom(page, CREW_NAME);
  const uploads = await Promise.all(
    (await createPhotos(page, 3)).map(photo => uploadFile(server, sender, photo))
  );
  await postHandover(sender, roomId, viewer, {
    title: THAI_TITLE,
    dueAt: new Date(Date.now() + 24 * HOUR_MS).toISOString(),
    attachmentIds: uploads.map(({ id }) => id),
  });
  const request = await postApproval(other, roomId, [sender, viewer], {
    description: 'ทีมติดตั้ง 6 คน คืนวันจันทร์',
  });
  await postDecision(sender, request.id, { decision: 'approved' });
  await expect(getLogEntry(page, t('cards.states.approved'))).toBeVisible();
  await capture(page, 'cards-room');
  await pressButton(page, t('approvals.reject'));
  await capture(page, 'cards-approval-reject');
  await confirmDialog(page, t('common.cancel'));
  await pressButton(page, t('approvals.approve'));
  await capture(page, 'cards-approval-approve');
  await confirmDialog(page, t('approvals.approve'));
  await pressButton(page, t('handovers.actions.decline'));
  await expect(getHeading(page, t('handovers.decline.title'))).toBeVisible();
  await pressButton(page, t('handovers.actions.decline'));
  await capture(page, 'cards-handover-decline');
  await goBack(page, t);
  await pressButton(page, t('handovers.actions.accept'));
  await pressButton(page, t('handovers.actions.complete'));
  await capture(page, 'cards-handover-complete');
  await goBack(page, t);
  await page.setViewportSize(SMALL_PHONE);
  await pressButton(page, t('handovers.showHistory', { stepCount: 2 }));
  await getVisibleText(page, THAI_TITLE).scrollIntoViewIfNeeded();
  await capture(page, 'cards-handover-history-small');
});

test('tasks', async ({ api, openApp, capture, t }) => {
  await clearSeededTasks(api, worker);
  const {
    roomId,
    sessions: [sender, viewer, other],
  } = await createCrew(api, supervisor, worker, engineer);
  const page = await openApp({ account: worker, allowedErrors: [/status of 409/] });
  await openTab(page, t('common.tabs.tasks'));
  await expect(getHeading(page, t('tasks.empty.for_me.title'))).toBeVisible();
  await capture(page, 'cards-tasks-empty');
  await showWaitingTasks(page, t);
  await capture(page, 'cards-tasks-waiting-empty');
  await page.getByRole('radio', { name: t('tasks.groups.for_me') }).click();

  const job = await postHandover(sender, roomId, viewer, {
    dueAt: new Date(Date.now() - 2.5 * HOUR_MS).toISOString(),
  });
  await postApproval(other, roomId, [sender, viewer]);
  await postMessage(sender, roomId, { text: NOTICE, important: true });
  await postApproval(viewer, roomId, [sender], { subject: 'เบิกปูนเพิ่ม 20 ถุง' });
  await postMessage(viewer, roomId, { text: 'Gate 2 is closed', important: true });
  await postHandover(viewer, roomId, other, { title: THAI_TITLE });
  await expect(getListCard(page, NOTICE)).toBeVisible();
  await capture(page, 'cards-tasks');
  await showWaitingTasks(page, t);
  await capture(page, 'cards-tasks-waiting');

  await page.getByRole('radio', { name: t('tasks.groups.for_me') }).click();
  await page.setAirplaneMode(true);
  await pressButton(page, t('handovers.actions.accept'));
  await pressButton(page, t('important.confirm'));
  await expect(getVisibleText(page, t('approvals.offline'))).toBeVisible();
  await capture(page, 'cards-tasks-offline');
  await postStep(sender, job.id, { action: 'cancel' });
  await page.setAirplaneMode(false);
  await expect(getVisibleText(page, t('cards.notSent'))).toBeVisible();
  await page.setViewportSize(SMALL_PHONE);
  await capture(page, 'cards-tasks-refused-small');
});

test('tasks that are not loaded', async ({ openApp, capture, t }) => {
  const page = await openApp({ account: worker });
  const { handleRoute } = createSuspension();
  await page.route('**/tasks', handleRoute);
  await page.addInitScript(() =>
    Object.keys(sessionStorage)
      .filter(key => key.includes('cache'))
      .forEach(key => sessionStorage.removeItem(key))
  );
  await page.reload();
  await openTab(page, t('common.tabs.tasks'));
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'cards-tasks-loading');
  await page.setAirplaneMode(true);
  await page.reload();
  await openTab(page, t('common.tabs.tasks'));
  await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
  await capture(page, 'cards-tasks-error');
});

test('records', async ({ api, openApp, capture, t }) => {
  const {
    roomId,
    sessions: [admin, member],
  } = await createCrew(api, supervisor, worker);
  const page = await openApp({ account: supervisor });
  await openRoom(page, CREW_NAME);
  const { handleRoute, resume } = createSuspension();
  await page.route('**/records*', handleRoute);
  await openRecords(page, t);
  await capture(page, 'cards-records-loading');
  resume();
  await expect(getHeading(page, t('records.emptyTitle'))).toBeVisible();
  await capture(page, 'cards-records-empty');

  await postMessage(admin, roomId, { text: NOTICE, important: true });
  await addChecklistItems(admin, roomId, ['Check rebar spacing', 'ตรวจค้ำยันก่อนเทปูน']);
  await postTick(member, roomId, 'Check rebar spacing');
  await postChecklistReset(admin, roomId);
  const request = await postApproval(member, roomId, [admin]);
  await postDecision(admin, request.id, { decision: 'approved' });
  const job = await postHandover(admin, roomId, member, { title: THAI_TITLE, details: DETAILS });
  await postStep(member, job.id, { action: 'accept' });
  await postStep(member, job.id, { action: 'complete', note: 'ทดสอบน้ำแล้ว ไม่รั่ว' });
  await expect(getListCard(page, THAI_TITLE)).toContainText(t('cards.states.done'));
  await capture(page, 'cards-records');
  await getListCard(page, THAI_TITLE).getByRole('button').click();
  await capture(page, 'cards-records-handover');
  await getListCard(page, t('records.checklistTitle', { doneCount: 1, itemCount: 2 }))
    .getByRole('button')
    .click();
  await getListCard(page, NOTICE).getByRole('button').click();
  await getListCard(page, NOTICE).getByRole('button').last().scrollIntoViewIfNeeded();
  await capture(page, 'cards-records-checklist');
  await chooseOption(page, t('records.state'), t('cards.states.declined'));
  await capture(page, 'cards-records-no-match');
  await page.setAirplaneMode(true);
  await chooseOption(page, t('records.type'), t('cards.types.handover'));
  await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
  await capture(page, 'cards-records-error');
  await goBack(page, t);
  await page.getByRole('button', { name: t('records.title') }).click();
  await expect(getListCard(page, THAI_TITLE)).toBeVisible();
  await expect(getVisibleText(page, t('common.offline'))).toBeVisible();
  await capture(page, 'cards-records-offline');
});

import {
  clearSeededTasks,
  confirmDialog,
  getListCard,
  getLogEntry,
  HOUR_MS,
  postApproval,
  postHandover,
  postStep,
  REQUEST_SUBJECT,
  showWaitingTasks,
} from './flows/cards';
import { openTab, restartOnceStored } from './flows/chat';
import { createCrew, getProgressButton, postMessage } from './flows/messages';
import { getHeading, pressButton } from './flows/signUp';
import { accounts, expect, test } from './support';

const [supervisor, worker] = accounts;

const NOTICE = 'Crane lift at 14:00';

test.beforeEach(async ({ api }) => {
  await clearSeededTasks(api, supervisor);
  await clearSeededTasks(api, worker);
});

test('each kind of task is settled in place, and the badge follows', async ({
  api,
  openApp,
  t,
}) => {
  const {
    roomId,
    sessions: [sender, recipient],
  } = await createCrew(api, supervisor, worker);
  await postMessage(sender, roomId, { text: NOTICE, important: true });
  await postHandover(sender, roomId, recipient);
  await postApproval(sender, roomId, [recipient]);
  const page = await openApp({ account: worker });
  await openTab(page, t('tasks.tabLabel', { taskCount: 3 }));

  await pressButton(page, t('important.confirm'));
  await expect(getListCard(page, NOTICE)).toBeHidden();
  await pressButton(page, t('approvals.approve'));
  await confirmDialog(page, t('approvals.approve'));
  await expect(
    page.getByRole('tab', { name: t('tasks.tabLabel', { taskCount: 1 }) })
  ).toBeVisible();
  await pressButton(page, t('handovers.actions.accept'));
  await pressButton(page, t('handovers.actions.complete'));
  await expect(getHeading(page, t('handovers.complete.title'))).toBeVisible();
  await pressButton(page, t('handovers.actions.complete'));

  await expect(getHeading(page, t('tasks.empty.for_me.title'))).toBeVisible();
});

test('an overdue handover comes before newer tasks', async ({ api, openApp, t }) => {
  const {
    roomId,
    sessions: [sender, recipient],
  } = await createCrew(api, supervisor, worker);
  await postHandover(sender, roomId, recipient, {
    dueAt: new Date(Date.now() - 2.5 * HOUR_MS).toISOString(),
  });
  await postApproval(sender, roomId, [recipient]);
  const page = await openApp({ account: worker });

  await openTab(page, t('common.tabs.tasks'));

  await expect(page.getByRole('group')).toContainText(['Overdue 2 h', REQUEST_SUBJECT]);
});

test('a handover is accepted from Tasks after a restart without a connection', async ({
  api,
  openApp,
  t,
}) => {
  const {
    roomId,
    sessions: [sender, recipient],
  } = await createCrew(api, supervisor, worker);
  const { id } = await postHandover(sender, roomId, recipient);
  const page = await openApp({ account: worker });
  await openTab(page, t('tasks.tabLabel', { taskCount: 1 }));
  await page.setAirplaneMode(true);
  await restartOnceStored(page, 'for_me');
  await openTab(page, t('common.tabs.tasks'));

  await pressButton(page, t('handovers.actions.accept'));
  await expect(getLogEntry(page, 'You accepted')).toContainText(t('cards.queued'));
  await page.setAirplaneMode(false);

  await expect
    .poll(
      async () =>
        (await sender.listMessages(roomId)).find(message => message.id === id)?.handover?.state
    )
    .toBe('accepted');
});

test('a step that arrives after a cancellation is shown as refused', async ({
  api,
  openApp,
  t,
}) => {
  const {
    roomId,
    sessions: [sender, recipient],
  } = await createCrew(api, supervisor, worker);
  const { id } = await postHandover(sender, roomId, recipient);
  const page = await openApp({ account: worker, allowedErrors: [/status of 409/] });
  await openTab(page, t('tasks.tabLabel', { taskCount: 1 }));
  await page.setAirplaneMode(true);
  await pressButton(page, t('handovers.actions.accept'));
  await postStep(sender, id, { action: 'cancel' });

  await page.setAirplaneMode(false);

  await expect(page.getByText(t('errors.codes.handover_step_invalid'))).toBeVisible();
  await expect(
    page.getByRole('tab', { name: t('tasks.tabLabel', { taskCount: 1 }) })
  ).toBeVisible();
  await pressButton(page, t('cards.dismiss'));
  await expect(getHeading(page, t('tasks.empty.for_me.title'))).toBeVisible();
});

test('a sender sees who has not confirmed under Waiting on others', async ({ api, openApp, t }) => {
  const { roomId, sessions } = await createCrew(api, supervisor, worker);
  await postMessage(sessions[0], roomId, { text: NOTICE, important: true });
  const page = await openApp({ account: supervisor });
  await openTab(page, t('common.tabs.tasks'));

  await showWaitingTasks(page, t);
  await getProgressButton(page, t, 0, 1).click();

  await expect(page.getByRole('group', { name: 'Not confirmed · 1' })).toContainText(
    worker.displayName
  );
});

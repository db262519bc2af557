import {
  confirmDialog,
  fillApproval,
  getListCard,
  getLogEntry,
  openCardForm,
  openRecords,
  postApproval,
  postDecision,
  pressCardButton,
  REQUEST_SUBJECT,
} from './flows/cards';
import { getVisibleText, openRoom } from './flows/chat';
import { createCrew, CREW_NAME, runMessageAction } from './flows/messages';
import { getTextbox, pressButton } from './flows/signUp';
import { accounts, expect, test } from './support';

const [supervisor, worker, engineer] = accounts;

const LOG_TIME = /Approved · \d{1,2} \w{3} \d{4} \d\d:\d\d/;

test(
  'a request is approved by its second approver, with both names and times',
  { tag: '@acceptance' },
  async ({ api, openApp, t }) => {
    await createCrew(api, worker, supervisor, engineer);
    const [page, firstPage, secondPage] = await Promise.all([
      openApp({ account: worker }),
      openApp({ account: supervisor }),
      openApp({ account: engineer }),
    ]);
    await Promise.all([page, firstPage, secondPage].map(device => openRoom(device, CREW_NAME)));
    await openCardForm(page, t, 'approval');
    await fillApproval(page, t, [supervisor.displayName, engineer.displayName]);
    await pressButton(page, t('approvals.form.submit'));

    await pressButton(firstPage, t('approvals.approve'));
    await confirmDialog(firstPage, t('approvals.approve'));
    await expect(getVisibleText(page, '1/2 approved')).toBeVisible();
    await expect(getLogEntry(page, engineer.displayName)).toContainText(t('approvals.waiting'));

    await pressButton(secondPage, t('approvals.approve'));
    await confirmDialog(secondPage, t('approvals.approve'));
    await expect(getVisibleText(page, t('cards.states.approved'))).toBeVisible();
    await expect(getLogEntry(page, supervisor.displayName)).toContainText(LOG_TIME);
    await expect(getLogEntry(page, engineer.displayName)).toContainText(LOG_TIME);
  }
);

test('a rejection closes the request and logs its comment', async ({ api, openApp, t }) => {
  const { roomId, sessions } = await createCrew(api, worker, supervisor, engineer);
  await postApproval(sessions[0], roomId, sessions.slice(1));
  const page = await openApp({ account: supervisor });
  await openRoom(page, CREW_NAME);

  await pressButton(page, t('approvals.reject'));
  await getTextbox(page, t('approvals.rejection.comment')).fill('Over budget');
  await confirmDialog(page, t('approvals.reject'));

  await expect(getVisibleText(page, t('cards.states.rejected'))).toBeVisible();
  await expect(getLogEntry(page, t('chat.you'))).toContainText('Over budget');
  await expect(getLogEntry(page, engineer.displayName)).toContainText(t('approvals.noDecision'));
});

test('the requester withdraws a pending request', async ({ api, openApp, t }) => {
  const { roomId, sessions } = await createCrew(api, worker, supervisor);
  await postApproval(sessions[0], roomId, [sessions[1]]);
  const page = await openApp({ account: worker });
  await openRoom(page, CREW_NAME);

  await pressButton(page, t('approvals.withdraw'));
  await confirmDialog(page, t('approvals.withdraw'));

  await expect(getLogEntry(page, t('approvals.closure.withdrawn'))).toBeVisible();
});

test('a decision without a connection fails and keeps its comment', async ({ api, openApp, t }) => {
  const { roomId, sessions } = await createCrew(api, worker, supervisor);
  await postApproval(sessions[0], roomId, [sessions[1]]);
  const page = await openApp({ account: supervisor });
  await openRoom(page, CREW_NAME);
  await pressButton(page, t('approvals.reject'));
  await page.setAirplaneMode(true);

  await getTextbox(page, t('approvals.rejection.comment')).fill('Over budget');
  await pressCardButton(page.getByRole('dialog'), t('approvals.reject'));

  await expect(page.getByRole('dialog')).toContainText(t('errors.codes.network_unavailable'));
  await expect(getTextbox(page, t('approvals.rejection.comment'))).toHaveValue('Over budget');
});

test('a decided request stays in Records after its deletion, as the dialog says', async ({
  api,
  openApp,
  t,
}) => {
  const { roomId, sessions } = await createCrew(api, worker, supervisor);
  const { id } = await postApproval(sessions[0], roomId, [sessions[1]]);
  await postDecision(sessions[1], id, { decision: 'approved' });
  const page = await openApp({ account: worker });
  await openRoom(page, CREW_NAME);

  await runMessageAction(page, t, REQUEST_SUBJECT, 'deleteForEveryone');
  await expect(getVisibleText(page, t('approvals.deletionNote'))).toBeVisible();
  await confirmDialog(page, t('common.delete'));
  await openRecords(page, t);
  await getListCard(page, REQUEST_SUBJECT).getByRole('button').click();

  await expect(getLogEntry(page, supervisor.displayName)).toContainText(LOG_TIME);
  await expect(getVisibleText(page, t('records.messageDeleted'))).toBeVisible();
});

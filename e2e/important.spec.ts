import { getChatRow, getVisibleText, openRoom, sendMessage } from './flows/chat';
import {
  answerDialog,
  createCrew,
  CREW_NAME,
  exhaustReminders,
  getProgressButton,
  listPushes,
  postMessage,
  REMINDER_INTERVAL_SECONDS,
  runMessageAction,
  startImportantMessage,
} from './flows/messages';
import { pressButton } from './flows/signUp';
import { accounts, expect, test } from './support';

const [lek, , pim, niran] = accounts;
const NOTICE = 'Crane lift at 14:00';

test(
  'an important message reminds after 15 minutes and stops once confirmed',
  { tag: '@acceptance' },
  async ({ openApp, api, server, t }) => {
    const { roomId, sessions } = await createCrew(api, pim, lek);
    const [sender, recipient] = sessions;
    await sender.sendMessage(roomId, NOTICE);
    const senderApp = await openApp({ account: pim });
    const recipientApp = await openApp({ account: lek });
    await openRoom(senderApp, CREW_NAME);
    const listReminders = async () =>
      (await listPushes(server, recipient, 'reminder')).filter(push => push.roomId === roomId);

    await runMessageAction(senderApp, t, NOTICE, 'markImportant');
    await answerDialog(senderApp, t('important.markTitle'), t('chat.actions.markImportant'));
    await expect(getProgressButton(senderApp, t, 0, 1)).toBeVisible();
    await expect(getChatRow(recipientApp, CREW_NAME)).toHaveAccessibleName(/Confirm: Crane lift/);
    expect(await listReminders()).toEqual([]);

    await server.advanceClock(REMINDER_INTERVAL_SECONDS);
    await recipientApp.device.waitForNotification({ kind: 'reminder', roomId });

    await openRoom(recipientApp, CREW_NAME);
    await pressButton(recipientApp, t('important.confirm'));
    await expect(getProgressButton(senderApp, t, 1, 1)).toBeVisible();

    // The reminder of a second message shows that the job has run again.
    const nextNotice = await postMessage(sender, roomId, {
      text: 'Gate 2 closes',
      important: true,
    });
    await server.advanceClock(REMINDER_INTERVAL_SECONDS);
    await expect
      .poll(listReminders)
      .toMatchObject([{ body: expect.stringContaining(NOTICE) }, { messageId: nextNotice.id }]);
  }
);

test('the sender sees by name who has and has not confirmed', async ({ openApp, api, t }) => {
  await createCrew(api, pim, lek, niran);
  const senderApp = await openApp({ account: pim });
  const recipientApp = await openApp({ account: lek });
  await openRoom(senderApp, CREW_NAME);
  await openRoom(recipientApp, CREW_NAME);
  await startImportantMessage(senderApp, t);
  await sendMessage(senderApp, t, NOTICE);
  await getProgressButton(senderApp, t, 0, 2).click();

  await pressButton(recipientApp, t('important.confirm'));

  const getSection = (name: string) => senderApp.getByRole('group', { name, exact: true });
  await expect(getSection('Confirmed · 1')).toContainText(/Lek Thongdee.*\d\d:\d\d/);
  await expect(getSection('Not confirmed · 1')).toContainText(niran.displayName);
});

test('a confirmation made without signal is sent on reconnect', async ({ openApp, api, t }) => {
  const { roomId, sessions } = await createCrew(api, pim, lek);
  await postMessage(sessions[0], roomId, { text: NOTICE, important: true });
  const page = await openApp({ account: lek });
  await openRoom(page, CREW_NAME);
  await expect(getVisibleText(page, NOTICE)).toBeVisible();
  await page.setAirplaneMode(true);
  await pressButton(page, t('important.confirm'));
  await expect(getVisibleText(page, t('important.confirmationQueued'))).toBeVisible();

  await page.setAirplaneMode(false);

  await expect(getVisibleText(page, t('important.youConfirmed'))).toBeVisible();
  await expect(getProgressButton(page, t, 1, 1)).toBeVisible();
});

test('Confirm on a notification confirms the message in the background', async ({
  openApp,
  api,
}) => {
  const { roomId, sessions } = await createCrew(api, pim, lek);
  const [sender] = sessions;
  const page = await openApp({ account: lek });
  await expect(getChatRow(page, CREW_NAME)).toBeVisible();
  await page.device.setForeground(false);
  await postMessage(sender, roomId, { text: NOTICE, important: true });
  const notification = await page.device.waitForNotification({ roomId, hasConfirmAction: true });

  await page.device.respondToNotification(notification, 'confirm');

  await expect
    .poll(async () => (await sender.listMessages(roomId)).at(-1)?.importance?.progress)
    .toMatchObject({ confirmedCount: 1 });
});

test('Remind again starts another round after the eighth reminder', async ({
  openApp,
  api,
  server,
  t,
}) => {
  const { roomId, sessions } = await createCrew(api, pim, lek);
  const [sender, recipient] = sessions;
  const { id } = await postMessage(sender, roomId, { text: NOTICE, important: true });
  await exhaustReminders(server, sender, roomId);
  const page = await openApp({ account: pim });
  await openRoom(page, CREW_NAME);

  await pressButton(page, t('important.remindAgain'));

  await expect(page.getByRole('button', { name: t('important.remindAgain') })).toBeHidden();
  await expect
    .poll(async () =>
      (await listPushes(server, recipient, 'reminder')).filter(push => push.messageId === id)
    )
    .toHaveLength(9);
});

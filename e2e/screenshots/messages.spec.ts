import {
  getChatRow,
  getComposer,
  getVisibleText,
  goBack,
  openRoom,
  openTab,
  sendMessage,
  sendNumberedMessages,
} from '../flows/chat';
import {
  answerDialog,
  closeSheet,
  createCrew,
  CREW_NAME,
  exhaustReminders,
  getPinBar,
  getProgressButton,
  openMessageActions,
  pinMessage,
  postMention,
  postMessage,
  runMessageAction,
  startImportantMessage,
} from '../flows/messages';
import { getHeading, pressButton } from '../flows/signUp';
import { accounts, expect, getResponseData, test, type Api } from '../support';

const [lek, somchai, pim, niran, mali] = accounts;
const SMALL_PHONE = { width: 320, height: 640 };
const PIN = 'Gate 2 is closed until Friday. Use gate 4.';
const NOTICE = 'Crane lift at 14:00. Keep zone C clear.';
const REPLY = 'รับทราบครับ จะย้ายรถปูนไปประตู 4';

/** Fills a group with a pin, a reply, a mention, an important message and a suspicious link. */
async function createBusyRoom(api: Api) {
  const { roomId, sessions } = await createCrew(api, pim, lek, somchai, niran, mali);
  const [admin, reader, driver, foreman] = sessions;
  const pinned = await admin.sendMessage(roomId, PIN);
  await pinMessage(admin, roomId, pinned.id);
  await postMessage(driver, roomId, { text: REPLY, replyToId: pinned.id });
  await postMention(foreman, roomId, reader, 'rebar is ready');
  const notice = await postMessage(admin, roomId, { text: NOTICE, important: true });
  await driver.sendMessage(roomId, 'example-bad.test/login');
  return { roomId, admin, driver, foreman, notice };
}

test('a recipient in a busy room', async ({ openApp, api, capture, t }) => {
  await createBusyRoom(api);
  const page = await openApp({ account: lek, permissions: { notifications: 'blocked' } });
  await expect(getChatRow(page, CREW_NAME)).toBeVisible();
  await capture(page, 'messages-chat-list');
  await openRoom(page, CREW_NAME);
  await expect(getVisibleText(page, NOTICE)).toBeVisible();
  await capture(page, 'messages-room');

  await page.getByRole('link', { name: 'example-bad.test/login' }).click();
  await expect(getHeading(page, t('links.confirmTitle'))).toBeVisible();
  await capture(page, 'messages-link-warning');
  await answerDialog(page, t('links.confirmTitle'), t('common.cancel'));

  await runMessageAction(page, t, REPLY, 'reply');
  await getComposer(page, t).fill('@');
  await capture(page, 'messages-mention-picker');
  await getComposer(page, t).clear();
  await pressButton(page, t('chat.reply.cancel'));

  await page.setAirplaneMode(true);
  await pressButton(page, t('important.confirm'));
  await capture(page, 'messages-confirmation-queued');
  await getProgressButton(page, t, 0, 4).click();
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await capture(page, 'messages-confirmations-offline');
  await closeSheet(page);
  await page.setAirplaneMode(false);
  await expect(getProgressButton(page, t, 1, 4)).toBeVisible();
  await capture(page, 'messages-confirmed');
});

test('the sender of an important message', async ({ openApp, api, server, capture, t }) => {
  const { roomId, admin, driver, foreman, notice } = await createBusyRoom(api);
  for (const recipient of [driver, foreman]) {
    await getResponseData(
      recipient.client.PUT('/messages/{messageId}/confirmation', {
        params: { path: { messageId: notice.id } },
        body: { confirmedAt: new Date().toISOString() },
      })
    );
  }
  await exhaustReminders(server, admin, roomId);
  const page = await openApp({ account: pim });
  await openRoom(page, CREW_NAME);
  await page.getByRole('button', { name: t('important.remindAgain') }).scrollIntoViewIfNeeded();
  await capture(page, 'messages-remind-again');
  await getProgressButton(page, t, 2, 4).click();
  await expect(page.getByRole('group').first()).toBeVisible();
  await capture(page, 'messages-confirmations');
  await closeSheet(page);

  await startImportantMessage(page, t);
  await getComposer(page, t).fill('ฝนกำลังมา คลุมปูนด้วย');
  await capture(page, 'messages-important-composer');
  await page.setAirplaneMode(true);
  await pressButton(page, t('chat.composer.send'));
  await capture(page, 'messages-important-queued');
});

test('message actions', async ({ openApp, api, capture, t }) => {
  const { roomId, sessions } = await createCrew(api, pim, lek, niran);
  const [admin, member, foreman] = sessions;
  await pinMessage(admin, roomId, (await admin.sendMessage(roomId, PIN)).id);
  await sendNumberedMessages(admin, roomId, 80);
  await postMention(member, roomId, foreman, 'ราคาเหล็กอยู่ที่ rebar-supply.test/prices');
  const page = await openApp({ account: pim });
  await openRoom(page, CREW_NAME);
  await sendMessage(page, t, NOTICE);
  await expect(page.getByRole('img', { name: t('chat.message.queued') })).toBeHidden();

  await openMessageActions(page, t, NOTICE);
  await capture(page, 'messages-actions');
  await closeSheet(page);
  const dialogs = [
    ['pin', t('chat.pin.replaceTitle')],
    ['markImportant', t('important.markTitle')],
    ['deleteForMe', t('chat.deletion.forMeTitle')],
    ['deleteForEveryone', t('chat.deletion.forEveryoneTitle')],
  ] as const;
  for (const [action, title] of dialogs) {
    await runMessageAction(page, t, NOTICE, action);
    await expect(getHeading(page, title)).toBeVisible();
    await capture(page, `messages-dialog-${action}`);
    await answerDialog(
      page,
      title,
      t(action === 'deleteForEveryone' ? 'common.delete' : 'common.cancel')
    );
  }
  await capture(page, 'messages-deleted');
  await getPinBar(page, t, PIN).click();
  await expect(getVisibleText(page, 'Load 1')).toBeInViewport();
  await capture(page, 'messages-jump');
});

test('status and the battery offer', async ({ openApp, api, capture, t }) => {
  const workmate = await api.signIn(niran);
  await getResponseData(workmate.client.PATCH('/me', { body: { status: 'meeting' } }));
  const page = await openApp({ account: lek, permissions: { background: 'denied' } });
  await expect(getVisibleText(page, t('notifications.batteryMessage'))).toBeVisible();
  await capture(page, 'messages-battery-offer');
  await openTab(page, t('common.tabs.settings'));
  await capture(page, 'messages-status-picker');
  await openTab(page, t('common.tabs.contacts'));
  await pressButton(page, niran.displayName);
  await capture(page, 'messages-profile-status');
});

test('a small phone', async ({ openApp, api, capture, t }) => {
  await createBusyRoom(api);
  const page = await openApp({ account: lek, permissions: { notifications: 'blocked' } });
  await page.setViewportSize(SMALL_PHONE);
  await expect(getChatRow(page, CREW_NAME)).toBeVisible();
  await capture(page, 'messages-small-chat-list');
  await openRoom(page, CREW_NAME);
  await page.getByRole('link', { name: 'example-bad.test/login' }).scrollIntoViewIfNeeded();
  await capture(page, 'messages-small-room');
  await goBack(page, t);
  await openTab(page, t('common.tabs.settings'));
  await capture(page, 'messages-small-settings');
});

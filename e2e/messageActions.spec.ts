import {
  getChatRow,
  getVisibleText,
  openRoom,
  scrollList,
  sendMessage,
  sendNumberedMessages,
} from './flows/chat';
import {
  answerDialog,
  createCrew,
  CREW_NAME,
  getPinBar,
  pinMessage,
  postMessage,
  runMessageAction,
} from './flows/messages';
import { pressButton } from './flows/signUp';
import { accounts, expect, test, type Api } from './support';

const [lek, , pim] = accounts;
const GATE_CODE = 'gate 4821';

/** Pim, the admin, has sent `GATE_CODE` to a group with Lek. */
async function createGateMessage(api: Api) {
  const { roomId, sessions } = await createCrew(api, pim, lek);
  const [admin, member] = sessions;
  return { roomId, admin, member, message: await admin.sendMessage(roomId, GATE_CODE) };
}

test(
  'Delete for me removes a message locally and leaves it for others',
  { tag: '@acceptance' },
  async ({ openApp, api, t }) => {
    await createGateMessage(api);
    const page = await openApp({ account: lek });
    await openRoom(page, CREW_NAME);

    await runMessageAction(page, t, GATE_CODE, 'deleteForMe');
    await answerDialog(page, t('chat.deletion.forMeTitle'), t('common.delete'));

    await expect(page.getByText(GATE_CODE)).toHaveCount(0);
    const senderApp = await openApp({ account: pim });
    await openRoom(senderApp, CREW_NAME);
    await expect(getVisibleText(senderApp, GATE_CODE)).toBeVisible();
  }
);

test('Delete for everyone erases the text from the quote, the pin, the cache and notifications', async ({
  openApp,
  api,
  t,
}) => {
  const { roomId, sessions } = await createCrew(api, pim, lek);
  const [admin, member] = sessions;
  const memberApp = await openApp({ account: lek });
  await expect(getChatRow(memberApp, CREW_NAME)).toBeVisible();
  const message = await postMessage(admin, roomId, { text: GATE_CODE, important: true });
  await memberApp.device.waitForNotification({ messageId: message.id });
  await pinMessage(admin, roomId, message.id);
  const senderApp = await openApp({ account: pim });
  await openRoom(senderApp, CREW_NAME);
  await openRoom(memberApp, CREW_NAME);
  await runMessageAction(senderApp, t, GATE_CODE, 'deleteForEveryone');
  await postMessage(member, roomId, { text: 'Got it', replyToId: message.id });
  await expect(getVisibleText(memberApp, GATE_CODE)).toHaveCount(3);

  await answerDialog(senderApp, t('chat.deletion.forEveryoneTitle'), t('common.delete'));

  await expect(getVisibleText(memberApp, t('chat.message.deleted'))).toHaveCount(2);
  await expect(memberApp.getByText(GATE_CODE)).toHaveCount(0);
  await expect
    .poll(async () => JSON.stringify(await memberApp.device.getNotifications()))
    .not.toContain(GATE_CODE);
  await expect
    .poll(() => memberApp.evaluate(() => Object.values<string>(sessionStorage).join()))
    .not.toContain(GATE_CODE);
});

test('a pin reaches the chat list and the room of another member', async ({ openApp, api, t }) => {
  await createGateMessage(api);
  const adminApp = await openApp({ account: pim });
  const memberApp = await openApp({ account: lek });
  await openRoom(adminApp, CREW_NAME);

  await runMessageAction(adminApp, t, GATE_CODE, 'pin');

  await expect(getChatRow(memberApp, CREW_NAME)).toHaveAccessibleName(/Has a pinned message/);
  await openRoom(memberApp, CREW_NAME);
  await expect(getPinBar(memberApp, t, GATE_CODE)).toBeVisible();
});

test('Unpin removes the pin bar', async ({ openApp, api, t }) => {
  const { roomId, admin, message } = await createGateMessage(api);
  await pinMessage(admin, roomId, message.id);
  const page = await openApp({ account: pim });
  await openRoom(page, CREW_NAME);
  await expect(getVisibleText(page, GATE_CODE)).toHaveCount(2);

  await runMessageAction(page, t, GATE_CODE, 'unpin');

  await expect(getPinBar(page, t, GATE_CODE)).toBeHidden();
});

test('the pin jumps to a message far back, and one press returns to the latest', async ({
  openApp,
  api,
  t,
}) => {
  const { roomId, sessions } = await createCrew(api, pim, lek);
  const [admin] = sessions;
  await sendNumberedMessages(admin, roomId, 260);
  const messages = await admin.listMessages(roomId);
  const query = { around: messages.at(-1)!.seq - 180 };
  const { data } = await admin.client.GET('/rooms/{roomId}/messages', {
    params: { path: { roomId }, query },
  });
  await pinMessage(admin, roomId, data!.messages.find(({ text }) => text === 'Load 80')!.id);
  const page = await openApp({ account: pim });
  await openRoom(page, CREW_NAME);
  await expect(getVisibleText(page, 'Load 260')).toBeInViewport();

  await getPinBar(page, t, 'Load 80').click();
  await expect(getVisibleText(page, 'Load 81')).toBeInViewport();
  await expect(getVisibleText(page, 'Load 80').last()).toBeInViewport({ ratio: 1 });

  await pressButton(page, t('chat.room.jumpToLatest'));
  await expect(getVisibleText(page, 'Load 260')).toBeInViewport();
});

test('a quote jumps to its message, from which scrolling loads the later ones', async ({
  openApp,
  api,
}) => {
  const { roomId, admin, message } = await createGateMessage(api);
  await sendNumberedMessages(admin, roomId, 150);
  await postMessage(admin, roomId, { text: 'Same code today', replyToId: message.id });
  const page = await openApp({ account: pim });
  await openRoom(page, CREW_NAME);

  await page.getByRole('button', { name: `In reply to You: ${GATE_CODE}` }).click();

  await expect(getVisibleText(page, 'Load 1')).toBeInViewport();
  await expect(async () => {
    await scrollList(page, 1500);
    await expect(getVisibleText(page, 'Same code today')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
});

test('a reply is sent with its quote', async ({ openApp, api, t }) => {
  const { roomId, admin, message } = await createGateMessage(api);
  const page = await openApp({ account: lek });
  await openRoom(page, CREW_NAME);

  await runMessageAction(page, t, GATE_CODE, 'reply');
  await expect(getVisibleText(page, 'Replying to Pim Wattana')).toBeVisible();
  await sendMessage(page, t, 'Got it');

  await expect(getVisibleText(page, 'Replying to Pim Wattana')).toBeHidden();
  await expect
    .poll(async () => (await admin.listMessages(roomId)).at(-1))
    .toMatchObject({ text: 'Got it', replyTo: { id: message.id } });
});

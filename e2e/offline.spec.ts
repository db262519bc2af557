import {
  getChatRow,
  getQueuedIcons,
  getVisibleText,
  openRoom,
  restartOnceStored,
  sendMessage,
  sendNumberedMessages,
} from './flows/chat';
import { accounts, expect, test as base, type ApiSession, type AppPage } from './support';

const [lek, somchai] = accounts;
const GROUP_NAME = 'Gate crew';
const GREETING = 'ประตู 4 เปิดแล้วครับ';

/** Lek's app inside a group in which `peer` has sent GREETING. */
const test = base.extend<{ chat: { page: AppPage; peer: ApiSession; roomId: string } }>({
  chat: async ({ openApp, api }, use) => {
    const peer = await api.signIn(somchai);
    const room = await peer.createGroup(GROUP_NAME, [await api.signIn(lek)]);
    await peer.sendMessage(room.id, GREETING);
    const page = await openApp({ account: lek });
    await openRoom(page, GROUP_NAME);
    await expect(getVisibleText(page, GREETING)).toBeVisible();
    // The app prefetches recent rooms on start; let that end before a test cuts the network.
    await page.waitForLoadState('networkidle');
    await use({ page, peer, roomId: room.id });
  },
});

async function listTexts(session: ApiSession, roomId: string) {
  const messages = await session.listMessages(roomId);
  return messages.filter(message => message.kind === 'text').map(message => message.text);
}

test(
  'text sent in airplane mode is queued, then delivered',
  { tag: '@acceptance' },
  async ({ chat, openApp, t }) => {
    const { page } = chat;
    const recipient = await openApp({ account: somchai });
    await openRoom(recipient, GROUP_NAME);
    await page.setAirplaneMode(true);

    await sendMessage(page, t, 'Heading down now');

    await expect(getQueuedIcons(page, t)).toBeVisible();
    await expect(getVisibleText(page, t('common.offlineWithUnsent', { count: 1 }))).toBeVisible();
    await expect(getVisibleText(recipient, 'Heading down now')).toBeHidden();

    await page.setAirplaneMode(false);

    await expect(getVisibleText(recipient, 'Heading down now')).toBeVisible();
    await expect(getQueuedIcons(page, t)).toBeHidden();
    await expect(getVisibleText(page, 'Heading down now')).toHaveCount(1);
  }
);

test('queued messages are sent in order after a restart, with no input', async ({ chat, t }) => {
  const { page, peer, roomId } = chat;
  await page.setAirplaneMode(true);
  for (const text of ['หนึ่ง', 'two', '3']) await sendMessage(page, t, text);
  await expect(getQueuedIcons(page, t)).toHaveCount(3);
  await restartOnceStored(page, GREETING);
  await expect(getChatRow(page, GROUP_NAME)).toHaveAccessibleName(/Waiting to send/);

  await page.setAirplaneMode(false);

  await expect.poll(() => listTexts(peer, roomId)).toEqual([GREETING, 'หนึ่ง', 'two', '3']);
});

test('recent chats are readable after a start with no network', async ({ chat, t }) => {
  const { page } = chat;
  await page.setAirplaneMode(true);
  await expect(getVisibleText(page, t('common.offline'))).toBeVisible();

  await restartOnceStored(page, GREETING);
  await openRoom(page, GROUP_NAME);

  await expect(getVisibleText(page, GREETING)).toBeVisible();
});

test('messages missed while offline arrive once each, in order', async ({ chat }) => {
  const { page, peer, roomId } = chat;
  await page.setAirplaneMode(true);
  await sendNumberedMessages(peer, roomId, 3);

  await page.setAirplaneMode(false);

  await expect(page.getByText(/^Load \d$/).filter({ visible: true })).toHaveText([
    'Load 1',
    'Load 2',
    'Load 3',
  ]);
});

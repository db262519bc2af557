import {
  addContact,
  createGroup,
  getChatRow,
  getComposer,
  getVisibleText,
  goBack,
  openRoom,
  restartOnceStored,
  scrollList,
  sendMessage,
  sendNumberedMessages,
  startDirectChat,
} from './flows/chat';
import { getHeading, newAccount, signUp } from './flows/signUp';
import { accounts, expect, test, type Api } from './support';

const [lek, somchai] = accounts;
const GROUP_NAME = 'Gate crew';

async function createGateGroup(api: Api) {
  const sender = await api.signIn(somchai);
  const reader = await api.signIn(lek);
  const room = await sender.createGroup(GROUP_NAME, [reader]);
  return { sender, reader, roomId: room.id };
}

test('two new users add each other and chat directly and in a group', async ({
  openApp,
  server,
  t,
}) => {
  const ekkachai = newAccount;
  const dao = {
    email: 'dao@example.com',
    password: 'level twelve',
    phone: '+66923456789',
    displayName: 'Dao Meesuk',
  };
  const [ekkachaiApp, daoApp] = await Promise.all([openApp(), openApp()]);
  await Promise.all([signUp(ekkachaiApp, t, server, ekkachai), signUp(daoApp, t, server, dao)]);
  await addContact(ekkachaiApp, t, '092-345-6789');
  await addContact(daoApp, t, '๐๙๑๒๓๔๕๖๗๘');

  await startDirectChat(ekkachaiApp, t, dao.displayName);
  await sendMessage(ekkachaiApp, t, 'ปูนมาถึงแล้วครับ');
  await openRoom(daoApp, ekkachai.displayName);
  await expect(getVisibleText(daoApp, 'ปูนมาถึงแล้วครับ')).toBeVisible();
  await sendMessage(daoApp, t, 'On my way to gate 2');
  await expect(getVisibleText(ekkachaiApp, 'On my way to gate 2')).toBeVisible();

  await goBack(ekkachaiApp, t);
  await goBack(daoApp, t);
  await createGroup(daoApp, t, 'งานเทพื้น Level 12', [ekkachai.displayName]);
  await sendMessage(daoApp, t, 'Pour starts at 14:00');
  await openRoom(ekkachaiApp, 'งานเทพื้น Level 12');
  await expect(getVisibleText(ekkachaiApp, 'Pour starts at 14:00')).toBeVisible();
  await sendMessage(ekkachaiApp, t, 'รับทราบครับ');
  await expect(getVisibleText(daoApp, 'รับทราบครับ')).toBeVisible();
});

test('reading a room clears its unread count on every device', async ({ openApp, api, t }) => {
  const { sender, roomId } = await createGateGroup(api);
  const phone = await openApp({ account: lek });
  const tablet = await openApp({ account: lek });
  await sendNumberedMessages(sender, roomId, 3);
  await expect(getChatRow(tablet, GROUP_NAME)).toHaveAccessibleName(/3 unread/);

  await openRoom(phone, GROUP_NAME);

  await expect(getHeading(phone, t('chat.unreadCount', { count: 3 }))).toBeVisible();
  await expect(getChatRow(tablet, GROUP_NAME)).not.toHaveAccessibleName(/unread/);
});

test('a room opens at its first unread message, several pages back', async ({
  openApp,
  api,
  t,
}) => {
  const { sender, roomId } = await createGateGroup(api);
  await sendNumberedMessages(sender, roomId, 120);
  const page = await openApp({ account: lek });

  await openRoom(page, GROUP_NAME);

  await expect(getHeading(page, t('chat.unreadCount', { count: 120 }))).toBeInViewport();
  await expect(getVisibleText(page, 'Load 1')).toBeInViewport();
});

test('scrolling back pages through the whole history', async ({ openApp, api }) => {
  const { reader, roomId } = await createGateGroup(api);
  await sendNumberedMessages(reader, roomId, 120);
  const page = await openApp({ account: lek });
  await openRoom(page, GROUP_NAME);
  await expect(getVisibleText(page, 'Load 120')).toBeInViewport();

  await expect(async () => {
    await scrollList(page, -2000);
    await expect(getVisibleText(page, 'Load 1')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test('an older page keeps the visible message in position', async ({ openApp, api, t }) => {
  const { reader, roomId } = await createGateGroup(api);
  await sendNumberedMessages(reader, roomId, 70);
  const page = await openApp({ account: lek });
  let releasePage = () => {};
  const release = new Promise<void>(resolve => (releasePage = resolve));
  await page.route('**/messages?*before=*', route => release.then(() => route.continue()));
  await openRoom(page, GROUP_NAME);
  await expect(getVisibleText(page, 'Load 70')).toBeInViewport();
  const spinner = page.getByLabel(t('chat.room.loadingOlder'));
  await expect(async () => {
    await scrollList(page, -5000);
    await expect(spinner).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
  const anchor = getVisibleText(page, 'Load 25');
  const expectedTop = (await anchor.boundingBox())?.y ?? NaN;

  releasePage();

  await expect(spinner).toBeHidden();
  await expect
    .poll(async () => Math.abs(((await anchor.boundingBox())?.y ?? NaN) - expectedTop))
    .toBeLessThan(16);
});

test('jump to latest counts the messages that arrive while scrolled back', async ({
  openApp,
  api,
  t,
}) => {
  const { sender, reader, roomId } = await createGateGroup(api);
  await sendNumberedMessages(reader, roomId, 40);
  const page = await openApp({ account: lek });
  await openRoom(page, GROUP_NAME);
  await expect(getVisibleText(page, 'Load 40')).toBeInViewport();
  const jumpButton = page.getByRole('button', { name: t('chat.room.jumpToLatest') });
  await expect(async () => {
    await scrollList(page, -800);
    await expect(jumpButton).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });

  await sender.sendMessage(roomId, 'Truck at the gate');
  await sender.sendMessage(roomId, 'Who can sign?');
  await expect(jumpButton).toHaveAccessibleName(/2 unread/);
  await jumpButton.click();

  await expect(getVisibleText(page, 'Who can sign?')).toBeInViewport();
  await expect(jumpButton).toBeHidden();
});

test('a draft shows in the chat list and survives a restart', async ({ openApp, api, t }) => {
  await createGateGroup(api);
  const page = await openApp({ account: lek });
  await openRoom(page, GROUP_NAME);
  await getComposer(page, t).fill('พรุ่งนี้เทปูน');
  await goBack(page, t);
  await expect(getChatRow(page, GROUP_NAME)).toContainText('Draft: พรุ่งนี้เทปูน');

  await restartOnceStored(page, 'พรุ่งนี้เทปูน');
  await openRoom(page, GROUP_NAME);

  await expect(getComposer(page, t)).toHaveValue('พรุ่งนี้เทปูน');
});

test('sending while scrolled back shows the sent message', async ({ openApp, t }) => {
  const page = await openApp({ account: lek });
  await openRoom(page, 'Concrete suppliers');
  await expect(async () => {
    await scrollList(page, -1500);
    await expect(page.getByLabel(t('chat.room.jumpToLatest'))).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });

  await sendMessage(page, t, 'Next pour is on Monday');

  await expect(getVisibleText(page, 'Next pour is on Monday')).toBeInViewport();
});

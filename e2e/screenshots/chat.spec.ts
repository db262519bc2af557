import {
  getChatRow,
  getComposer,
  getVisibleText,
  goBack,
  lookUpContact,
  openRoom,
  openTab,
  scrollList,
  selectMembers,
  sendMessage,
  startDirectChat,
} from '../flows/chat';
import { closeSheet } from '../flows/messages';
import { holdRequests } from '../flows/requests';
import { getHeading, getTextbox, newAccount, pressButton, signUp } from '../flows/signUp';
import { restartWithoutCache } from '../flows/storage';
import { accounts, expect, getResponseData, test } from '../support';

const [lek, somchai, pim, niran, mali] = accounts;
const TOWER_GROUP = 'Tower B structure';
const STACKED_MARKS = 'ชั้นที่ ๒ ปั๊มน้ำ ผู้รับเหมา';
const SERVER_ERROR = { allowedErrors: [/status of 500/] };

test('chat list and room', async ({ openApp, capture, t }) => {
  const page = await openApp({ account: lek });
  await openRoom(page, 'Safety team');
  await getComposer(page, t).fill('Harness check for the day crew');
  await goBack(page, t);
  await capture(page, 'chat-list');
  await page.getByRole('searchbox').fill('เครน');
  await capture(page, 'chat-list-no-results');
  await pressButton(page, t('common.clearSearch'));

  await openRoom(page, TOWER_GROUP);
  await expect(getHeading(page, t('chat.unreadCount', { count: 4 }))).toBeVisible();
  await capture(page, 'room-group');
  await scrollList(page, -2000);
  await capture(page, 'room-scrolled-back');
  await goBack(page, t);

  await openRoom(page, somchai.displayName);
  await getComposer(page, t).fill('เทคอนกรีตพื้นโซน A '.repeat(530));
  await capture(page, 'room-text-too-long');
  await page.setAirplaneMode(true);
  await sendMessage(page, t, 'กำลังลงไปครับ');
  await expect(getVisibleText(page, t('common.offlineWithUnsent', { count: 1 }))).toBeVisible();
  await capture(page, 'room-offline');
  await getVisibleText(page, 'กำลังลงไปครับ').hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
  await capture(page, 'room-queued-actions');
  await closeSheet(page);
  await goBack(page, t);
  await capture(page, 'chat-list-offline');
});

test('refused message and removal', async ({ openApp, api, capture, t }) => {
  const admin = await api.signIn(pim);
  const member = await api.signIn(lek);
  const room = await admin.createGroup('Night shift', [member]);
  const page = await openApp({ account: lek });
  await page.route('**/messages', route =>
    route.request().method() === 'POST'
      ? route.fulfill({
          status: 400,
          headers: { 'Access-Control-Allow-Origin': '*' },
          json: { code: 'body_too_large', message: 'refused by the test' },
        })
      : route.continue()
  );
  await openRoom(page, 'Night shift');
  await sendMessage(page, t, 'Lights are on at gate 4');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture(page, 'room-refused');

  const path = { roomId: room.id, userId: member.user.id };
  await getResponseData(
    admin.client.DELETE('/rooms/{roomId}/members/{userId}', { params: { path } })
  );
  await expect(getHeading(page, t('chat.room.removedTitle'))).toBeVisible();
  await capture(page, 'room-removed');
  await goBack(page, t);
  await page.getByRole('tab', { name: t('common.tabs.tasks') }).click();
  await expect(getVisibleText(page, 'Lights are on at gate 4')).toBeVisible();
  await capture(page, 'tasks-refused-text');
});

test('loading and errors', async ({ openApp, capture, t }) => {
  const page = await openApp({ account: lek, ...SERVER_ERROR });
  await expect(getChatRow(page, TOWER_GROUP)).toBeVisible();
  const failMessages = await holdRequests(page, '**/messages*');
  const failRooms = await holdRequests(page, '**/rooms');
  await restartWithoutCache(page);
  await capture(page, 'chat-list-loading');
  failRooms();
  await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
  await capture(page, 'chat-list-error');

  await page.unroute('**/rooms');
  await pressButton(page, t('common.retry'));
  await openRoom(page, TOWER_GROUP);
  await capture(page, 'room-loading');
  failMessages();
  await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
  await capture(page, 'room-error');
});

test('first contact', async ({ openApp, server, capture, t }) => {
  const page = await openApp();
  await signUp(page, t, server, newAccount);
  await expect(getHeading(page, t('chat.list.emptyTitle'))).toBeVisible();
  await capture(page, 'chat-list-empty');
  await openTab(page, t('common.tabs.contacts'));
  await capture(page, 'contacts-empty');

  await lookUpContact(page, t, '0899999999');
  await expect(getVisibleText(page, t('errors.codes.user_not_found'))).toBeVisible();
  await capture(page, 'add-contact-not-found');
  await getTextbox(page, t('phone.label')).fill(somchai.phone);
  await pressButton(page, t('contacts.lookUp.submit'));
  await expect(getHeading(page, somchai.displayName)).toBeVisible();
  await capture(page, 'add-contact-found');
  await pressButton(page, t('contacts.profile.add'));
  await pressButton(page, t('contacts.profile.message'));
  await expect(getHeading(page, t('chat.room.emptyTitle'))).toBeVisible();
  await capture(page, 'room-empty');
});

test('contacts and new group', async ({ openApp, capture, t }) => {
  const page = await openApp({ account: lek });
  await openTab(page, t('common.tabs.contacts'));
  await expect(page.getByRole('button', { name: mali.displayName, exact: true })).toBeVisible();
  await capture(page, 'contacts');
  await pressButton(page, mali.displayName);
  await capture(page, 'profile-sheet');
  await pressButton(page, t('contacts.profile.remove'));
  await expect(getVisibleText(page, t('contacts.profile.removeMessage'))).toBeVisible();
  await capture(page, 'contact-remove');
  await pressButton(page, t('common.cancel'));

  await openTab(page, t('common.tabs.chats'));
  await pressButton(page, t('chat.newChat'));
  await capture(page, 'new-chat');
  await pressButton(page, t('groups.newGroup'));
  await selectMembers(page, [somchai.displayName, pim.displayName, niran.displayName]);
  await capture(page, 'new-group-members');
  await pressButton(page, t('groups.picker.next'));
  await pressButton(page, t('groups.name.create'));
  await capture(page, 'new-group-name');
});

test('room info', async ({ openApp, capture, t }) => {
  const page = await openApp({ account: lek });
  await openRoom(page, TOWER_GROUP);
  await pressButton(page, t('chat.room.info'));
  await expect(page.getByRole('button', { name: pim.displayName })).toBeVisible();
  await capture(page, 'room-info');
  await pressButton(page, t('groups.picker.addMembers'));
  await capture(page, 'add-members');
  await goBack(page, t);
  await pressButton(page, t('groups.name.rename'));
  await capture(page, 'rename-group');
  await goBack(page, t);
  await pressButton(page, t('groups.leave.action'));
  await capture(page, 'leave-group');
  await pressButton(page, t('common.cancel'));
  await page.getByRole('button', { name: niran.displayName }).click();
  await capture(page, 'member-sheet');
});

test('long Thai names at 320 dp', async ({ openApp, api, capture, t }) => {
  const displayName = `${STACKED_MARKS}ไฟฟ้ากำลัง`;
  const groupName = `${STACKED_MARKS} งานระบบสุขาภิบาลอาคารจอดรถฝั่งตะวันออก`;
  const sender = await api.signIn(mali);
  await getResponseData(sender.client.PATCH('/me', { body: { displayName } }));
  const room = await sender.createGroup(groupName, [await api.signIn(lek)]);
  await sender.sendMessage(room.id, STACKED_MARKS);
  await sender.sendMessage(room.id, `${STACKED_MARKS} ${'PO2570'.repeat(12)}`);
  const page = await openApp({ account: lek });
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(getChatRow(page, groupName)).toBeVisible();
  await capture(page, 'narrow-chat-list');

  await openRoom(page, groupName);
  await sendMessage(page, t, STACKED_MARKS);
  await getComposer(page, t).fill(STACKED_MARKS);
  await capture(page, 'narrow-room');
  await pressButton(page, t('chat.room.info'));
  await capture(page, 'narrow-room-info');
  await goBack(page, t);
  await goBack(page, t);

  await startDirectChat(page, t, displayName);
  await pressButton(page, t('chat.room.info'));
  await capture(page, 'narrow-direct-room-info');
});

import type { Page } from '@playwright/test';

import { LIMITS } from '../../src/api/limits';
import type { Schemas } from '../../src/api/types';
import { getVisibleText, goBack, openRoom, openTab, selectMembers } from '../flows/chat';
import { closeSheet } from '../flows/messages';
import { holdRequests } from '../flows/requests';
import { blockUser, getInvite, openSetting } from '../flows/safety';
import { getHeading, getTextbox, openMailLink, pressButton } from '../flows/signUp';
import { restartWithoutCache } from '../flows/storage';
import {
  accounts,
  expect,
  getResponseData,
  test as base,
  type Account,
  type Api,
} from '../support';
import { captureLargeText } from '../support/screenshots';

const [lek, somchai, pim, , mali] = accounts;
const TOWER_GROUP = 'Tower B structure';
const LONG_NAME = 'ณัฐพงษ์ ศรีสวัสดิ์ไพบูลย์ ช่างปั๊มน้ำ';
const LONG_OWN_NAME = 'ประสิทธิ์ชัย กิตติวัฒนโสภณ หัวหน้าช่าง';
const LONG_GROUP_NAME = 'ผู้รับเหมางานระบบสุขาภิบาล อาคารจอดรถฝั่งตะวันออก ชั้นที่ ๒';
const SERVER_ERROR = { allowedErrors: [/status of 500/] };

type CaptureFailure = (page: Page, name: string, failRequests: () => void) => Promise<void>;

/** Adds `captureFailure`, which captures a screen while it loads and after its request fails. */
const test = base.extend<{ captureFailure: CaptureFailure }>({
  captureFailure: ({ capture, t }, provideCapture) =>
    provideCapture(async (page, name, failRequests) => {
      await capture(page, `${name}-loading`);
      failRequests();
      await expect(getHeading(page, t('common.loadFailed'))).toBeVisible();
      await capture(page, `${name}-error`);
    }),
});

async function signInAs(api: Api, account: Account, displayName: string) {
  const session = await api.signIn(account);
  await getResponseData(session.client.PATCH('/me', { body: { displayName } }));
  return session;
}

function getPerson(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('contacts that fail to load', async ({ openApp, captureFailure, t }) => {
  const page = await openApp({ account: lek, ...SERVER_ERROR });
  const failContacts = await holdRequests(page, '**/contacts');
  await restartWithoutCache(page);
  await openTab(page, t('common.tabs.contacts'));
  await captureFailure(page, 'contacts', failContacts);
});

test('blocked users that fail to load', async ({ openApp, captureFailure, t }) => {
  const page = await openApp({ account: lek, ...SERVER_ERROR });
  const failBlocks = await holdRequests(page, '**/blocks');
  await restartWithoutCache(page);
  await openSetting(page, t, t('safety.blockedUsers.title'));
  await captureFailure(page, 'safety-blocked-users', failBlocks);
});

test('devices, codes and members that fail to load', async ({ openApp, captureFailure, t }) => {
  const page = await openApp({ account: lek, ...SERVER_ERROR });
  const failDevices = await holdRequests(page, '**/devices');
  const failCode = await holdRequests(page, '**/me/contact-code');
  const failMembers = await holdRequests(page, '**/members');
  const failInvite = await holdRequests(page, '**/invite');
  await restartWithoutCache(page);

  await openSetting(page, t, t('devices.title'));
  await captureFailure(page, 'safety-devices', failDevices);
  await goBack(page, t);
  await pressButton(page, t('invites.personal.title'));
  await captureFailure(page, 'safety-personal-code', failCode);
  await goBack(page, t);

  await openTab(page, t('common.tabs.chats'));
  await openRoom(page, TOWER_GROUP);
  await pressButton(page, t('chat.room.info'));
  await pressButton(page, t('invites.group.title'));
  await captureFailure(page, 'safety-invite', failInvite);
  await goBack(page, t);
  await pressButton(page, t('groups.picker.addMembers'));
  await captureFailure(page, 'add-members', failMembers);
});

test('the member list of Room Info that fails to load', async ({ openApp, capture, t }) => {
  const page = await openApp({ account: lek, ...SERVER_ERROR });
  const failMembers = await holdRequests(page, '**/members');
  await restartWithoutCache(page);
  await openRoom(page, TOWER_GROUP);
  await pressButton(page, t('chat.room.info'));
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 2000);
  await capture(page, 'room-info-members-loading');
  failMembers();
  await page.getByRole('button', { name: t('common.retry') }).scrollIntoViewIfNeeded();
  await capture(page, 'room-info-members-error');
});

test('a full group', async ({ openApp, capture, t }) => {
  const page = await openApp({ account: lek });
  await page.route('**/members', async route => {
    const response = await route.fetch();
    const list = (await response.json()) as Schemas['MemberList'];
    const members = Array.from(
      { length: LIMITS.groupMaxMembers },
      (_, index) => list.members[index] ?? { ...list.members.at(-1)!, userId: `user-${index}` }
    );
    await route.fulfill({ response, json: { ...list, members } });
  });
  await restartWithoutCache(page);
  await openRoom(page, TOWER_GROUP);
  await pressButton(page, t('chat.room.info'));
  await pressButton(page, t('groups.picker.addMembers'));
  const message = t('groups.picker.full', { limit: LIMITS.groupMaxMembers });
  await expect(getVisibleText(page, message)).toBeVisible();
  await capture(page, 'add-members-full');
});

test('search and offline', async ({ openApp, capture, t }) => {
  const page = await openApp({ account: lek });
  await openTab(page, t('common.tabs.contacts'));
  await page.getByRole('searchbox').fill('วิชัย');
  await capture(page, 'contacts-no-results');
  await pressButton(page, t('common.clearSearch'));
  await pressButton(page, t('contacts.add'));
  await capture(page, 'add-contact');

  await page.setAirplaneMode(true);
  await getTextbox(page, t('phone.label')).fill(pim.phone);
  await pressButton(page, t('contacts.lookUp.submit'));
  await expect(getVisibleText(page, t('errors.codes.network_unavailable'))).toBeVisible();
  await expect(getVisibleText(page, t('common.offline')).last()).toBeVisible();
  await capture(page, 'add-contact-offline');
  await goBack(page, t);
  await capture(page, 'contacts-offline');
  await openTab(page, t('common.tabs.settings'));
  await capture(page, 'settings-offline');

  await openTab(page, t('common.tabs.chats'));
  await pressButton(page, t('chat.newChat'));
  await pressButton(page, t('groups.newGroup'));
  await selectMembers(page, [pim.displayName]);
  await capture(page, 'new-group-offline');
});

test('refused permissions', async ({ openApp, capture, t }) => {
  const permissions = { camera: 'blocked', notifications: 'blocked' } as const;
  const page = await openApp({ account: lek, permissions });
  await openTab(page, t('common.tabs.settings'));
  await expect(getVisibleText(page, t('notifications.off'))).toBeVisible();
  await capture(page, 'settings-notifications-off');
  await pressButton(page, t('invites.scanner.title'));
  await expect(getVisibleText(page, t('invites.scanner.openSettings'))).toBeVisible();
  await capture(page, 'safety-scanner-blocked');
});

test('long Thai names of people', async ({ openApp, api, capture, t }) => {
  const owner = await signInAs(api, lek, LONG_OWN_NAME);
  const contact = await signInAs(api, mali, LONG_NAME);
  const page = await openApp({ account: lek });
  await pressButton(page, t('chat.newChat'));
  await pressButton(page, t('groups.newGroup'));
  await selectMembers(page, [LONG_NAME, pim.displayName]);
  await captureLargeText(capture, page, 'new-group-members');
  await goBack(page, t);
  await goBack(page, t);

  await openTab(page, t('common.tabs.contacts'));
  await expect(getPerson(page, LONG_NAME)).toBeVisible();
  await captureLargeText(capture, page, 'contacts');
  await getPerson(page, LONG_NAME).click();
  await captureLargeText(capture, page, 'profile-sheet');
  await closeSheet(page);

  await openTab(page, t('common.tabs.settings'));
  await captureLargeText(capture, page, 'settings-long-name');
  await pressButton(page, t('invites.personal.title'));
  await expect(getVisibleText(page, t('invites.code.copy'))).toBeVisible();
  await captureLargeText(capture, page, 'safety-personal-code');
  await goBack(page, t);

  await blockUser(owner, contact);
  await pressButton(page, t('safety.blockedUsers.title'));
  await expect(getVisibleText(page, LONG_NAME).last()).toBeVisible();
  await captureLargeText(capture, page, 'safety-blocked-users');
  await pressButton(page, t('safety.unblock.action'));
  await captureLargeText(capture, page, 'safety-unblock-dialog');
});

test('an invite with a long Thai name', async ({ openApp, api, capture }) => {
  const admin = await signInAs(api, mali, LONG_NAME);
  const room = await admin.createGroup(LONG_GROUP_NAME, [await api.signIn(somchai)]);
  const { url, webUrl } = await getInvite(admin, room.id);
  const page = await openApp({ account: lek });
  await page.device.openLink(url);
  await expect(getHeading(page, LONG_GROUP_NAME)).toBeVisible();
  await captureLargeText(capture, page, 'safety-join');
  await capture(await openMailLink(page, webUrl), 'page-open-invite');
});

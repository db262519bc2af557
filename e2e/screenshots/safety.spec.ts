import type { Page } from '@playwright/test';

import { getChatRow, getVisibleText, goBack, openRoom, openTab } from '../flows/chat';
import { createCrew, CREW_NAME, postMessage } from '../flows/messages';
import {
  deleteAccount,
  getInvite,
  getRow,
  longPress,
  NEW_PHONE,
  openSetting,
  resetInvite,
  submitDeletion,
  submitPasswordChange,
  submitPhoneChange,
} from '../flows/safety';
import { getTextbox, newAccount, pressButton, signUp } from '../flows/signUp';
import { accounts, expect, getResponseData, readQrCode, test as base } from '../support';
import { captureBothSizes, captureLargeText } from '../support/screenshots';

const [account, peerAccount, otherAccount] = accounts;

type CaptureState = (page: Page, name: string, text: string) => Promise<void>;

/** Adds `captureState`, which waits for `text` and captures the page at both sizes. */
const test = base.extend<{ captureState: CaptureState }>({
  captureState: ({ capture }, provideCapture) =>
    provideCapture(async (page, name, text) => {
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
      await captureBothSizes(capture, page, `safety-${name}`);
    }),
});

async function waitForToastEnd(page: Page) {
  await expect(page.getByRole('status')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
}

test('block and report', async ({ api, openApp, t, captureState }) => {
  const { roomId, sessions } = await createCrew(api, account, peerAccount, otherAccount);
  const [owner, peer, other] = sessions;
  const name = peerAccount.displayName;
  await peer.sendMessage((await peer.createDirectRoom(owner)).id, 'ขอยืมเงินหน่อย');
  await other.sendMessage(roomId, 'Crane is free from 14:00');
  await peer.sendMessage(roomId, 'กู้เงินด่วน ดอกเบี้ยต่ำ ทักมาเลย');
  await postMessage(peer, roomId, { text: 'ปิดทางเข้าประตู 2', important: true });
  const page = await openApp({ account });

  await longPress(page, getChatRow(page, CREW_NAME));
  await captureState(page, 'group-sheet', t('safety.blockOrReportMember'));
  await page.keyboard.press('Escape');
  await longPress(page, getChatRow(page, name));
  await captureState(page, 'sheet', t('safety.block.detail'));
  await getRow(page, t('safety.report.action')).click();
  await pressButton(page, t('safety.report.submit'));
  await captureState(page, 'report-invalid', t('safety.report.reasonRequired'));
  await page.getByRole('radio', { name: t('safety.report.reasons.scam.title') }).click();
  await captureState(page, 'report', t('safety.report.reason'));
  await goBack(page, t);

  await longPress(page, getChatRow(page, name));
  await getRow(page, t('safety.block.action')).click();
  await captureState(page, 'block-dialog', t('safety.block.message'));
  await pressButton(page, t('safety.block.action'));
  await waitForToastEnd(page);
  await captureState(page, 'blocked-preview', t('safety.collapsed.message'));
  await openRoom(page, CREW_NAME);
  await captureState(page, 'collapsed', t('safety.collapsed.important'));
  await getRow(page, t('safety.collapsed.message')).click();
  await captureState(page, 'expanded', t('safety.collapsed.hide'));
  await pressButton(page, t('chat.room.openProfile', { name }));
  await captureState(page, 'blocked-profile', t('safety.unblockOrReport'));
  await page.keyboard.press('Escape');
  await goBack(page, t);

  await openSetting(page, t, t('safety.blockedUsers.title'));
  await pressButton(page, t('safety.unblock.action'));
  await captureState(page, 'unblock-dialog', t('safety.unblock.message'));
  await pressButton(page, t('common.cancel'));
  await captureState(page, 'blocked-users', name);
});

test('devices', async ({ api, openApp, server, t, capture, captureState }) => {
  const deviceName = 'Chrome · Windows';
  const createLink = () =>
    getResponseData(api.client.POST('/desktop-links', { body: { deviceName } }));
  const page = await openApp({ account });
  await openTab(page, t('common.tabs.settings'));
  await pressButton(page, t('devices.title'));
  await pressButton(page, t('devices.signOut.action', { name: 'Galaxy A15' }));
  await captureState(page, 'devices-sign-out', t('devices.signOut.message'));
  await pressButton(page, t('devices.signOut.confirm'));
  await waitForToastEnd(page);
  await captureState(page, 'devices-empty', t('devices.emptyTitle'));

  await pressButton(page, t('devices.link.action'));
  await captureState(page, 'link-scanner', t('devices.link.instructions'));
  await page.device.scanCode((await createLink()).url);
  await captureState(page, 'link-confirmation', deviceName);
  await captureLargeText(capture, page, 'safety-link-confirmation');
  await server.advanceClock(121);
  await pressButton(page, t('devices.link.confirm'));
  await captureState(page, 'link-expired', t('errors.codes.desktop_link_invalid'));

  const { url, token, secret } = await createLink();
  await pressButton(page, t('invites.scanner.scanAgain'));
  await page.device.scanCode(url);
  await pressButton(page, t('devices.link.confirm'));
  await expect(getVisibleText(page, t('devices.others'))).toBeVisible();
  await getResponseData(api.client.POST('/desktop-links/session', { body: { token, secret } }));
  await expect(page.getByRole('status')).toBeHidden();
  await captureState(page, 'devices', t('devices.hint'));

  await page.setAirplaneMode(true);
  await page.reload();
  await openSetting(page, t, t('devices.title'));
  await captureState(page, 'devices-offline', t('errors.codes.network_unavailable'));
});

test('account forms', async ({ openApp, t, captureState }) => {
  const page = await openApp({ account });
  await openSetting(page, t, t('safety.blockedUsers.title'));
  await captureState(page, 'blocked-users-empty', t('safety.blockedUsers.emptyTitle'));
  await goBack(page, t);

  await pressButton(page, t('settings.password.title'));
  await submitPasswordChange(page, t, 'not my password', 'a new password');
  await captureState(page, 'change-password', t('errors.codes.password_incorrect'));
  await goBack(page, t);

  await pressButton(page, t('settings.phone.title'));
  await captureState(page, 'change-phone', t('settings.phone.passwordHint'));
  await submitPhoneChange(page, t, NEW_PHONE, account.password);
  await expect(getTextbox(page, t('auth.smsCode.label'))).toBeVisible();
  await captureState(page, 'change-phone-code', t('auth.smsCode.title'));
  await goBack(page, t);
  await goBack(page, t);

  await getVisibleText(page, t('settings.deletion.title')).scrollIntoViewIfNeeded();
  await captureState(page, 'settings-account', t('settings.deletion.title'));
  await pressButton(page, t('settings.deletion.title'));
  await submitDeletion(page, t, 'DEL');
  await captureState(page, 'delete-account', t('settings.deletion.mismatch', { word: 'DELETE' }));
});

test('a deleted user', async ({ api, openApp, server, t, captureState }) => {
  const [owner, peer] = await Promise.all([api.signIn(account), api.signIn(peerAccount)]);
  const { id: roomId } = await owner.createDirectRoom(peer);
  await peer.sendMessage(roomId, 'Last day today');
  await owner.sendMessage(roomId, 'โชคดีนะครับ');
  await deleteAccount(peer);
  await server.advanceClock(24 * 60 * 60);
  const page = await openApp({ account });
  await openRoom(page, t('errors.deletedUser'));
  await captureState(page, 'deleted-user', t('chat.message.deleted'));
});

test('scanner', async ({ api, openApp, server, t, captureState }) => {
  const { client } = await api.signIn(peerAccount);
  const page = await openApp({ permissions: { camera: 'denied' } });
  await signUp(page, t, server, newAccount);
  await captureState(page, 'chats-empty', t('invites.scanner.title'));
  await openTab(page, t('common.tabs.contacts'));
  await captureState(page, 'contacts-empty', t('contacts.emptyTitle'));
  await openTab(page, t('common.tabs.chats'));
  await page.device.setPromptResult('denied');
  await pressButton(page, t('invites.scanner.title'));
  await captureState(page, 'scanner-denied', t('invites.scanner.permissionTitle'));
  await page.device.setPromptResult('granted');
  await page.device.setCameraBroken(true);
  await pressButton(page, t('invites.scanner.allow'));
  await captureState(page, 'scanner-failed', t('invites.scanner.failedTitle'));
  await page.device.setCameraBroken(false);
  await pressButton(page, t('common.retry'));
  await captureState(page, 'scanner', t('invites.scanner.instructions'));
  await page.device.scanCode('WIFI:S:Site office;;');
  await captureState(page, 'scanner-unknown', t('invites.scanner.unknownCode'));
  await pressButton(page, t('invites.personal.title'));
  await captureState(page, 'personal-code', t('invites.code.copy'));
  await page.device.openLink(await readQrCode(page));
  await captureState(page, 'own-code', t('invites.personal.ownCode'));
  await goBack(page, t);
  await pressButton(page, t('invites.scanner.title'));
  await page.device.scanCode((await getResponseData(client.GET('/me/contact-code'))).webUrl);
  await captureState(page, 'scanned-contact', peerAccount.displayName);
});

test('group invite', async ({ api, openApp, t, captureState }) => {
  const { roomId, sessions } = await createCrew(api, account, otherAccount);
  const { url } = await getInvite(sessions[0], roomId);
  const adminPage = await openApp({ account });
  await openRoom(adminPage, CREW_NAME);
  await pressButton(adminPage, t('chat.room.info'));
  await pressButton(adminPage, t('invites.group.title'));
  await captureState(adminPage, 'invite', t('invites.code.copy'));
  await pressButton(adminPage, t('invites.code.reset'));
  await captureState(adminPage, 'invite-reset', t('invites.group.resetMessage'));

  const page = await openApp({ account: peerAccount });
  await page.route('**/invites/preview', () => undefined, { times: 1 });
  await page.device.openLink(url);
  await captureState(page, 'join-loading', t('invites.join.title'));
  await page.device.openLink(url, { isColdStart: true });
  await captureState(page, 'join', t('invites.join.submit'));
  await resetInvite(sessions[0], roomId);
  await pressButton(page, t('invites.join.submit'));
  await captureState(page, 'join-invalid', t('errors.codes.invite_invalid'));
  await page.setAirplaneMode(true);
  await page.device.openLink(url, { isColdStart: true });
  await captureState(page, 'join-offline', t('errors.codes.network_unavailable'));
});

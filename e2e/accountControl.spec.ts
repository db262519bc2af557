import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getChatRow, getComposer, getVisibleText, openRoom } from './flows/chat';
import { revokeOtherDevices } from './flows/computer';
import { answerDialog, createCrew, CREW_NAME } from './flows/messages';
import {
  NEW_PHONE,
  openSetting,
  submitDeletion,
  submitPasswordChange,
  submitPhoneChange,
} from './flows/safety';
import { getHeading, getTextbox, pressButton } from './flows/signUp';
import { accounts, expect, getResponseData, test } from './support';

const [account, peerAccount] = accounts;
const NEW_PASSWORD = 'เทปูนชั้นสิบสอง';
const PURGE_DEADLINE_SECONDS = 24 * 60 * 60;

function dumpStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify({ ...sessionStorage }));
}

async function signOutOtherDevice(page: Page, t: TFunction) {
  const name = 'End-to-end test';
  await openSetting(page, t, t('devices.title'));
  await expect(getVisibleText(page, name)).toHaveCount(2);
  await pressButton(page, t('devices.signOut.action', { name }));
  await answerDialog(page, t('devices.signOut.title', { name }), t('devices.signOut.confirm'));
  await expect(getHeading(page, t('devices.emptyTitle'))).toBeVisible();
}

async function expectWipedDevice(page: Page, t: TFunction) {
  await expect(getVisibleText(page, t('auth.welcome.sessionRevoked'))).toBeVisible();
  await expect(page.getByRole('button', { name: t('auth.signIn') })).toBeVisible();
  await expect.poll(() => dumpStorage(page)).not.toContain(CREW_NAME);
}

test.describe('a device that is signed out from another', () => {
  test.beforeEach(async ({ api }) => {
    const [owner, peer] = await Promise.all([api.signIn(account), api.signIn(peerAccount)]);
    await peer.createGroup(CREW_NAME, [owner]);
    await revokeOtherDevices(owner);
    await getResponseData(owner.client.POST('/auth/logout'));
  });

  test('returns to sign-in with its data wiped', { tag: '@acceptance' }, async ({ openApp, t }) => {
    const [phone, oldPhone] = await Promise.all([openApp({ account }), openApp({ account })]);
    await expect.poll(() => dumpStorage(oldPhone)).toContain(CREW_NAME);

    await signOutOtherDevice(phone, t);

    await expectWipedDevice(oldPhone, t);
  });

  test('is wiped on reconnect when it was offline', async ({ openApp, t }) => {
    const [phone, oldPhone] = await Promise.all([openApp({ account }), openApp({ account })]);
    await expect.poll(() => dumpStorage(oldPhone)).toContain(CREW_NAME);
    await oldPhone.setAirplaneMode(true);
    await signOutOtherDevice(phone, t);
    await expect(getChatRow(oldPhone, CREW_NAME)).toBeVisible();

    await oldPhone.setAirplaneMode(false);

    await expectWipedDevice(oldPhone, t);
  });
});

test('a changed password signs in, and the old one does not', async ({ api, openApp, t }) => {
  const page = await openApp({ account });
  await openSetting(page, t, t('settings.password.title'));

  await submitPasswordChange(page, t, account.password, NEW_PASSWORD);

  await expect(getHeading(page, t('settings.title'))).toBeVisible();
  await expect(api.signIn(account)).rejects.toThrow('credentials_invalid');
  expect((await api.signIn({ ...account, password: NEW_PASSWORD })).user.email).toBe(account.email);
});

test('a wrong current password is refused, and the input is kept', async ({ openApp, t }) => {
  const page = await openApp({ account });
  await openSetting(page, t, t('settings.password.title'));

  await submitPasswordChange(page, t, 'not my password', NEW_PASSWORD);

  await expect(getVisibleText(page, t('errors.codes.password_incorrect'))).toBeVisible();
  await expect(getTextbox(page, t('settings.password.new'))).toHaveValue(NEW_PASSWORD);
});

test('a new number is shown in Settings once its code is entered', async ({
  openApp,
  server,
  t,
}) => {
  const page = await openApp({ account });
  await openSetting(page, t, t('settings.phone.title'));

  await submitPhoneChange(page, t, '๐๙๑ ๒๓๔ ๕๖๗๘', account.password);
  await getTextbox(page, t('auth.smsCode.label')).fill((await server.waitForSms(NEW_PHONE)).code);

  await expect(getHeading(page, t('settings.title'))).toBeVisible();
  await expect(getVisibleText(page, '091 234 5678')).toBeVisible();
});

test('the number of another account is refused', async ({ openApp, t }) => {
  const page = await openApp({ account });
  await openSetting(page, t, t('settings.phone.title'));

  await submitPhoneChange(page, t, peerAccount.phone, account.password);

  await expect(getVisibleText(page, t('errors.codes.phone_taken'))).toBeVisible();
});

test('deletion requires the word DELETE', async ({ openApp, t }) => {
  const page = await openApp({ account });
  await openSetting(page, t, t('settings.deletion.title'));

  await submitDeletion(page, t, 'ลบ');

  await expect(page.getByText(t('settings.deletion.mismatch', { word: 'DELETE' }))).toBeVisible();
});

test('deletion signs out at once', async ({ api, openApp, t }) => {
  const page = await openApp({ account });
  await openSetting(page, t, t('settings.deletion.title'));

  await submitDeletion(page, t, ' delete ');

  await expect(page.getByRole('button', { name: t('auth.createAccount') })).toBeVisible();
  await expect(api.signIn(account)).rejects.toThrow('credentials_invalid');
});

test.describe('after a deletion, others see', () => {
  const TEXT = 'Concrete arrives at two';

  test.beforeEach(async ({ api, openApp, server, t }) => {
    const { roomId, sessions } = await createCrew(api, account, peerAccount);
    const [owner, peer] = sessions;
    await owner.sendMessage(roomId, TEXT);
    await owner.sendMessage((await owner.createDirectRoom(peer)).id, TEXT);
    const page = await openApp({ account });
    await openSetting(page, t, t('settings.deletion.title'));
    await submitDeletion(page, t, 'DELETE');
    await expect(getVisibleText(page, t('settings.deletion.done'))).toBeVisible();
    await server.advanceClock(PURGE_DEADLINE_SECONDS);
  });

  test('an empty message from a deleted user in the group', async ({ openApp, t }) => {
    const page = await openApp({ account: peerAccount });

    await openRoom(page, CREW_NAME);

    await expect(getVisibleText(page, t('errors.deletedUser'))).toBeVisible();
    await expect(getVisibleText(page, t('chat.message.deleted'))).toBeVisible();
    await expect(page.getByText(new RegExp(`${TEXT}|${account.displayName}`))).toHaveCount(0);
  });

  test('a direct chat that takes no replies', async ({ openApp, t }) => {
    const page = await openApp({ account: peerAccount });

    await openRoom(page, t('errors.deletedUser'));

    await expect(getVisibleText(page, t('safety.deletedPeer'))).toBeVisible();
    await expect(getComposer(page, t)).toBeHidden();
  });
});

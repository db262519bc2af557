import type { Page } from '@playwright/test';

import {
  createAccount,
  fillCredentials,
  getHeading,
  getTextbox,
  newAccount,
  openMailLink,
  pressButton,
  requestSmsCode,
  submitNewPassword,
  submitServerPage,
  verifyEmail,
} from '../flows/signUp';
import { accounts, expect, getResponseData, test } from '../support';
import { captureBothSizes, captureLargeText } from '../support/screenshots';

const [existingAccount, otherAccount] = accounts;
const THAI_MARKS_SAMPLE = 'ชั้นที่ ๒ ปั๊มน้ำ ผู้รับเหมา';

async function waitForText(page: Page, text: string) {
  await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
}

test('welcome and sign up', async ({ openApp, t, capture }) => {
  const page = await openApp();
  await waitForText(page, t('auth.welcome.tagline'));
  await captureBothSizes(capture, page, 'account-welcome');
  await captureLargeText(capture, page, 'account-welcome');

  await pressButton(page, t('auth.createAccount'));
  await captureBothSizes(capture, page, 'account-sign-up');
  await captureLargeText(capture, page, 'account-sign-up');

  await pressButton(page, t('auth.createAccount'));
  await waitForText(page, t('auth.emailRequired'));
  await capture(page, 'account-sign-up-invalid');

  await fillCredentials(page, t, { ...newAccount, email: existingAccount.email });
  await pressButton(page, t('auth.createAccount'));
  await waitForText(page, t('errors.codes.email_taken'));
  await capture(page, 'account-sign-up-email-taken');

  await page.route('**/auth/signup', () => undefined);
  await pressButton(page, t('auth.createAccount'));
  await capture(page, 'account-sign-up-submitting');
});

test('email verification', async ({ openApp, server, t, capture }) => {
  const page = await openApp();
  await createAccount(page, t, newAccount);
  await captureBothSizes(capture, page, 'account-verify-email');

  await pressButton(page, t('auth.verifyEmail.verified'));
  await waitForText(page, t('auth.verifyEmail.notVerified'));
  await capture(page, 'account-verify-email-pending');

  await pressButton(page, t('auth.verifyEmail.changeEmail'));
  await capture(page, 'account-verify-email-restart');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('auth.verifyEmail.skip'));
  await requestSmsCode(page, t, '091 234 5678');
  await waitForText(page, t('errors.codes.email_not_verified'));
  await captureBothSizes(capture, page, 'account-link-phone-unverified');
  await captureLargeText(capture, page, 'account-link-phone-unverified');

  const { link } = await server.waitForMail(newAccount.email);
  const linkPage = await openMailLink(page, link);
  await capture(linkPage, 'page-verify-email');
  await submitServerPage(linkPage);
  await capture(linkPage, 'page-verify-email-done');
  await linkPage.goto(link);
  await capture(linkPage, 'page-link-used');
});

test('resending the email', async ({ openApp, server, t, capture }) => {
  const email = 'ekkachai.thongdee.foreman@subcontractor.example.com';
  const page = await openApp();
  await page.clock.install();
  await createAccount(page, t, { ...newAccount, email });
  await Promise.all([server.advanceClock(60), page.clock.fastForward(60_000)]);
  await capture(page, 'account-verify-email-resend');

  await pressButton(page, t('auth.verifyEmail.resend'));
  await waitForText(page, t('auth.verifyEmail.resent'));
  await capture(page, 'account-verify-email-resent');
});

test('phone and profile', async ({ openApp, server, t, capture }) => {
  const page = await openApp();
  await createAccount(page, t, newAccount);
  await verifyEmail(page, t, server, newAccount.email);
  await capture(page, 'account-link-phone');

  await pressButton(page, t('phone.countryButton', { country: 'TH +66' }));
  await captureBothSizes(capture, page, 'account-country-picker');
  await page.getByRole('radio', { name: t('phone.countries.TH') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await requestSmsCode(page, t, existingAccount.phone.replace('+66', '0'));
  await waitForText(page, t('errors.codes.phone_taken'));
  await captureBothSizes(capture, page, 'account-link-phone-taken');

  await requestSmsCode(page, t, newAccount.phone);
  const { code } = await server.waitForSms(newAccount.phone);
  const codeInput = getTextbox(page, t('auth.smsCode.label'));
  await codeInput.fill('482');
  await captureBothSizes(capture, page, 'account-sms-code');
  await captureLargeText(capture, page, 'account-sms-code');

  await codeInput.fill(code === '482913' ? '482914' : '482913');
  await waitForText(page, t('errors.codes.sms_code_invalid'));
  await capture(page, 'account-sms-code-wrong');

  await codeInput.fill(code);
  await expect(getHeading(page, t('auth.profileSetup.header'))).toBeVisible();
  await capture(page, 'account-profile-setup');

  await getTextbox(page, t('auth.name')).fill(THAI_MARKS_SAMPLE);
  await captureBothSizes(capture, page, 'account-profile-setup-filled');
});

test('sign in and recovery', async ({ openApp, server, api, t, language, capture }) => {
  const session = await api.signIn(existingAccount);
  await getResponseData(session.client.PATCH('/me', { body: { language } }));
  const page = await openApp();
  await pressButton(page, t('auth.signIn'));
  await capture(page, 'account-sign-in');

  await fillCredentials(page, t, { ...newAccount, email: existingAccount.email });
  await pressButton(page, t('auth.signIn'));
  await waitForText(page, t('errors.codes.credentials_invalid'));
  await capture(page, 'account-sign-in-refused');

  await pressButton(page, t('auth.signInForm.forgotPassword'));
  await capture(page, 'account-recover');

  await pressButton(page, t('auth.recover.send'));
  await waitForText(page, t('auth.recover.sentMessage'));
  await capture(page, 'account-recover-sent');

  const resetPage = await openMailLink(
    page,
    (await server.waitForMail(existingAccount.email)).link
  );
  await captureBothSizes(capture, resetPage, 'page-reset-password');
  await submitNewPassword(resetPage, newAccount.password, THAI_MARKS_SAMPLE);
  await capture(resetPage, 'page-reset-password-mismatch');
  await submitNewPassword(resetPage, newAccount.password);
  await capture(resetPage, 'page-reset-password-done');
});

test('sign in while offline', async ({ openApp, t, capture }) => {
  const page = await openApp();
  await pressButton(page, t('auth.signIn'));
  await fillCredentials(page, t, newAccount);
  await page.setAirplaneMode(true);

  await pressButton(page, t('auth.signIn'));

  await waitForText(page, t('errors.codes.network_unavailable'));
  await waitForText(page, t('common.offline'));
  await capture(page, 'account-sign-in-offline');
});

test('settings', async ({ openApp, t, capture }) => {
  const page = await openApp({ account: existingAccount });
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await captureBothSizes(capture, page, 'settings');
  await captureLargeText(capture, page, 'settings');

  await page.getByRole('button', { name: t('settings.language') }).click();
  await capture(page, 'settings-language');
  await page.getByRole('dialog').getByRole('radio', { checked: true }).click();

  await page.getByRole('button', { name: t('settings.theme') }).click();
  await capture(page, 'settings-theme');
  await page.getByRole('dialog').getByRole('radio', { checked: true }).click();

  await pressButton(page, t('auth.signOut.action'));
  await captureBothSizes(capture, page, 'settings-sign-out');
  await pressButton(page, t('common.cancel'));

  await pressButton(page, t('settings.editName'));
  await capture(page, 'settings-edit-name');

  await getTextbox(page, t('auth.name')).fill(THAI_MARKS_SAMPLE);
  await pressButton(page, t('common.back'));
  await capture(page, 'settings-edit-name-discard');
});

test('sign out with an unsent message', async ({ openApp, api, t, capture }) => {
  const session = await api.signIn(existingAccount);
  await session.createGroup(THAI_MARKS_SAMPLE, [await api.signIn(otherAccount)]);
  const page = await openApp({ account: existingAccount });
  await page.getByRole('button', { name: THAI_MARKS_SAMPLE }).click();
  await page.setAirplaneMode(true);
  await page.getByRole('textbox').fill(THAI_MARKS_SAMPLE);
  await pressButton(page, t('chat.composer.send'));
  await pressButton(page, t('common.back'));
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();

  await pressButton(page, t('auth.signOut.action'));

  await waitForText(page, t('auth.signOut.unsentMessage', { count: 1 }));
  await capture(page, 'settings-sign-out-unsent');
});

test('welcome after the session is revoked', async ({ openApp, api, t, capture }) => {
  const page = await openApp({ account: existingAccount });
  await expect(page.getByRole('tab', { name: t('common.tabs.chats') })).toBeVisible();
  const { client } = await api.signIn(existingAccount);
  const { devices } = await getResponseData(client.GET('/devices'));

  for (const { id } of devices.filter(device => !device.current)) {
    await client.DELETE('/devices/{deviceId}', { params: { path: { deviceId: id } } });
  }

  await waitForText(page, t('auth.welcome.sessionRevoked'));
  await capture(page, 'account-welcome-revoked');
});

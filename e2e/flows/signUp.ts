import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, type Account, type Credentials, type DevServer } from '../support';

/** An account that the seeded server does not have. */
export const newAccount: Account = {
  email: 'ekkachai@example.com',
  password: 'ปูนมาถึงแล้วครับ',
  phone: '+66912345678',
  displayName: 'เอกชัย ทองดี',
};

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export async function fillCredentials(page: Page, t: TFunction, { email, password }: Credentials) {
  await getTextbox(page, t('auth.email')).fill(email);
  await getTextbox(page, t('auth.password')).fill(password);
}

/** Opens a mail's link in a new tab of the same device. */
export async function openMailLink(page: Page, link: string): Promise<Page> {
  const linkPage = await page.context().newPage();
  await linkPage.goto(link);
  return linkPage;
}

/** Presses the only button of a server page and waits for the page that answers. */
export async function submitServerPage(linkPage: Page): Promise<void> {
  await Promise.all([linkPage.waitForEvent('load'), linkPage.getByRole('button').click()]);
}

export async function followVerificationLink(page: Page, link: string): Promise<void> {
  const linkPage = await openMailLink(page, link);
  await submitServerPage(linkPage);
  await linkPage.close();
}

/** Fills the password and its confirmation on the server's reset page, and submits it. */
export async function submitNewPassword(
  resetPage: Page,
  password: string,
  confirmation = password
) {
  await resetPage.getByRole('textbox').first().fill(password);
  await resetPage.getByRole('textbox').last().fill(confirmation);
  await submitServerPage(resetPage);
}

/** Goes from Welcome to Verify Email. */
export async function createAccount(page: Page, t: TFunction, credentials: Credentials) {
  await pressButton(page, t('auth.createAccount'));
  await fillCredentials(page, t, credentials);
  await pressButton(page, t('auth.createAccount'));
  await expect(getHeading(page, t('auth.verifyEmail.header'))).toBeVisible();
}

/** Goes from Verify Email to Link Phone. */
export async function verifyEmail(page: Page, t: TFunction, server: DevServer, email: string) {
  await followVerificationLink(page, (await server.waitForMail(email)).link);
  await pressButton(page, t('auth.verifyEmail.verified'));
  await expect(getHeading(page, t('auth.linkPhone.title'))).toBeVisible();
}

export async function requestSmsCode(page: Page, t: TFunction, phone: string) {
  await getTextbox(page, t('phone.label')).fill(phone);
  await pressButton(page, t('auth.linkPhone.sendCode'));
}

/** Goes from Link Phone to Profile Setup. `phone` is in E.164 form. */
export async function linkPhone(page: Page, t: TFunction, server: DevServer, phone: string) {
  await requestSmsCode(page, t, phone);
  await getTextbox(page, t('auth.smsCode.label')).fill((await server.waitForSms(phone)).code);
  await expect(getHeading(page, t('auth.profileSetup.header'))).toBeVisible();
}

/** Signs `account` up through the screens, from Welcome to the Chats tab. */
export async function signUp(page: Page, t: TFunction, server: DevServer, account: Account) {
  await createAccount(page, t, account);
  await verifyEmail(page, t, server, account.email);
  await linkPhone(page, t, server, account.phone);
  await getTextbox(page, t('auth.name')).fill(account.displayName);
  await pressButton(page, t('auth.profileSetup.finish'));
  await expect(page.getByRole('tab', { name: t('common.tabs.chats') })).toBeVisible();
}

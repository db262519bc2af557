import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, getResponseData, type ApiSession, type AppPage } from '../support';
import { openTab } from './chat';
import { answerDialog } from './messages';
import { getTextbox, pressButton } from './signUp';

export const NEW_PHONE = '+66912345678';

export function blockUser({ client }: ApiSession, { user }: ApiSession) {
  return getResponseData(client.PUT('/blocks/{userId}', { params: { path: { userId: user.id } } }));
}

export function deleteAccount({ client }: ApiSession) {
  return getResponseData(client.POST('/me/deletion', { body: { confirmation: 'DELETE' } }));
}

export function getInvite({ client }: ApiSession, roomId: string) {
  return getResponseData(client.GET('/rooms/{roomId}/invite', { params: { path: { roomId } } }));
}

export function resetInvite({ client }: ApiSession, roomId: string) {
  const params = { path: { roomId } };
  return getResponseData(client.POST('/rooms/{roomId}/invite/reset', { params }));
}

/** Returns the button of a row whose label continues with a subtitle. */
export function getRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}, `) });
}

/** Holds `target` until its sheet is open. */
export async function longPress(page: Page, target: Locator) {
  await target.hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
}

/** Chooses Block in the open Block/Report sheet, and confirms. */
export async function confirmBlock(page: Page, t: TFunction, name: string) {
  await getRow(page, t('safety.block.action')).click();
  await answerDialog(page, t('safety.block.title', { name }), t('safety.block.action'));
}

export async function openSetting(page: Page, t: TFunction, title: string) {
  await openTab(page, t('common.tabs.settings'));
  await pressButton(page, title);
}

/** Opens the scanner from the Contacts tab and scans `text`. */
export async function scanCode(page: AppPage, t: TFunction, text: string) {
  await openTab(page, t('common.tabs.contacts'));
  await pressButton(page, t('invites.scanner.title'));
  await page.device.scanCode(text);
}

export async function submitPasswordChange(
  page: Page,
  t: TFunction,
  currentPassword: string,
  newPassword: string
) {
  await getTextbox(page, t('settings.password.current')).fill(currentPassword);
  await getTextbox(page, t('settings.password.new')).fill(newPassword);
  await pressButton(page, t('settings.password.submit'));
}

export async function submitPhoneChange(page: Page, t: TFunction, phone: string, password: string) {
  await getTextbox(page, t('phone.label')).fill(phone);
  await getTextbox(page, t('auth.password')).fill(password);
  await pressButton(page, t('auth.linkPhone.sendCode'));
}

export async function submitDeletion(page: Page, t: TFunction, confirmation: string) {
  await getTextbox(page, t('settings.deletion.label', { word: 'DELETE' })).fill(confirmation);
  await pressButton(page, t('settings.deletion.submit'));
}

import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { expect, type ApiSession } from '../support';
import { getHeading, getTextbox, pressButton } from './signUp';

/** Returns the chat list row of a room. Its label continues with the state and the preview. */
export function getChatRow(page: Page, title: string) {
  return page
    .getByRole('button')
    .and(page.locator(`[aria-label^=${JSON.stringify(`${title}, `)}]`));
}

export function getComposer(page: Page, t: TFunction) {
  return getTextbox(page, t('chat.composer.label'));
}

/** Returns text on the current screen. Screens below it in the stack stay mounted but hidden. */
export function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getQueuedIcons(page: Page, t: TFunction) {
  return page.getByRole('img', { name: t('chat.message.queued') });
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function goBack(page: Page, t: TFunction): Promise<void> {
  return pressButton(page, t('common.back'));
}

/** Goes from the chat list to a room. */
export async function openRoom(page: Page, title: string) {
  await getChatRow(page, title).click();
  await expect(getHeading(page, title)).toBeVisible();
}

export async function sendMessage(page: Page, t: TFunction, text: string) {
  await getComposer(page, t).fill(text);
  await pressButton(page, t('chat.composer.send'));
}

/** Goes from a tab to the result of a phone number look-up. */
export async function lookUpContact(page: Page, t: TFunction, phone: string) {
  await openTab(page, t('common.tabs.contacts'));
  await page
    .getByRole('button', { name: t('contacts.add') })
    .first()
    .click();
  await getTextbox(page, t('phone.label')).fill(phone);
  await pressButton(page, t('contacts.lookUp.submit'));
}

/** Adds a contact by phone number and ends on the chat list. */
export async function addContact(page: Page, t: TFunction, phone: string) {
  await lookUpContact(page, t, phone);
  await pressButton(page, t('contacts.profile.add'));
  await expect(getVisibleText(page, t('contacts.profile.isContact'))).toBeVisible();
  await goBack(page, t);
  await openTab(page, t('common.tabs.chats'));
}

/** Goes from the chat list to the direct room with a contact. */
export async function startDirectChat(page: Page, t: TFunction, contactName: string) {
  await pressButton(page, t('chat.newChat'));
  await pressButton(page, contactName);
  await expect(getComposer(page, t)).toBeVisible();
}

export async function selectMembers(page: Page, names: string[]) {
  for (const name of names) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
}

/** Goes from the chat list to the room of a new group. */
export async function createGroup(page: Page, t: TFunction, name: string, memberNames: string[]) {
  await pressButton(page, t('chat.newChat'));
  await pressButton(page, t('groups.newGroup'));
  await selectMembers(page, memberNames);
  await pressButton(page, t('groups.picker.next'));
  await getTextbox(page, t('groups.name.label')).fill(name);
  await pressButton(page, t('groups.name.create'));
  await expect(getHeading(page, name)).toBeVisible();
}

/** On Room Info, chooses `actionLabel` in a member's sheet and confirms it. */
export async function runMemberAction(page: Page, memberName: string, actionLabel: string) {
  await page.getByRole('button', { name: memberName }).click();
  await pressButton(page, actionLabel);
  const question = page.getByRole('heading', { name: memberName }).filter({ hasText: '?' });
  await expect(question).toBeVisible();
  await pressButton(page, actionLabel);
  await expect(question).toBeHidden();
}

/** Sends "Load 1" to "Load `count`" in order. */
export async function sendNumberedMessages(sender: ApiSession, roomId: string, count: number) {
  for (let number = 1; number <= count; number++) {
    await sender.sendMessage(roomId, `Load ${number}`);
  }
}

/** Scrolls the list in the middle of the screen. A negative `distance` goes to older messages. */
export async function scrollList(page: Page, distance: number) {
  await page.mouse.move(160, 360);
  await page.mouse.wheel(0, distance);
}

/** Scrolls by `distance` until `target` is in view, since a list grows as its rows are measured. */
export async function scrollUntilVisible(page: Page, distance: number, target: Locator) {
  await expect(async () => {
    await scrollList(page, distance);
    await expect(target).toBeInViewport({ timeout: 500 });
  }).toPass();
}

/** Restarts the app once `text` is in the device's storage, which is written after a delay. */
export async function restartOnceStored(page: Page, text: string) {
  await page.waitForFunction(
    expected => Object.values<string>(sessionStorage).some(value => value.includes(expected)),
    text
  );
  await page.reload();
}

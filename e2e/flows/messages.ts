import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomUUID } from 'node:crypto';

import type { components } from '../../src/api/schema';
import type { MessageAction } from '../../src/messages/messageActions';
import {
  expect,
  getResponseData,
  type Account,
  type Api,
  type ApiSession,
  type DevServer,
  type Push,
} from '../support';
import { getComposer, getVisibleText } from './chat';
import { getHeading, pressButton } from './signUp';

export const CREW_NAME = 'Crane crew';
export const REMINDER_INTERVAL_SECONDS = 15 * 60;

type MessageBody = Omit<components['schemas']['SendMessageRequest'], 'clientMessageId'>;

/** Creates the group `CREW_NAME`, whose admin is the first account. */
export async function createCrew<Accounts extends [Account, ...Account[]]>(
  api: Api,
  ...crew: Accounts
) {
  const sessions = await Promise.all(crew.map(account => api.signIn(account)));
  const room = await sessions[0]!.createGroup(CREW_NAME, sessions.slice(1));
  return { roomId: room.id, sessions: sessions as { [Index in keyof Accounts]: ApiSession } };
}

export function postMessage(sender: ApiSession, roomId: string, body: MessageBody) {
  return getResponseData(
    sender.client.POST('/rooms/{roomId}/messages', {
      params: { path: { roomId } },
      body: { clientMessageId: randomUUID(), ...body },
    })
  );
}

/** Sends "@Name `text`". */
export function postMention(
  sender: ApiSession,
  roomId: string,
  { user }: ApiSession,
  text: string
) {
  const label = `@${user.displayName}`;
  const mentions = [{ userId: user.id, start: 0, length: label.length }];
  return postMessage(sender, roomId, { text: `${label} ${text}`, mentions });
}

export function pinMessage(admin: ApiSession, roomId: string, messageId: string) {
  return getResponseData(
    admin.client.PUT('/rooms/{roomId}/pin', { params: { path: { roomId } }, body: { messageId } })
  );
}

export async function listPushes(server: DevServer, { user }: ApiSession, kind: Push['kind']) {
  return (await server.getPushes(user.id)).filter(push => push.kind === kind);
}

/** Advances the clock through the eight reminders in `roomId` and the report to `sender`. */
export async function exhaustReminders(server: DevServer, sender: ApiSession, roomId: string) {
  await expect
    .poll(
      async () => {
        await server.advanceClock(REMINDER_INTERVAL_SECONDS);
        return (await listPushes(server, sender, 'unconfirmed')).filter(
          push => push.roomId === roomId
        );
      },
      { intervals: [100] }
    )
    .toHaveLength(1);
}

/** Long-presses the last message that shows `text`. */
export async function openMessageActions(page: Page, t: TFunction, text: string) {
  await getVisibleText(page, text).last().hover();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: t('chat.actions.deleteForMe') })).toBeVisible();
  await page.mouse.up();
}

export async function runMessageAction(
  page: Page,
  t: TFunction,
  text: string,
  action: Exclude<MessageAction, 'blockOrReport'>
) {
  await openMessageActions(page, t, text);
  await pressButton(page, t(`chat.actions.${action}`));
}

/** Presses the backdrop and waits until the sheet has closed. */
export async function closeSheet(page: Page) {
  await page.mouse.click(200, 80);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** Waits for the dialog `title`, presses `label` and waits until the dialog has closed. */
export async function answerDialog(page: Page, title: string, label: string) {
  await expect(getHeading(page, title)).toBeVisible();
  await pressButton(page, label);
  await expect(getHeading(page, title)).toBeHidden();
}

/** Types `@` and the start of `name` at the caret, and chooses `name` in the picker. */
export async function typeMention(page: Page, t: TFunction, name: string) {
  await getComposer(page, t).pressSequentially(`@${name.slice(0, 2)}`);
  await page.getByLabel(t('mentions.picker')).getByRole('button', { name }).click();
}

export async function startImportantMessage(page: Page, t: TFunction) {
  await pressButton(page, t('chat.composer.attach'));
  await pressButton(page, t('important.label'));
  await expect(getVisibleText(page, t('important.composerTitle'))).toBeVisible();
}

export function getProgressButton(
  page: Page,
  t: TFunction,
  confirmedCount: number,
  recipientCount: number
) {
  const name = t('important.progress', { confirmedCount, recipientCount });
  return page.getByRole('button', { name });
}

export function getPinBar(page: Page, t: TFunction, text: string) {
  return page.getByRole('button', { name: t('chat.pin.label', { text }) });
}

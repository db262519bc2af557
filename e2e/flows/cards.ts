import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { components } from '../../src/api/schema';
import { expect, getResponseData, type Account, type Api, type ApiSession } from '../support';
import { selectMembers } from './chat';
import { openAttachSheet } from './media';
import { getTextbox, pressButton } from './signUp';

type Schemas = components['schemas'];

export const JOB_TITLE = 'Strip formwork, level 11';
export const REQUEST_SUBJECT = 'Overtime, 3 hours';
export const HOUR_MS = 3_600_000;

export function postHandover(
  sender: ApiSession,
  roomId: string,
  assignee: ApiSession,
  fields: Partial<Schemas['CreateHandoverRequest']> = {}
) {
  return getResponseData(
    sender.client.POST('/rooms/{roomId}/handovers', {
      params: { path: { roomId } },
      body: {
        clientMessageId: randomUUID(),
        title: JOB_TITLE,
        assigneeId: assignee.user.id,
        ...fields,
      },
    })
  );
}

export function postStep(
  session: ApiSession,
  messageId: string,
  step: Omit<Schemas['HandoverStepRequest'], 'clientStepId'>
) {
  return getResponseData(
    session.client.POST('/handovers/{messageId}/steps', {
      params: { path: { messageId } },
      body: { clientStepId: randomUUID(), ...step },
    })
  );
}

export function postApproval(
  sender: ApiSession,
  roomId: string,
  approvers: ApiSession[],
  fields: Partial<Schemas['CreateApprovalRequest']> = {}
) {
  const approverIds = approvers.map(({ user }) => user.id);
  return getResponseData(
    sender.client.POST('/rooms/{roomId}/approvals', {
      params: { path: { roomId } },
      body: { clientMessageId: randomUUID(), subject: REQUEST_SUBJECT, approverIds, ...fields },
    })
  );
}

export function postDecision(
  approver: ApiSession,
  messageId: string,
  body: Schemas['DecisionRequest']
) {
  return getResponseData(
    approver.client.POST('/approvals/{messageId}/decisions', {
      params: { path: { messageId } },
      body,
    })
  );
}

export function removeMember(session: ApiSession, roomId: string, { user }: ApiSession) {
  return getResponseData(
    session.client.DELETE('/rooms/{roomId}/members/{userId}', {
      params: { path: { roomId, userId: user.id } },
    })
  );
}

/** Leaves the seeded groups in which `account` has tasks, so that its Tasks tab starts empty. */
export async function clearSeededTasks(api: Api, account: Account) {
  const session = await api.signIn(account);
  const { tasks } = await getResponseData(session.client.GET('/tasks'));
  for (const roomId of new Set(tasks.map(task => task.roomId))) {
    await removeMember(session, roomId, session);
  }
}

/** Goes from a room to the form of a card. */
export async function openCardForm(page: Page, t: TFunction, type: 'handover' | 'approval') {
  await openAttachSheet(page, t);
  await pressButton(page, t(`cards.types.${type}`));
}

/** Returns a picker or a filter. Its label continues with its value. */
export function getPicker(page: Page, label: string) {
  return page.getByRole('button', { name: new RegExp(`^${label}, `) });
}

export async function chooseOption(page: Page, pickerLabel: string, name: string) {
  await getPicker(page, pickerLabel).click();
  await page.getByRole('radio', { name, exact: true }).click();
  await expect(getPicker(page, pickerLabel)).toContainText(name);
}

export async function fillHandover(
  page: Page,
  t: TFunction,
  assigneeName: string,
  title = JOB_TITLE
) {
  await getTextbox(page, t('handovers.form.title')).fill(title);
  await chooseOption(page, t('handovers.form.assignee'), assigneeName);
}

export async function fillApproval(page: Page, t: TFunction, approverNames: string[]) {
  await getTextbox(page, t('approvals.form.subject')).fill(REQUEST_SUBJECT);
  await getPicker(page, t('approvals.form.approvers')).click();
  await selectMembers(page, approverNames);
  await pressButton(page, t('approvals.form.done'));
}

/** Presses the button of the open dialog, whose label a card behind it can have too. */
export async function confirmDialog(page: Page, name: string) {
  const button = page.getByRole('dialog').getByRole('button', { name, exact: true });
  await button.click();
  await expect(button).toBeHidden();
}

/** Returns a card of Tasks or Records. */
export function getListCard(page: Page, title: string) {
  return page.getByRole('group', { name: title, exact: true });
}

export function pressCardButton(card: Locator, name: string) {
  return card.getByRole('button', { name, exact: true }).click();
}

export function getLogEntry(page: Page, text: string) {
  return page.getByRole('listitem').filter({ hasText: text });
}

export function showWaitingTasks(page: Page, t: TFunction) {
  return page.getByRole('radio', { name: t('tasks.groups.waiting') }).click();
}

/** Goes from a room to its Records. */
export async function openRecords(page: Page, t: TFunction) {
  await pressButton(page, t('chat.room.info'));
  await page.getByRole('button', { name: t('records.title') }).click();
}

export async function exportRecords(page: Page, t: TFunction) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, t('records.export')),
  ]);
  return {
    fileName: download.suggestedFilename(),
    csv: await readFile(await download.path(), 'utf8'),
  };
}

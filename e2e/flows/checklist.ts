import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { randomUUID } from 'node:crypto';

import { expect, getResponseData, type ApiSession } from '../support';
import { getHeading, pressButton } from './signUp';

export function getChecklist(session: ApiSession, roomId: string) {
  return getResponseData(
    session.client.GET('/rooms/{roomId}/checklist', { params: { path: { roomId } } })
  );
}

export async function addChecklistItems(admin: ApiSession, roomId: string, texts: string[]) {
  for (const text of texts) {
    await getResponseData(
      admin.client.POST('/rooms/{roomId}/checklist/items', {
        params: { path: { roomId } },
        body: { text },
      })
    );
  }
}

/** Ticks the item named `text` over HTTP, as another device would. */
export async function postTick(
  session: ApiSession,
  roomId: string,
  text: string,
  photoId?: string
) {
  const { runId, items } = await getChecklist(session, roomId);
  await getResponseData(
    session.client.PUT('/checklist-items/{itemId}/tick', {
      params: { path: { itemId: items.find(item => item.text === text)!.id } },
      body: { clientTickId: randomUUID(), runId, done: true, photoId },
    })
  );
}

export async function postChecklistReset(admin: ApiSession, roomId: string) {
  const { runId } = await getChecklist(admin, roomId);
  await getResponseData(
    admin.client.POST('/rooms/{roomId}/checklist/reset', {
      params: { path: { roomId } },
      body: { runId },
    })
  );
}

/** Goes from a room, through Room Info, to its checklist. */
export async function openChecklist(page: Page, t: TFunction) {
  await pressButton(page, t('chat.room.info'));
  await pressButton(page, t('checklist.title'));
  await expect(getHeading(page, t('checklist.title'))).toBeVisible();
}

/** Returns an item's checkbox. The label of a ticked item continues with who ticked it and when. */
export function getChecklistItem(page: Page, text: string) {
  return page.getByRole('checkbox', { name: text });
}

export function getItemOptionsButton(page: Page, t: TFunction, text: string) {
  return page.getByRole('button', { name: t('checklist.item.options', { text }), exact: true });
}

export async function runItemAction(page: Page, t: TFunction, text: string, actionLabel: string) {
  await getItemOptionsButton(page, t, text).click();
  await pressButton(page, actionLabel);
}

/** Holds the handle of `text` and moves it over `targetText`. The caller releases the mouse. */
export async function dragItem(page: Page, t: TFunction, text: string, targetText: string) {
  const handle = getItemOptionsButton(page, t, text);
  await handle.hover();
  const restingBox = (await handle.boundingBox())!;
  const targetBox = (await getItemOptionsButton(page, t, targetText).boundingBox())!;
  await page.mouse.down();
  // The row grows once the drag is active.
  await expect
    .poll(async () => (await handle.boundingBox())?.width)
    .toBeGreaterThan(restingBox.width);
  await page.mouse.move(targetBox.x + targetBox.width / 2, targetBox.y + targetBox.height / 2, {
    steps: 12,
  });
  await expect.poll(async () => (await handle.boundingBox())?.y).toBeCloseTo(targetBox.y, -1);
}

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getResponseData, type ApiSession } from '../support';
import { pressButton } from './signUp';

export const SUMMARY_PATTERN = '**/rooms/*/summary';
export const DAILY_SUMMARY_LIMIT = 10;

/** Goes from a room, through its menu, to AI Summary. */
export async function openSummary(page: Page, t: TFunction) {
  await pressButton(page, t('chat.room.menu'));
  await pressButton(page, t('cards.summarize'));
}

export async function postSummaries(session: ApiSession, roomId: string, count: number) {
  for (let index = 0; index < count; index++) {
    await getResponseData(
      session.client.POST('/rooms/{roomId}/summary', {
        params: { path: { roomId } },
        body: { range: 'last_100' },
      })
    );
  }
}

/** Answers as a server without a summarizer does. The dev server always has one. */
export function stubUnconfiguredSummaries(page: Page) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  const json = { isConfigured: false, remainingCount: DAILY_SUMMARY_LIMIT };
  return page.route(SUMMARY_PATTERN, route => route.fulfill({ headers, json }));
}

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { pressButton } from './signUp';

export const SEARCH_PATTERN = '**/search/messages*';

export function searchAllRooms(page: Page, t: TFunction, query: string) {
  return page.getByRole('searchbox', { name: t('messageSearch.label') }).fill(query);
}

/** Goes from a room to its search screen. */
export async function openRoomSearch(page: Page, t: TFunction) {
  await pressButton(page, t('chat.room.menu'));
  await pressButton(page, t('chat.room.search'));
}

export function searchRoom(page: Page, t: TFunction, query: string) {
  return page.getByRole('searchbox', { name: t('messageSearch.roomLabel') }).fill(query);
}

export function getMatches(page: Page) {
  return page.getByTestId('search-match').filter({ visible: true });
}

export function getResultRow(page: Page, text: string) {
  return page.getByRole('button', { name: text }).filter({ has: getMatches(page) });
}

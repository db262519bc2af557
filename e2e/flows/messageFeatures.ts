import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Message, ReactionType } from '../../src/api/types';
import { expect, getResponseData, type ApiSession } from '../support';
import { getComposer } from './chat';
import { openMessageActions, runMessageAction } from './messages';

export function putReaction(session: ApiSession, messageId: string, type: ReactionType) {
  return getResponseData(
    session.client.PUT('/messages/{messageId}/reaction', {
      params: { path: { messageId } },
      body: { type },
    })
  );
}

export function putReadMarker(reader: ApiSession, { roomId, seq }: Message) {
  return getResponseData(
    reader.client.PUT('/rooms/{roomId}/read-marker', {
      params: { path: { roomId } },
      body: { seq },
    })
  );
}

export async function chooseReaction(page: Page, t: TFunction, text: string, type: ReactionType) {
  await openMessageActions(page, t, text);
  await page.getByRole('radio', { name: t(`reactions.types.${type}`) }).click();
}

export async function typeEdit(page: Page, t: TFunction, text: string, editedText: string) {
  await runMessageAction(page, t, text, 'edit');
  await expect(getComposer(page, t)).toHaveValue(text);
  await getComposer(page, t).fill(editedText);
}

export function formatReactionCount(t: TFunction, type: ReactionType, total: number) {
  return t('reactions.count', { name: t(`reactions.types.${type}`), total });
}

export function getReactionChips(page: Page, t: TFunction, type: ReactionType, total: number) {
  return page.getByRole('button', { name: formatReactionCount(t, type, total) });
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';

import type { ApiErrorCode } from '../api/errors';
import type { Language, Message, ReactionType } from '../api/types';
import { quotedMessageDeleted } from '../state/draftsSlice';
import { accountDataCleared } from '../state/sessionSlice';
import {
  getQueueKey,
  replacesEarlierEntries,
  type MessageOptions,
  type OutboxEntry,
  type QueuedEdit,
  type QueuedMessage,
  type QueuedReadMarker,
} from './entries';

/** Erases what `entry` quotes or copies from the deleted message `messageId`. */
function eraseDeletedContent(entry: QueuedMessage, messageId: string) {
  if (entry.replyTo?.id === messageId && !entry.replyTo.deletedForAll) {
    const { id, seq, senderId } = entry.replyTo;
    entry.replyTo = { id, seq, senderId, kind: 'text', attachmentCount: 0, deletedForAll: true };
  }
  if (entry.forwardedFrom?.id === messageId) {
    entry.text = '';
    delete entry.voice;
    delete entry.forwardedFrom.attachments;
  }
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as OutboxEntry[],
  reducers: {
    /** Entries can be queued between a failed read of the stored outbox and its retry. */
    outboxRestored: (entries, { payload: storedEntries }: PayloadAction<OutboxEntry[]>) => [
      ...storedEntries,
      ...entries,
    ],
    entryQueued(entries, { payload: entry }: PayloadAction<OutboxEntry>) {
      const keptEntries = replacesEarlierEntries(entry)
        ? entries.filter(other => getQueueKey(other) !== getQueueKey(entry))
        : entries;
      return [...keptEntries, entry];
    },
    entryRemoved: (entries, { payload: id }: PayloadAction<string>) =>
      entries.filter(entry => entry.id !== id),
    entryRefused(entries, { payload }: PayloadAction<{ id: string; errorCode: ApiErrorCode }>) {
      const entry = entries.find(({ id }) => id === payload.id);
      if (entry) {
        entry.errorCode = payload.errorCode;
      }
    },
    entryRetried(entries, { payload: id }: PayloadAction<string>) {
      delete entries.find(entry => entry.id === id)?.errorCode;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(accountDataCleared, () => [])
      .addCase(quotedMessageDeleted, (entries, { payload: messageId }) => {
        for (const entry of entries) {
          if (entry.kind === 'message') {
            eraseDeletedContent(entry, messageId);
          }
        }
        const editIndex = entries.findIndex(
          entry => entry.kind === 'edit' && entry.messageId === messageId
        );
        if (editIndex >= 0) {
          entries.splice(editIndex, 1);
        }
      }),
});

export const { outboxRestored, entryQueued, entryRemoved, entryRefused, entryRetried } =
  outboxSlice.actions;

export function queueMessage(
  roomId: string,
  text: string,
  options: Partial<
    Pick<QueuedMessage, 'id' | 'files' | 'voice' | 'forwardedFrom' | keyof MessageOptions>
  > = {}
) {
  const createdAt = new Date().toISOString();
  return entryQueued({ kind: 'message', id: createUuid(), roomId, text, createdAt, ...options });
}

export function queueForward(roomId: string, { id, text = '', voice, attachments }: Message) {
  return queueMessage(roomId, text, { voice, forwardedFrom: { id, attachments } });
}

export function queueReaction(roomId: string, messageId: string, type: ReactionType | undefined) {
  return entryQueued({ kind: 'reaction', id: createUuid(), roomId, messageId, type });
}

export function queueEdit(edit: Pick<QueuedEdit, 'roomId' | 'messageId' | 'text' | 'mentions'>) {
  return entryQueued({
    kind: 'edit',
    id: createUuid(),
    editedAt: new Date().toISOString(),
    ...edit,
  });
}

export function queueConfirmation(roomId: string, messageId: string) {
  const confirmedAt = new Date().toISOString();
  return entryQueued({ kind: 'confirmation', id: createUuid(), roomId, messageId, confirmedAt });
}

export function queueReadMarker(marker: Omit<QueuedReadMarker, 'kind' | 'id'>) {
  return entryQueued({ kind: 'readMarker', id: createUuid(), ...marker });
}

export function queueLanguage(language: Language) {
  return entryQueued({ kind: 'language', id: createUuid(), language });
}

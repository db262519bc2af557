import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';

import type { ApiErrorCode } from '../api/errors';
import type { Language } from '../api/types';
import { accountDataCleared } from '../state/sessionSlice';
import { getQueueKey, isBackgroundEntry, type OutboxEntry, type QueuedReadMarker } from './entries';

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as OutboxEntry[],
  reducers: {
    outboxRestored: (_entries, action: PayloadAction<OutboxEntry[]>) => action.payload,
    entryQueued(entries, { payload: entry }: PayloadAction<OutboxEntry>) {
      const keptEntries = isBackgroundEntry(entry)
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
  extraReducers: builder => builder.addCase(accountDataCleared, () => []),
});

export const { outboxRestored, entryQueued, entryRemoved, entryRefused, entryRetried } =
  outboxSlice.actions;

export function queueMessage(roomId: string, text: string) {
  const createdAt = new Date().toISOString();
  return entryQueued({ kind: 'message', id: createUuid(), roomId, text, createdAt });
}

export function queueReadMarker(marker: Pick<QueuedReadMarker, 'roomId' | 'seq' | 'readCount'>) {
  return entryQueued({ kind: 'readMarker', id: createUuid(), ...marker });
}

export function queueLanguage(language: Language) {
  return entryQueued({ kind: 'language', id: createUuid(), language });
}

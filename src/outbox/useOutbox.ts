import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppDispatch, useAppSelector } from '../state/hooks';
import { isBackgroundEntry, type QueuedMessage } from './entries';
import { entryRemoved, entryRetried, queueMessage } from './outboxSlice';

export function useOutbox() {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      sendMessage: (roomId: string, text: string): void =>
        void dispatch(queueMessage(roomId, text)),
      retryEntry: (id: string): void => void dispatch(entryRetried(id)),
      discardEntry: (id: string): void => void dispatch(entryRemoved(id)),
    }),
    [dispatch]
  );
}

export function useQueuedMessages(roomId: string): QueuedMessage[] {
  return useAppSelector(
    state =>
      state.outbox
        .filter(entry => entry.kind === 'message')
        .filter(entry => entry.roomId === roomId),
    shallowEqual
  );
}

/** Counts what the user would lose by signing out. */
export function useUnsentCount(): number {
  return useAppSelector(state => state.outbox.filter(entry => !isBackgroundEntry(entry)).length);
}

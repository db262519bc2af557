import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { confirmMessage } from '../rooms/confirmations';
import { useAppSelector } from '../state/hooks';
import { useServices } from '../state/ServicesContext';
import { isBackgroundEntry, type MessageOptions, type QueuedMessage } from './entries';
import { entryRemoved, entryRetried, queueMessage } from './outboxSlice';

export function useOutbox() {
  const { store } = useServices();
  return useMemo(
    () => ({
      sendMessage: (roomId: string, text: string, options?: MessageOptions): void =>
        void store.dispatch(queueMessage(roomId, text, options)),
      confirmMessage: (roomId: string, messageId: string): void =>
        confirmMessage(store, roomId, messageId),
      retryEntry: (id: string): void => void store.dispatch(entryRetried(id)),
      /** Also cancels the entry's upload. */
      discardEntry: (id: string): void => void store.dispatch(entryRemoved(id)),
    }),
    [store]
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

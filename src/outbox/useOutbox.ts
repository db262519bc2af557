import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { Message, ReactionType } from '../api/types';
import type { RootState } from '../services/store';
import { useAppSelector } from '../state/hooks';
import { useServices } from '../state/ServicesContext';
import { confirmMessage } from './confirmations';
import {
  isBackgroundEntry,
  type MessageOptions,
  type QueuedEdit,
  type QueuedMessage,
} from './entries';
import {
  entryRemoved,
  entryRetried,
  queueForward,
  queueMessage,
  queueReaction,
} from './outboxSlice';

export function useOutbox() {
  const { store } = useServices();
  return useMemo(
    () => ({
      sendMessage: (roomId: string, text: string, options?: MessageOptions): void =>
        void store.dispatch(queueMessage(roomId, text, options)),
      confirmMessage: (roomId: string, messageId: string): void =>
        confirmMessage(store, roomId, messageId),
      /** Without `type`, removes the user's reaction. */
      setReaction: (roomId: string, messageId: string, type: ReactionType | undefined): void =>
        void store.dispatch(queueReaction(roomId, messageId, type)),
      forwardMessage: (message: Message, roomIds: string[]): void =>
        roomIds.forEach(roomId => store.dispatch(queueForward(roomId, message))),
      retryEntry: (id: string): void => void store.dispatch(entryRetried(id)),
      /** Also cancels the entry's upload. */
      discardEntry: (id: string): void => void store.dispatch(entryRemoved(id)),
    }),
    [store]
  );
}

export function selectQueuedMessages({ outbox }: RootState, roomId: string): QueuedMessage[] {
  return outbox.filter(entry => entry.kind === 'message').filter(entry => entry.roomId === roomId);
}

export function useQueuedMessages(roomId: string): QueuedMessage[] {
  return useAppSelector(state => selectQueuedMessages(state, roomId), shallowEqual);
}

/** Returns the message's edit while it is unsent or refused. */
export function useQueuedEdit(messageId: string): QueuedEdit | undefined {
  return useAppSelector(state =>
    state.outbox.find(
      (entry): entry is QueuedEdit => entry.kind === 'edit' && entry.messageId === messageId
    )
  );
}

/** Counts what the user would lose by signing out. */
export function useUnsentCount(): number {
  return useAppSelector(state => state.outbox.filter(entry => !isBackgroundEntry(entry)).length);
}

/** Counts what will be sent without a further action, which leaves out refused entries. */
export function useWaitingCount(): number {
  return useAppSelector(
    state => state.outbox.filter(entry => !isBackgroundEntry(entry) && !entry.errorCode).length
  );
}

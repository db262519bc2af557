import type { Room } from '../api/types';
import type { AppStore, RootState } from '../services/store';
import type { QueuedConfirmation } from './entries';
import { queueConfirmation } from './outboxSlice';

export function selectConfirmations(state: RootState): QueuedConfirmation[] {
  return state.outbox.filter(entry => entry.kind === 'confirmation');
}

/** Returns `room` as it will be once the server has the queued confirmations. */
export function applyConfirmations(room: Room, entries: { messageId: string }[]): Room {
  const { unconfirmedMessageIds = [], confirmedMessageIds = [], unconfirmedMessage } = room;
  const isQueued = (id?: string) => entries.some(({ messageId }) => messageId === id);
  if (!unconfirmedMessageIds.some(isQueued)) {
    return room;
  }
  const remainingIds = unconfirmedMessageIds.filter(id => !isQueued(id));
  return {
    ...room,
    unconfirmedCount: remainingIds.length,
    unconfirmedMessageIds: remainingIds,
    unconfirmedMessage: isQueued(unconfirmedMessage?.id) ? undefined : unconfirmedMessage,
    confirmedMessageIds: [...unconfirmedMessageIds.filter(isQueued), ...confirmedMessageIds],
  };
}

/** Queues a confirmation with the current time, unless an earlier tap is still queued. */
export function confirmMessage(store: AppStore, roomId: string, messageId: string) {
  if (!selectConfirmations(store.getState()).some(entry => entry.messageId === messageId)) {
    store.dispatch(queueConfirmation(roomId, messageId));
  }
}

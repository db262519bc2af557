import type { Cache } from '../cache/cache';
import type { AppStore } from '../state/store';
import { entryRemoved } from './outboxSlice';

/** Drops the refused entries of rooms that the user has left, which no screen can show again. */
export function removeAbandonedEntries(store: AppStore, cache: Cache) {
  if (!cache.getOverview()) {
    return;
  }
  for (const entry of store.getState().outbox) {
    if (entry.errorCode && 'roomId' in entry && !cache.getRoom(entry.roomId)) {
      store.dispatch(entryRemoved(entry.id));
    }
  }
}

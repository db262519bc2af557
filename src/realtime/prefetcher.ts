import type { Cache } from '../cache/cache';
import { getRecentRooms } from '../cache/overview';
import type { CollectionName } from '../cache/roomCollections';
import { coalesceRuns } from '../state/coalesce';
import type { RoomSync } from './roomSync';

/** What a handover, an approval request, a mention and a tick need before they can be queued. */
const WORK_COLLECTION_NAMES = ['members', 'checklist'] as const;

/** Loads the messages, members and checklists of the recent rooms, for use offline. */
export function createPrefetcher(cache: Cache, getRoomSync: (roomId: string) => RoomSync) {
  let areWorkCollectionsDue = true;

  // One room at a time, which leaves a weak connection free for what the user is doing.
  async function loadForRecentRooms(names: readonly CollectionName[]) {
    const overview = cache.getOverview();
    for (const { id } of overview ? getRecentRooms(overview) : []) {
      for (const name of names) {
        if (cache.getRoom(id)) {
          await getRoomSync(id).loadCollection(name);
        }
      }
    }
  }

  return {
    prefetchRooms: coalesceRuns(async () => {
      await loadForRecentRooms(['messages']);
      if (areWorkCollectionsDue) {
        areWorkCollectionsDue = false;
        await loadForRecentRooms(WORK_COLLECTION_NAMES).catch((error: unknown) => {
          areWorkCollectionsDue = true;
          throw error;
        });
      }
    }),
    /**
     * Includes the members and checklists in the next run, as in the first. Other runs skip them,
     * so that a reconnect costs one request per changed room.
     */
    requestWorkCollections() {
      areWorkCollectionsDue = true;
    },
  };
}

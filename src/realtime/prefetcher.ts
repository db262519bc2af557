import type { Cache } from '../cache/cache';
import { getRecentRooms } from '../cache/overview';
import type { CollectionName } from '../cache/roomCollections';
import { coalesceRuns } from '../state/coalesce';
import type { RoomSync } from './roomSync';

/** Loads the messages and checklists of the recent rooms, for use offline. */
export function createPrefetcher(cache: Cache, getRoomSync: (roomId: string) => RoomSync) {
  let areChecklistsDue = true;

  // One room at a time, which leaves a weak connection free for what the user is doing.
  async function loadForRecentRooms(name: CollectionName) {
    const overview = cache.getOverview();
    for (const { id } of overview ? getRecentRooms(overview) : []) {
      if (cache.getRoom(id)) {
        await getRoomSync(id).loadCollection(name);
      }
    }
  }

  return {
    prefetchRooms: coalesceRuns(async () => {
      await loadForRecentRooms('messages');
      if (areChecklistsDue) {
        areChecklistsDue = false;
        await loadForRecentRooms('checklist').catch((error: unknown) => {
          areChecklistsDue = true;
          throw error;
        });
      }
    }),
    /**
     * Includes the checklists in the next run, as in the first. Other runs skip them, so that a
     * reconnect costs one request per changed room.
     */
    requestChecklists() {
      areChecklistsDue = true;
    },
  };
}

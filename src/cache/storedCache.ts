import type { Profile } from '../api/types';
import type { Cache } from './cache';
import { getRecentRooms, type Overview } from './overview';
import {
  COLLECTION_NAMES,
  ROOM_COLLECTIONS,
  type CollectionName,
  type RoomCollections,
} from './roomCollections';

/**
 * The part of the cache that outlives the process. It is one value, so that no `seq` is ever
 * stored without the data that it describes.
 */
export interface StoredCache {
  overview: Overview;
  profiles: Profile[];
  collections: { roomId: string; name: CollectionName; value: RoomCollections[CollectionName] }[];
}

function exportCollection<Name extends CollectionName>(cache: Cache, roomId: string, name: Name) {
  const value = cache.getCollection(roomId, name);
  return value ? [{ roomId, name, value: ROOM_COLLECTIONS[name].trim?.(value) ?? value }] : [];
}

export function exportCache(cache: Cache): StoredCache | undefined {
  const overview = cache.getOverview();
  if (!overview) {
    return undefined;
  }
  return {
    overview,
    profiles: Object.values(cache.getProfiles()),
    collections: getRecentRooms(overview).flatMap(room =>
      COLLECTION_NAMES.flatMap(name => exportCollection(cache, room.id, name))
    ),
  };
}

export function importCache(cache: Cache, stored: StoredCache) {
  cache.setOverview(stored.overview);
  cache.addProfiles(stored.profiles);
  for (const { roomId, name, value } of stored.collections) {
    cache.setCollection(roomId, name, value);
  }
}

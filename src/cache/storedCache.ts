import type { Profile } from '../api/types';
import type { Cache } from './cache';
import { getRecentRooms, type Overview } from './overview';
import {
  COLLECTION_NAMES,
  ROOM_COLLECTIONS,
  type CollectionName,
  type RoomCollections,
} from './roomCollections';
import type { DetailName, RoomDetails } from './roomDetails';

/** The JSON length of all stored notes and albums. */
export const MAX_DETAILS_LENGTH = 600_000;

interface StoredDetail {
  name: DetailName;
  value: RoomDetails[DetailName];
}

/**
 * The part of the cache that outlives the process. It is one value, so that no `seq` is ever
 * stored without the data that it describes.
 */
export interface StoredCache {
  overview: Overview;
  profiles: Profile[];
  collections: { roomId: string; name: CollectionName; value: RoomCollections[CollectionName] }[];
  details: StoredDetail[];
}

function exportCollection<Name extends CollectionName>(cache: Cache, roomId: string, name: Name) {
  const value = cache.getCollection(roomId, name);
  const { fetchSnapshot, trim } = ROOM_COLLECTIONS[name];
  return value && fetchSnapshot ? [{ roomId, name, value: trim?.(value) ?? value }] : [];
}

/** Leaves out what the room's lists lack, because only a stored list shows a later deletion. */
function listDetails(cache: Cache, roomId: string): StoredDetail[] {
  const findDetails = (name: DetailName, summaries: { id: string }[] = []) =>
    summaries.flatMap(({ id }) => {
      const value = cache.getDetail(roomId, name, id);
      return value ? [{ name, value }] : [];
    });
  return [
    ...findDetails('note', cache.getCollection(roomId, 'notes')?.notes),
    ...findDetails('album', cache.getCollection(roomId, 'albums')?.albums),
  ];
}

/** Takes each of `details`, in order, that still fits in `MAX_DETAILS_LENGTH`. */
function limitDetails(details: StoredDetail[]): StoredDetail[] {
  let remainingLength = MAX_DETAILS_LENGTH;
  return details.filter(detail => {
    const { length } = JSON.stringify(detail);
    const fits = length <= remainingLength;
    remainingLength -= fits ? length : 0;
    return fits;
  });
}

export function exportCache(cache: Cache): StoredCache | undefined {
  const overview = cache.getOverview();
  if (!overview) {
    return undefined;
  }
  const rooms = getRecentRooms(overview);
  return {
    overview,
    profiles: Object.values(cache.getProfiles()),
    collections: rooms.flatMap(room =>
      COLLECTION_NAMES.flatMap(name => exportCollection(cache, room.id, name))
    ),
    details: limitDetails(rooms.flatMap(room => listDetails(cache, room.id))),
  };
}

export function importCache(cache: Cache, stored: StoredCache) {
  cache.setOverview(stored.overview);
  cache.addProfiles(stored.profiles);
  for (const { roomId, name, value } of stored.collections) {
    cache.setCollection(roomId, name, value);
  }
  for (const { name, value } of stored.details) {
    cache.setDetail(name, value);
  }
}

import type { Api } from '../api/api';
import type { Message, RoomChange } from '../api/types';
import type { Cache } from '../cache/cache';
import { advanceSnapshot } from '../cache/changes';
import { prependPage, upsertMessage } from '../cache/messageHistory';
import { applyRoomChange, setRoom } from '../cache/overview';
import { COLLECTION_NAMES, ROOM_COLLECTIONS, type CollectionName } from '../cache/roomCollections';
import { createLogFollower } from './logFollower';

interface RoomSyncOptions {
  api: Api;
  cache: Cache;
  userId: string;
  roomId: string;
  onError(error: unknown): void;
}

export type RoomSync = ReturnType<typeof createRoomSync>;

/** Keeps one room's list entry and collections level with the room's log. */
export function createRoomSync({ api, cache, userId, roomId, onError }: RoomSyncOptions) {
  const pendingLoads = new Map<CollectionName, Promise<void>>();
  const follower = createLogFollower<RoomChange>({
    getCursors,
    applyChanges,
    fetchChanges: after => api.rooms.listChanges(roomId, after),
    onError,
  });

  function getCursors() {
    const collections = COLLECTION_NAMES.map(name => cache.getCollection(roomId, name));
    return [cache.getRoom(roomId), ...collections].flatMap(value => (value ? [value.seq] : []));
  }

  function getOwnJoinTime() {
    const members = cache.getCollection(roomId, 'members')?.members;
    return members?.find(member => member.userId === userId)?.joinedAt;
  }

  function applyToCollection<Name extends CollectionName>(name: Name, changes: RoomChange[]) {
    cache.updateCollection(roomId, name, value =>
      advanceSnapshot(value, changes, ROOM_COLLECTIONS[name].applyChange)
    );
  }

  function applyChanges(changes: RoomChange[]) {
    const overview = cache.getOverview();
    const room = overview?.rooms[roomId];
    if (!overview || !room) {
      return;
    }
    const previousJoinTime = getOwnJoinTime();
    cache.addProfiles(changes.flatMap(change => change.users));
    const updatedRoom = advanceSnapshot(room, changes, (current, change) =>
      applyRoomChange(current, change, userId)
    );
    cache.setOverview(setRoom(overview, updatedRoom));
    COLLECTION_NAMES.forEach(name => applyToCollection(name, changes));

    const joinTime = getOwnJoinTime();
    if (joinTime && joinTime !== previousJoinTime) {
      // The user was removed and added again. No log holds the profile changes of that interval.
      fetchCollection('members').catch(onError);
    }
  }

  async function fetchCollection<Name extends CollectionName>(name: Name) {
    const { value, users } = await ROOM_COLLECTIONS[name].fetchSnapshot(api, roomId);
    if (cache.getRoom(roomId)) {
      cache.addProfiles(users);
      cache.setCollection(roomId, name, value);
      follower.reconcile();
    }
  }

  return {
    ...follower,

    async loadCollection(name: CollectionName) {
      if (!cache.getCollection(roomId, name) && !pendingLoads.has(name)) {
        pendingLoads.set(
          name,
          fetchCollection(name).finally(() => pendingLoads.delete(name))
        );
      }
      await pendingLoads.get(name);
    },

    async loadOlderMessages() {
      const before = cache.getCollection(roomId, 'messages')?.messages[0]?.seq;
      if (before === undefined) {
        return;
      }
      const page = await api.messages.list(roomId, { before });
      cache.addProfiles(page.users);
      cache.updateCollection(roomId, 'messages', history =>
        history.messages[0]?.seq === before ? prependPage(history, page) : history
      );
      follower.reconcile();
    },

    /** Shows the response to a send at once, even when earlier changes are still missing. */
    receiveSentMessage(message: Message) {
      cache.updateCollection(roomId, 'messages', history =>
        message.seq > history.seq ? upsertMessage(history, message) : history
      );
      const { id: entityId, seq } = message;
      follower.receive({
        log: 'room',
        type: 'message:new',
        roomId,
        seq,
        entityId,
        message,
        users: [],
      });
    },
  };
}

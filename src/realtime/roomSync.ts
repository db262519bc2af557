import type { Api } from '../api/api';
import type { Message, RoomChange } from '../api/types';
import { loadKeys, type Cache } from '../cache/cache';
import { advanceSnapshot } from '../cache/changes';
import { lacksEditedLink } from '../cache/mediaList';
import { removeMessages, upsertMessage } from '../cache/messageHistory';
import { applyRoomChange, setRoom } from '../cache/overview';
import {
  COLLECTION_NAMES,
  MESSAGE_LIST_NAMES,
  ROOM_COLLECTIONS,
  type CollectionName,
} from '../cache/roomCollections';
import { createLogFollower } from './logFollower';
import { createMessagePaging } from './messagePaging';

export interface RoomSyncOptions {
  api: Api;
  cache: Cache;
  userId: string;
  roomId: string;
  /** Called for each message that is deleted for everyone, with the attachments that it had. */
  onMessageDeleted(messageId: string, attachmentIds: string[]): void;
  onError(error: unknown): void;
}

export type RoomSync = ReturnType<typeof createRoomSync>;

/** Keeps one room's list entry and collections level with the room's log. */
export function createRoomSync(options: RoomSyncOptions) {
  const { api, cache, userId, roomId, onMessageDeleted, onError } = options;
  /** Responses that were in flight and retained changes can still hold these messages. */
  const hiddenMessageIds = new Set<string>();
  const deletedMessageIds = new Set<string>();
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

  /** Searches and records are not updated from the log, and can hold a removed message's text. */
  function discardFetchedCopies() {
    cache.invalidateLoads(loadKeys.messageSearch);
    cache.removeInactiveLoads(loadKeys.records(roomId));
  }

  function reportDeletions(changes: RoomChange[]) {
    for (const { type, entityId, deletedAttachmentIds = [] } of changes) {
      if (type === 'message:delete' && !deletedMessageIds.has(entityId)) {
        deletedMessageIds.add(entityId);
        onMessageDeleted(entityId, deletedAttachmentIds);
        discardFetchedCopies();
      }
    }
  }

  function removeDeletedDetails(changes: RoomChange[]) {
    for (const { type, entityId, note, album } of changes) {
      if (type === 'note:update' && !note) {
        cache.removeDetail(roomId, 'note', entityId);
      } else if (type === 'album:update' && !album) {
        cache.removeDetail(roomId, 'album', entityId);
      }
    }
  }

  function removeHiddenMessages() {
    for (const name of hiddenMessageIds.size > 0 ? MESSAGE_LIST_NAMES : []) {
      cache.updateCollection(roomId, name, list => removeMessages(list, hiddenMessageIds));
    }
  }

  function applyChanges(changes: RoomChange[]) {
    const overview = cache.getOverview();
    const room = overview?.rooms[roomId];
    if (!overview || !room) {
      return;
    }
    reportDeletions(changes);
    removeDeletedDetails(changes);
    const previousJoinTime = getOwnJoinTime();
    cache.addProfiles(changes.flatMap(change => change.users));
    const updatedRoom = advanceSnapshot(room, changes, (current, change) =>
      applyRoomChange(current, change, userId)
    );
    cache.setOverview(setRoom(overview, updatedRoom));
    const links = cache.getCollection(roomId, 'links');
    if (links && lacksEditedLink(links, changes)) {
      cache.removeCollections(roomId, 'links');
    }
    COLLECTION_NAMES.forEach(name => applyToCollection(name, changes));
    removeHiddenMessages();

    const joinTime = getOwnJoinTime();
    if (joinTime && joinTime !== previousJoinTime) {
      // The user was removed and added again. No log holds the profile changes of that interval.
      fetchCollection('members').catch(onError);
    }
  }

  async function fetchCollection<Name extends CollectionName>(name: Name) {
    const previousValue = cache.getCollection(roomId, name);
    const snapshot = await ROOM_COLLECTIONS[name].fetchSnapshot?.(api, roomId);
    // A jump can fill the history first, with a longer range that the screen now shows.
    const isSuperseded = !previousValue && cache.getCollection(roomId, name) !== undefined;
    if (snapshot && !isSuperseded && cache.getRoom(roomId)) {
      cache.addProfiles(snapshot.users);
      cache.setCollection(roomId, name, snapshot.value);
      follower.reconcile();
    }
  }

  return {
    ...follower,
    ...createMessagePaging({ api, cache, roomId, onPageStored: follower.reconcile }),

    async loadCollection(name: CollectionName) {
      if (!cache.getCollection(roomId, name) && !pendingLoads.has(name)) {
        pendingLoads.set(
          name,
          fetchCollection(name).finally(() => pendingLoads.delete(name))
        );
      }
      await pendingLoads.get(name);
    },

    hideMessage(messageId: string) {
      if (!hiddenMessageIds.has(messageId)) {
        hiddenMessageIds.add(messageId);
        discardFetchedCopies();
      }
      removeHiddenMessages();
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

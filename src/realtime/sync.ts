import type { Api } from '../api/api';
import { getBackoffDelayMs } from '../api/backoff';
import { ApiError, createRoomNotFoundError, isTransientError } from '../api/errors';
import type { Note, Room, RoomChange, User, UserChange } from '../api/types';
import { loadKeys, type Cache } from '../cache/cache';
import { setRoom, type UserLists } from '../cache/overview';
import type { CollectionName } from '../cache/roomCollections';
import { DETAIL_FETCHERS, type DetailName } from '../cache/roomDetails';
import { createPrefetcher } from './prefetcher';
import { createRoomSync, type RoomSync, type RoomSyncOptions } from './roomSync';
import { createUserSync } from './userSync';

/** Failures further apart than this are unrelated, and the backoff starts again. */
const BACKOFF_RESET_MS = 120_000;

interface SyncOptions {
  api: Api;
  cache: Cache;
  userId: string;
  onAccount(user: User): void;
  onEpochChanged(): void;
  onMessageDeleted: RoomSyncOptions['onMessageDeleted'];
  onRoomRemoved(roomId: string): void;
  /** Called when a resync has replaced the room list. */
  onResynced(): void;
}

export type Sync = ReturnType<typeof createSync>;

/** The only writer of the cache. It keeps one session's data level with the server's logs. */
export function createSync(options: SyncOptions) {
  const { api, cache, userId, onAccount, onMessageDeleted, onRoomRemoved, onResynced } = options;
  const roomSyncs = new Map<string, RoomSync>();
  const userSync = createUserSync({
    api,
    cache,
    onAccount,
    onEpochChanged: options.onEpochChanged,
    onRoomsChange: reconcileRooms,
    onMessageHidden: (roomId, messageId) => getRoomSync(roomId).hideMessage(messageId),
    onError: scheduleRetry,
  });
  const { prefetchRooms, requestWorkCollections } = createPrefetcher(cache, getRoomSync);
  let listedRoomIds = Object.keys(cache.getOverview()?.rooms ?? {});
  let isAccountFresh = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let lastFailureTime = 0;

  function getRoomSync(roomId: string): RoomSync {
    const roomSync =
      roomSyncs.get(roomId) ??
      createRoomSync({ api, cache, userId, roomId, onMessageDeleted, onError: scheduleRetry });
    roomSyncs.set(roomId, roomSync);
    return roomSync;
  }

  function reconcileRooms() {
    for (const roomId of listedRoomIds.filter(id => !cache.getRoom(id))) {
      cache.removeCollections(roomId);
      cache
        .listGames()
        .filter(({ game }) => game.roomId === roomId)
        .forEach(({ game }) => cache.removeGame(game.id));
      cache.invalidateLoads(loadKeys.messageSearch);
      cache.removeInactiveLoads(loadKeys.records(roomId));
      roomSyncs.delete(roomId);
      onRoomRemoved(roomId);
    }
    const roomIds = Object.keys(cache.getOverview()?.rooms ?? {});
    if (roomIds.some(id => !listedRoomIds.includes(id))) {
      requestWorkCollections();
    }
    listedRoomIds = roomIds;
    listedRoomIds.forEach(roomId => getRoomSync(roomId).reconcile());
    prefetchRooms().catch(scheduleRetry);
  }

  async function refreshAll() {
    await userSync.refreshOverview();
    cache.refetchActiveLoads();
    onResynced();
    if (!isAccountFresh) {
      // The account is stored apart from the overview, so it can be older than the overview's `seq`.
      onAccount(await api.account.get());
      isAccountFresh = true;
    }
    await Promise.all(Object.values(userSync.listLoaders).map(loadList => loadList()));
  }

  function resync() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    refreshAll().catch(scheduleRetry);
  }

  /** Whatever failed, a resync recovers: it also finds the removal behind a `room_not_found`. */
  function scheduleRetry(error: unknown) {
    if (isStopped || retryTimer !== undefined) {
      return;
    }
    if (!(error instanceof ApiError)) {
      console.error('sync failed with an unexpected error', error);
    }
    failureCount = Date.now() - lastFailureTime > BACKOFF_RESET_MS ? 1 : failureCount + 1;
    lastFailureTime = Date.now();
    retryTimer = setTimeout(resync, getBackoffDelayMs(failureCount));
  }

  async function loadOverview() {
    if (!cache.getOverview()) {
      await userSync.refreshOverview();
    }
  }

  return {
    /** Finds and applies what was missed while no socket was connected. */
    resync,
    loadOverview,
    getRoomSync,
    pullUserChanges: userSync.pull,

    async loadUserList(name: keyof UserLists) {
      await loadOverview();
      await userSync.listLoaders[name]();
    },

    async loadCollection(roomId: string, name: CollectionName) {
      await loadOverview();
      if (cache.getRoom(roomId)) {
        await getRoomSync(roomId).loadCollection(name);
      }
      if (!cache.getRoom(roomId)) {
        throw createRoomNotFoundError(roomId);
      }
    },

    /** Fetches a note or an album. A refusal, as after its deletion, removes the cached one. */
    async fetchDetail<Name extends DetailName>(roomId: string, name: Name, id: string) {
      await loadOverview();
      try {
        const { value, users } = await DETAIL_FETCHERS[name](api, id);
        if (!cache.getRoom(roomId)) {
          throw createRoomNotFoundError(roomId);
        }
        cache.addProfiles(users);
        cache.setDetail(name, value);
      } catch (error) {
        if (!isTransientError(error)) {
          cache.removeDetail(roomId, name, id);
        }
        throw error;
      }
    },

    receiveSavedNote: (note: Note) => cache.setDetail('note', note),

    /** Fetches a game, which the user's log keeps current from then on. */
    async fetchGame(gameId: string) {
      await loadOverview();
      cache.setGame(await api.games.get(gameId));
    },

    receiveChange(change: RoomChange | UserChange) {
      if (change.log === 'user') {
        userSync.receive(change);
        return;
      }
      getRoomSync(change.roomId).receive(change);
      if (
        !cache.getCollection(change.roomId, 'messages') ||
        !cache.getCollection(change.roomId, 'checklist')
      ) {
        requestWorkCollections();
        prefetchRooms().catch(scheduleRetry);
      }
    },

    /** Lists a room that the server just returned, so that it can open before the log has it. */
    addRoom(room: Room) {
      const overview = cache.getOverview();
      if (overview && !overview.rooms[room.id]) {
        cache.addProfiles(room.users);
        cache.setOverview(setRoom(overview, room));
        reconcileRooms();
      }
    },

    /**
     * Applies the changes that an accepted write caused, without relying on the socket. It never
     * rejects, since the write itself succeeded.
     */
    async pullAfterWrite(roomId?: string) {
      try {
        await userSync.pull();
        if (roomId && cache.getRoom(roomId)) {
          await getRoomSync(roomId).pull();
        }
      } catch (error) {
        scheduleRetry(error);
      }
    },

    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}

import type { Api } from '../api/api';
import { getBackoffDelayMs } from '../api/backoff';
import { ApiError, createRoomNotFoundError } from '../api/errors';
import type { Room, RoomChange, User, UserChange } from '../api/types';
import type { Cache } from '../cache/cache';
import { getRecentRooms, setRoom } from '../cache/overview';
import type { CollectionName } from '../cache/roomCollections';
import { coalesceRuns } from '../state/coalesce';
import { createRoomSync, type RoomSync } from './roomSync';
import { createUserSync } from './userSync';

/** Failures further apart than this are unrelated, and the backoff starts again. */
const BACKOFF_RESET_MS = 120_000;

interface SyncOptions {
  api: Api;
  cache: Cache;
  userId: string;
  onAccount(user: User): void;
}

export type Sync = ReturnType<typeof createSync>;

/** The only writer of the cache. It keeps one session's data level with the server's logs. */
export function createSync({ api, cache, userId, onAccount }: SyncOptions) {
  const roomSyncs = new Map<string, RoomSync>();
  const userSync = createUserSync({
    api,
    cache,
    onAccount,
    onRoomsChange: reconcileRooms,
    onError: scheduleRetry,
  });
  let listedRoomIds = Object.keys(cache.getOverview()?.rooms ?? {});
  let isAccountFresh = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let lastFailureTime = 0;

  function getRoomSync(roomId: string): RoomSync {
    const roomSync =
      roomSyncs.get(roomId) ??
      createRoomSync({ api, cache, userId, roomId, onError: scheduleRetry });
    roomSyncs.set(roomId, roomSync);
    return roomSync;
  }

  function reconcileRooms() {
    for (const roomId of listedRoomIds.filter(id => !cache.getRoom(id))) {
      cache.removeCollections(roomId);
      roomSyncs.delete(roomId);
    }
    listedRoomIds = Object.keys(cache.getOverview()?.rooms ?? {});
    listedRoomIds.forEach(roomId => getRoomSync(roomId).reconcile());
    prefetchMessages().catch(scheduleRetry);
  }

  // One room at a time, which leaves a weak connection free for what the user is doing.
  const prefetchMessages = coalesceRuns(async () => {
    const overview = cache.getOverview();
    for (const { id } of overview ? getRecentRooms(overview) : []) {
      if (cache.getRoom(id)) {
        await getRoomSync(id).loadCollection('messages');
      }
    }
  });

  async function refreshAll() {
    await userSync.refreshOverview();
    cache.retryFailedLoads();
    if (!isAccountFresh) {
      // The account is stored apart from the overview, so it can be older than the overview's `seq`.
      onAccount(await api.account.get());
      isAccountFresh = true;
    }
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

    async loadCollection(roomId: string, name: CollectionName) {
      await loadOverview();
      if (cache.getRoom(roomId)) {
        await getRoomSync(roomId).loadCollection(name);
      }
      if (!cache.getRoom(roomId)) {
        throw createRoomNotFoundError(roomId);
      }
    },

    receiveChange(change: RoomChange | UserChange) {
      if (change.log === 'user') {
        userSync.receive(change);
        return;
      }
      getRoomSync(change.roomId).receive(change);
      if (!cache.getCollection(change.roomId, 'messages')) {
        prefetchMessages().catch(scheduleRetry);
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

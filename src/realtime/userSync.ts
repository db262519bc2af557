import type { Api } from '../api/api';
import { ApiError } from '../api/errors';
import type { User, UserChange } from '../api/types';
import type { Cache } from '../cache/cache';
import { advanceSnapshot, takeContiguous } from '../cache/changes';
import { applyRoomList, applyUserChange, createOverview, type UserLists } from '../cache/overview';
import { coalesceRuns } from '../state/coalesce';
import { createLogFollower } from './logFollower';

interface UserSyncOptions {
  api: Api;
  cache: Cache;
  onAccount(user: User): void;
  /** Called when rooms may have been added, replaced or removed. */
  onRoomsChange(): void;
  onMessageHidden(roomId: string, messageId: string): void;
  /** Called in place of applying a room list whose epoch is not the cached one. */
  onEpochChanged(): void;
  onError(error: unknown): void;
}

/** Keeps the overview, the profiles, the games and the account level with the user's log. */
export function createUserSync(options: UserSyncOptions) {
  const { api, cache, onAccount, onRoomsChange, onMessageHidden, onEpochChanged, onError } =
    options;
  const follower = createLogFollower<UserChange>({
    getCursors() {
      const overview = cache.getOverview();
      return overview ? [overview.seq] : [];
    },
    applyChanges,
    fetchChanges: api.account.listChanges,
    onError,
  });

  function applyGameChange({ type, entityId, game }: UserChange) {
    if (game) {
      cache.setGame(game);
    } else if (type === 'game:move') {
      cache.removeGame(entityId);
    }
  }

  function applyChanges(changes: UserChange[]) {
    // Profiles and the account carry versions, so they need no order.
    cache.addProfiles(
      changes.flatMap(({ profile, room, users }) =>
        profile ? [profile] : (room?.users ?? users ?? [])
      )
    );
    changes.forEach(({ account }) => account && onAccount(account));
    for (const { type, roomId, entityId } of changes) {
      if (type === 'message:hide' && roomId) {
        onMessageHidden(roomId, entityId);
      }
    }

    const overview = cache.getOverview();
    if (overview) {
      takeContiguous(overview.seq, changes).forEach(applyGameChange);
      cache.setOverview(advanceSnapshot(overview, changes, applyUserChange));
      onRoomsChange();
    }
  }

  /** Fetches the room list, whose sequence numbers show which logs need a catch-up. */
  const refreshOverview = coalesceRuns(async () => {
    const [roomList, contactList] = await Promise.all([
      api.rooms.list(),
      cache.getOverview() ? undefined : api.contacts.list(),
    ]);
    const overview = contactList
      ? createOverview(contactList, roomList.epoch)
      : cache.getOverview();
    if (overview && overview.epoch !== roomList.epoch) {
      onEpochChanged();
      const message = `the server's epoch changed from ${overview.epoch} to ${roomList.epoch}`;
      throw new ApiError({ code: 'network_unavailable', message });
    }
    if (overview) {
      cache.addProfiles([
        ...roomList.rooms.flatMap(room => room.users),
        ...(contactList?.contacts ?? []),
      ]);
      cache.setOverview(applyRoomList(overview, roomList));
      follower.reconcile(Math.max(roomList.userSeq, overview.seq));
    }
  });

  async function fetchList(name: keyof UserLists) {
    if (name === 'tasks') {
      const { tasks, users, userSeq } = await api.tasks.list();
      return { list: { tasks }, users, userSeq };
    }
    const { blocked, userSeq } = await api.safety.listBlocks();
    return { list: { blockedIds: blocked.map(({ id }) => id) }, users: blocked, userSeq };
  }

  /** `seq` moves back when the list is older than the overview, so that the rest is replayed. */
  function createListLoader(name: keyof UserLists) {
    return coalesceRuns(async () => {
      if (cache.getOverview()?.[name]) {
        return;
      }
      const { list, users, userSeq } = await fetchList(name);
      const overview = cache.getOverview();
      if (overview) {
        cache.addProfiles(users);
        cache.setOverview({ ...overview, ...list, seq: Math.min(overview.seq, userSeq) });
        follower.reconcile(Math.max(overview.seq, userSeq));
      }
    });
  }

  return {
    ...follower,
    refreshOverview,
    listLoaders: { tasks: createListLoader('tasks'), blockedIds: createListLoader('blockedIds') },
  };
}

import type { Api } from '../api/api';
import type { User, UserChange } from '../api/types';
import type { Cache } from '../cache/cache';
import { advanceSnapshot } from '../cache/changes';
import { applyRoomList, applyUserChange, createOverview } from '../cache/overview';
import { coalesceRuns } from '../state/coalesce';
import { createLogFollower } from './logFollower';

interface UserSyncOptions {
  api: Api;
  cache: Cache;
  onAccount(user: User): void;
  /** Called when rooms may have been added, replaced or removed. */
  onRoomsChange(): void;
  onError(error: unknown): void;
}

/** Keeps the overview, the profiles and the account level with the user's log. */
export function createUserSync({ api, cache, onAccount, onRoomsChange, onError }: UserSyncOptions) {
  const follower = createLogFollower<UserChange>({
    getCursors() {
      const overview = cache.getOverview();
      return overview ? [overview.seq] : [];
    },
    applyChanges,
    fetchChanges: api.account.listChanges,
    onError,
  });

  function applyChanges(changes: UserChange[]) {
    // Profiles and the account carry versions, so they need no order.
    cache.addProfiles(
      changes.flatMap(({ profile, room }) => (profile ? [profile] : (room?.users ?? [])))
    );
    changes.forEach(({ account }) => account && onAccount(account));

    const overview = cache.getOverview();
    if (overview) {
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
    const overview = contactList ? createOverview(contactList) : cache.getOverview();
    if (overview) {
      cache.addProfiles([
        ...roomList.rooms.flatMap(room => room.users),
        ...(contactList?.contacts ?? []),
      ]);
      cache.setOverview(applyRoomList(overview, roomList));
      follower.reconcile(Math.max(roomList.userSeq, overview.seq));
    }
  });

  return { ...follower, refreshOverview };
}

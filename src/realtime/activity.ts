import type { RoomChange, UserChange } from '../api/types';
import { loadKeys, type Cache } from '../cache/cache';
import type { AppStore } from '../services/store';
import { readMarkersMoved, typingEnded, typingStarted } from './activitySlice';
import type { Channel } from './channel';

export const TYPING_INTERVAL_MS = 3000;
export const TYPING_EXPIRY_MS = 6000;

interface ActivityOptions {
  channel: Channel;
  cache: Cache;
  store: AppStore;
  userId: string;
}

/** Follows who is typing and how far the other members have read, and reports the user's typing. */
export function startActivity({ channel, cache, store, userId }: ActivityOptions) {
  /** By `roomId/userId`, for each user who is shown as typing. */
  const expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let lastReport: { roomId: string; timeMs: number } | undefined;

  function endTyping(roomId: string, typingUserId: string) {
    const key = `${roomId}/${typingUserId}`;
    clearTimeout(expiryTimers.get(key));
    if (expiryTimers.delete(key)) {
      store.dispatch(typingEnded({ roomId, userId: typingUserId }));
    }
  }

  function extendTyping(roomId: string, typingUserId: string) {
    const key = `${roomId}/${typingUserId}`;
    if (!expiryTimers.has(key)) {
      store.dispatch(typingStarted({ roomId, userId: typingUserId }));
    }
    clearTimeout(expiryTimers.get(key));
    expiryTimers.set(
      key,
      setTimeout(() => endTyping(roomId, typingUserId), TYPING_EXPIRY_MS)
    );
  }

  const unsubscribers = [
    channel.subscribe('typing:update', ({ roomId, users }) => {
      cache.addProfiles(users);
      users.filter(({ id }) => id !== userId).forEach(({ id }) => extendTyping(roomId, id));
    }),
    channel.subscribe('read:update', ({ roomId, markers, users }) => {
      cache.addProfiles(users);
      store.dispatch(
        readMarkersMoved({ roomId, markers: markers.filter(marker => marker.userId !== userId) })
      );
    }),
    // The resync that follows a connection repeats the loads that are on screen.
    channel.subscribeToConnection(() => cache.invalidateLoads(loadKeys.allReadMarkers, 'none')),
  ];

  return {
    receiveChange(change: RoomChange | UserChange) {
      if (change.type === 'message:new' && change.message?.senderId) {
        endTyping(change.roomId, change.message.senderId);
      } else if (change.type === 'member:update') {
        cache.invalidateLoads(loadKeys.readMarkers(change.roomId));
      } else if (change.type === 'block:update') {
        cache.invalidateLoads(loadKeys.allReadMarkers);
      }
    },

    reportTyping(roomId: string) {
      const timeMs = Date.now();
      if (lastReport?.roomId !== roomId || timeMs - lastReport.timeMs >= TYPING_INTERVAL_MS) {
        lastReport = { roomId, timeMs };
        // A report is worthless once it is late, so a failed one is neither repeated nor shown.
        channel.request('typing:start', { roomId }).catch(() => undefined);
      }
    },

    stop() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      expiryTimers.forEach(timer => clearTimeout(timer));
    },
  };
}

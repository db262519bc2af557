import type { Room } from '../api/types';
import type { Cache } from '../cache/cache';
import type { QueuedReadMarker } from '../outbox/entries';
import { queueReadMarker } from '../outbox/outboxSlice';
import type { AppStore, RootState } from '../services/store';

export function selectReadMarkers(state: RootState): QueuedReadMarker[] {
  return state.outbox.filter(entry => entry.kind === 'readMarker');
}

/** Returns `room` as it will be once the server has the queued marker. */
export function applyReadMarker(room: Room, marker: QueuedReadMarker | undefined): Room {
  if (!marker || marker.seq <= room.lastReadSeq) {
    return room;
  }
  const hasNewerMessages = (room.lastMessage?.seq ?? 0) > marker.seq;
  const unreadCount = hasNewerMessages ? Math.max(0, room.unreadCount - marker.readCount) : 0;
  const hasUnreadMention = room.hasUnreadMention && unreadCount > 0;
  return { ...room, lastReadSeq: marker.seq, unreadCount, hasUnreadMention };
}

export function selectReadMarker(state: RootState, roomId: string): QueuedReadMarker | undefined {
  return selectReadMarkers(state).find(marker => marker.roomId === roomId);
}

/** Queues a marker at the room's last message, unless nothing is unread. */
export function markRoomRead(store: AppStore, cache: Cache, roomId: string) {
  const room = cache.getRoom(roomId);
  const marker = selectReadMarker(store.getState(), roomId);
  if (room?.lastMessage && room.unreadCount > 0 && room.lastMessage.seq > (marker?.seq ?? 0)) {
    const epoch = cache.getOverview()?.epoch;
    store.dispatch(
      queueReadMarker({ roomId, seq: room.lastMessage.seq, epoch, readCount: room.unreadCount })
    );
  }
}

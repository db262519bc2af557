import { replaceEqualDeep } from '@tanstack/react-query';

import type { Room, RoomChange, Schemas, UserChange } from '../api/types';

/** What the user's log keeps current: the room list and the contacts. */
export interface Overview {
  /** Every change of the user's log up to this one has been applied. */
  seq: number;
  rooms: Record<string, Room>;
  contactIds: string[];
}

export function createOverview({ contacts, userSeq }: Schemas['ContactList']): Overview {
  return { seq: userSeq, rooms: {}, contactIds: contacts.map(contact => contact.id) };
}

/** Profiles are kept in the directory, where they stay current. */
function omitProfiles(room: Room): Room {
  return room.users.length === 0 ? room : { ...room, users: [] };
}

/**
 * Replaces the rooms. `seq` never advances here, because a room list lacks the log's other
 * changes. It moves back when the list is the older of the two, so that the rest is replayed.
 */
export function applyRoomList(overview: Overview, list: Schemas['RoomList']): Overview {
  const rooms = Object.fromEntries(list.rooms.map(room => [room.id, omitProfiles(room)]));
  return {
    ...overview,
    seq: Math.min(overview.seq, list.userSeq),
    rooms: replaceEqualDeep(overview.rooms, rooms),
  };
}

export function setRoom(overview: Overview, room: Room): Overview {
  if (overview.rooms[room.id] === room) {
    return overview;
  }
  return { ...overview, rooms: { ...overview.rooms, [room.id]: omitProfiles(room) } };
}

function removeRoom(overview: Overview, roomId: string): Overview {
  const rooms = { ...overview.rooms };
  delete rooms[roomId];
  return { ...overview, rooms };
}

export function applyUserChange(overview: Overview, change: UserChange): Overview {
  switch (change.type) {
    case 'membership:update':
      return change.room ? setRoom(overview, change.room) : removeRoom(overview, change.entityId);
    case 'contact:update': {
      const otherIds = overview.contactIds.filter(id => id !== change.entityId);
      return {
        ...overview,
        contactIds: change.profile ? [...otherIds, change.entityId] : otherIds,
      };
    }
    default:
      return overview;
  }
}

/** Updates a room as `viewerId` sees it, by the rules of `Room` in the API contract. */
export function applyRoomChange(room: Room, change: RoomChange, viewerId: string): Room {
  const { type, message, details } = change;
  if (type === 'message:new' && message) {
    const isUnread = message.senderId !== viewerId && message.kind !== 'system';
    return {
      ...room,
      lastMessage: message,
      lastActivityAt: message.createdAt,
      unreadCount: room.unreadCount + (isUnread ? 1 : 0),
    };
  }
  return type === 'room:update' ? { ...room, ...details } : room;
}

/** Returns the rooms with the most recent activity first. */
export function sortRooms(rooms: Overview['rooms']): Room[] {
  return Object.values(rooms)
    .map(room => ({ room, activityTime: Date.parse(room.lastActivityAt) }))
    .sort((first, second) => second.activityTime - first.activityTime)
    .map(({ room }) => room);
}

const RECENT_ROOM_COUNT = 30;

/** Returns the rooms whose content is prefetched and stored for offline reading. */
export function getRecentRooms(overview: Overview): Room[] {
  return sortRooms(overview.rooms).slice(0, RECENT_ROOM_COUNT);
}

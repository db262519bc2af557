import { replaceEqualDeep } from '@tanstack/react-query';

import type { Message, Room, RoomChange, Schemas, Task, UserChange } from '../api/types';
import { MAX_UNREAD_COUNT } from '../api/unreadCount';
import { applyMessageUpdate } from './messageUpdates';

/** The lists that load after the room list, so that they do not delay it. */
export interface UserLists {
  tasks: Task[];
  blockedIds: string[];
}

/** What the user's log keeps current. */
export interface Overview extends Partial<UserLists> {
  /** Every change of the user's log up to this one has been applied. */
  seq: number;
  /** The history of the server's logs to which every cached `seq` and `version` belongs. */
  epoch: string;
  rooms: Record<string, Room>;
  /** The user's own last messages that had a reader when the room list was fetched. */
  readMessageIds?: string[];
  contactIds: string[];
}

export function createOverview(
  { contacts, userSeq }: Schemas['ContactList'],
  epoch: string
): Overview {
  return { seq: userSeq, epoch, rooms: {}, contactIds: contacts.map(contact => contact.id) };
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
    readMessageIds: list.readMessageIds,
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

function setIncluded(ids: string[], id: string, isIncluded: boolean): string[] {
  const otherIds = ids.filter(otherId => otherId !== id);
  return isIncluded ? [...otherIds, id] : otherIds;
}

function replaceTasks(tasks: Task[], change: UserChange): Task[] {
  return [...tasks.filter(task => task.message.id !== change.entityId), ...(change.tasks ?? [])];
}

export function applyUserChange(overview: Overview, change: UserChange): Overview {
  const { contactIds, blockedIds, tasks } = overview;
  const hasProfile = change.profile !== undefined;
  switch (change.type) {
    case 'membership:update':
      return change.room ? setRoom(overview, change.room) : removeRoom(overview, change.entityId);
    case 'contact:update':
      return { ...overview, contactIds: setIncluded(contactIds, change.entityId, hasProfile) };
    case 'block:update':
      return {
        ...overview,
        blockedIds: blockedIds && setIncluded(blockedIds, change.entityId, hasProfile),
      };
    case 'task:update':
      return { ...overview, tasks: tasks && replaceTasks(tasks, change) };
    default:
      return overview;
  }
}

function addMessage(room: Room, message: Message, viewerId: string): Room {
  const { senderId, kind, deletedForAll, forwarded, mentions = [] } = message;
  const isUnread = senderId !== viewerId && kind !== 'system' && !deletedForAll;
  const mentionsViewer =
    !forwarded && mentions.some(({ userId }) => userId === viewerId || userId === 'everyone');
  return {
    ...room,
    lastMessage: message,
    lastActivityAt: message.createdAt,
    unreadCount: Math.min(room.unreadCount + (isUnread ? 1 : 0), MAX_UNREAD_COUNT),
    hasUnreadMention: room.hasUnreadMention || (isUnread && mentionsViewer),
  };
}

/** Updates a room as `viewerId` sees it, by the rules of `Room` in the API contract. */
export function applyRoomChange(room: Room, change: RoomChange, viewerId: string): Room {
  switch (change.type) {
    case 'message:new':
      return change.message ? addMessage(room, change.message, viewerId) : room;
    case 'pin:set':
      return { ...room, pinnedMessage: change.pinnedMessage };
    case 'room:update':
      return { ...room, name: undefined, photoId: undefined, ...change.details };
    default:
      return {
        ...room,
        lastMessage: room.lastMessage && applyMessageUpdate(room.lastMessage, change),
      };
  }
}

/** A message that the user hid is missing from `unconfirmedMessageIds`, but keeps its task. */
export function awaitsConfirmation(overview: Overview, roomId: string, messageId: string): boolean {
  const { rooms, tasks = [] } = overview;
  return (
    Boolean(rooms[roomId]?.unconfirmedMessageIds?.includes(messageId)) ||
    tasks.some(
      ({ type, group, message }) =>
        type === 'important' && group === 'for_me' && message.id === messageId
    )
  );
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

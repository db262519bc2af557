import type { Room } from '../api/types';
import type { MessageSearchResult } from '../rooms/useMessageSearch';

export type SearchRow =
  | { type: 'label'; key: 'chats' | 'messages' }
  | { type: 'room'; key: string; room: Room }
  | { type: 'message'; key: string; room: Room; result: MessageSearchResult };

interface SearchContent {
  /** All of the user's rooms. Results from any other room are dropped. */
  rooms: Room[];
  /** Omitted inside a room, where the rows have no section labels. */
  matchingRooms?: Room[];
  results: MessageSearchResult[];
}

export function buildSearchRows({ rooms, matchingRooms, results }: SearchContent): SearchRow[] {
  const roomsById = new Map(rooms.map(room => [room.id, room]));
  const messageRows = results.flatMap((result): SearchRow[] => {
    const room = roomsById.get(result.message.roomId);
    return room ? [{ type: 'message', key: result.message.id, room, result }] : [];
  });
  if (!matchingRooms) return messageRows;

  const messagesLabel: SearchRow = { type: 'label', key: 'messages' };
  if (matchingRooms.length === 0) {
    return messageRows.length === 0 ? [] : [messagesLabel, ...messageRows];
  }
  return [
    { type: 'label', key: 'chats' },
    ...matchingRooms.map((room): SearchRow => ({ type: 'room', key: room.id, room })),
    messagesLabel,
    ...messageRows,
  ];
}

import type { Room } from '../api/types';
import type { UserNames } from '../users/useUserNames';

/** Returns a group's name, or the other member's name for a direct room. */
export function getRoomTitle(room: Room, { getName }: UserNames): string {
  return room.peerId ? getName(room.peerId) : (room.name ?? '');
}

import { useUserNames } from '../users/useUserNames';
import { getRoomTitle } from './roomTitle';
import { useRoom } from './useRooms';

/** Returns '' while the room is unknown. */
export function useRoomTitle(roomId: string): string {
  const { data: room } = useRoom(roomId);
  const userNames = useUserNames();
  return room ? getRoomTitle(room, userNames) : '';
}

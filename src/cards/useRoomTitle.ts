import { getRoomTitle } from '../chat/roomTitle';
import { useRoom } from '../rooms/useRooms';
import { useUserNames } from '../users/useUserNames';

/** Returns '' while the room is unknown. */
export function useRoomTitle(roomId: string): string {
  const { data: room } = useRoom(roomId);
  const userNames = useUserNames();
  return room ? getRoomTitle(room, userNames) : '';
}

import { getRoomTitle } from '../chat/roomTitle';
import { useUserNames } from '../chat/useUserNames';
import { useRoom } from '../rooms/useRooms';

/** Returns '' while the room is unknown. */
export function useRoomTitle(roomId: string): string {
  const { data: room } = useRoom(roomId);
  const userNames = useUserNames();
  return room ? getRoomTitle(room, userNames) : '';
}

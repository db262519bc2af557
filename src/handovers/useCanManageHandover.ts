import { useMembers, useRoom } from '../rooms/useRooms';
import { useCurrentUser } from '../state/useSession';

/** Reports whether the user has the sender's actions, which pass to the admins once the sender leaves. */
export function useCanManageHandover(roomId: string, senderId: string): boolean {
  const currentUserId = useCurrentUser().id;
  const { data: room } = useRoom(roomId);
  const { data: members } = useMembers(roomId);
  const hasSenderLeft = members?.every(({ userId }) => userId !== senderId) ?? false;
  return senderId === currentUserId || (room?.role === 'admin' && hasSenderLeft);
}

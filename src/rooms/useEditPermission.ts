import { useCurrentUser } from '../state/useSession';
import { useRoom } from './useRooms';

/** Returns a function that tells whether the user is an admin of the room or one of `authorIds`. */
export function useEditPermission(roomId: string): (...authorIds: string[]) => boolean {
  const userId = useCurrentUser().id;
  const isAdmin = useRoom(roomId).data?.role === 'admin';
  return (...authorIds) => isAdmin || authorIds.includes(userId);
}

import { useErrorToast } from '../components/useErrorToast';
import { useCreateRoom } from './useRoomMutations';
import { useRoomNavigation } from './useRoomNavigation';
import { useRooms } from './useRooms';

/** Opens the direct room with a user. Only a room that does not exist yet needs a connection. */
export function useDirectChat() {
  const { data: rooms } = useRooms();
  const createRoom = useCreateRoom();
  const { openRoom } = useRoomNavigation();
  const showError = useErrorToast();

  function openDirectChat(userId: string) {
    const existingRoom = rooms?.find(room => room.peerId === userId);
    if (existingRoom) {
      openRoom(existingRoom.id);
      return;
    }
    createRoom.mutate(
      { type: 'direct', memberIds: [userId] },
      { onSuccess: room => openRoom(room.id), onError: showError }
    );
  }

  const pendingUserId = createRoom.isPending ? createRoom.variables.memberIds[0] : undefined;
  return { openDirectChat, pendingUserId };
}

import type { Role, Room, Schemas } from '../api/types';
import { useCurrentUser } from '../session/useSession';
import { useEngineMutation, useWriteMutation, type Mutation } from '../state/useMutations';

export function useCreateRoom(): Mutation<Schemas['CreateRoomRequest'], Room> {
  return useEngineMutation(async ({ api, sync }, body) => {
    await sync.loadOverview();
    const room = await api.rooms.create(body);
    sync.addRoom(room);
    return room;
  });
}

export function useRenameRoom(roomId: string): Mutation<string, void> {
  return useWriteMutation((api, name) => api.rooms.update(roomId, { name }), roomId);
}

export function useSetRoomMuted(roomId: string): Mutation<boolean, void> {
  return useWriteMutation((api, muted) => api.rooms.setMuted(roomId, { muted }));
}

export function useAddMembers(roomId: string): Mutation<string[], void> {
  return useWriteMutation((api, memberIds) => api.members.add(roomId, { memberIds }), roomId);
}

export function useSetMemberRole(roomId: string): Mutation<{ userId: string; role: Role }, void> {
  return useWriteMutation(
    (api, { userId, role }) => api.members.setRole(roomId, userId, { role }),
    roomId
  );
}

export function useRemoveMember(roomId: string): Mutation<string, void> {
  return useWriteMutation((api, userId) => api.members.remove(roomId, userId), roomId);
}

export function useLeaveRoom(roomId: string): Mutation<void, void> {
  const user = useCurrentUser();
  return useWriteMutation(api => api.members.remove(roomId, user.id));
}

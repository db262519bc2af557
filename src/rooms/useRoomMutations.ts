import type { Api } from '../api/api';
import type { Role, Room, Schemas } from '../api/types';
import type { PickedFile } from '../native/mediaPicker';
import { useIdempotentMutation } from '../state/useIdempotentMutation';
import { useEngineMutation, useWriteMutation, type Mutation } from '../state/useMutations';
import { useCurrentUser } from '../state/useSession';

/** Runs a request that makes the user a member of a room, which can then be opened at once. */
export function useRoomEntryMutation<Input>(
  request: (api: Api, input: Input, clientRequestId: string) => Promise<Room>
): Mutation<Input, Room> {
  return useIdempotentMutation(async ({ api, sync }, input, clientRequestId) => {
    await sync.loadOverview();
    const room = await request(api, input, clientRequestId);
    sync.addRoom(room);
    return room;
  });
}

export function useCreateRoom(): Mutation<Schemas['CreateRoomRequest'], Room> {
  return useRoomEntryMutation((api, body, clientRequestId) =>
    api.rooms.create({ ...body, clientRequestId })
  );
}

export function useRenameRoom(roomId: string): Mutation<string, void> {
  return useWriteMutation((api, name) => api.rooms.update(roomId, { name }), roomId);
}

/** Null removes the group's photo. */
export function useSetRoomPhoto(roomId: string): Mutation<PickedFile | null, void> {
  return useEngineMutation(async ({ api, sync, transfers }, photo) => {
    await transfers.sendWithPhoto(photo, attachmentId =>
      api.rooms.setPhoto(roomId, { attachmentId })
    );
    await sync.pullAfterWrite(roomId);
  });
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

import { useQueryClient } from '@tanstack/react-query';

import type { InvitePreview, Room, ShareCode } from '../api/types';
import { queryKeys } from '../cache/cache';
import type { CachedQuery } from '../cache/useCachedQuery';
import { useFetchedQuery } from '../cache/useFetchedQuery';
import { useEngineMutation, type Mutation } from '../state/useMutations';
import { useRoomEntryMutation } from './useRoomMutations';

function getInviteKey(roomId: string) {
  return ['invite', roomId];
}

export function useInvite(roomId: string): CachedQuery<ShareCode> {
  return useFetchedQuery(getInviteKey(roomId), ({ api }) => api.invites.get(roomId), {
    gcTime: Infinity,
  });
}

export function useResetInvite(roomId: string): Mutation<void, void> {
  const queryClient = useQueryClient();
  return useEngineMutation(async ({ api }) => {
    queryClient.setQueryData(queryKeys.load(getInviteKey(roomId)), await api.invites.reset(roomId));
  });
}

/** Returns a function that drops the cached code, after a change that resets it on the server. */
export function useClearInvite(roomId: string): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.resetQueries({ queryKey: queryKeys.load(getInviteKey(roomId)) });
}

export function useInvitePreview(code: string): CachedQuery<InvitePreview> {
  return useFetchedQuery(['invitePreview', code], ({ api }) => api.invites.preview({ code }));
}

export function useJoinByInvite(): Mutation<string, Room> {
  return useRoomEntryMutation((api, code) => api.invites.join({ code }));
}

import { skipToken, useQuery } from '@tanstack/react-query';

import type { Profile, Schemas } from '../api/types';
import { queryKeys } from '../cache/cache';
import type { Overview } from '../cache/overview';
import { useUserList, type CachedQuery } from '../cache/useCachedQuery';
import { useEngineMutation, useWriteMutation, type Mutation } from '../state/useMutations';
import { useProfileList } from './useProfiles';

/** Returns the blocked users in no particular order. */
export function useBlockedUsers(): CachedQuery<Profile[]> {
  const { data: blockedIds, ...status } = useUserList('blockedIds');
  return { ...status, data: useProfileList(blockedIds) };
}

export function useIsBlocked(userId: string | undefined): boolean {
  // Every message row calls this, so it leaves out the loading query of `useOverview`.
  const { data } = useQuery({
    queryKey: queryKeys.overview,
    queryFn: skipToken,
    select: ({ blockedIds = [] }: Overview) => blockedIds.some(id => id === userId),
  });
  return data ?? false;
}

export function useBlockUser(): Mutation<string, void> {
  return useWriteMutation((api, userId) => api.safety.block(userId));
}

export function useUnblockUser(): Mutation<string, void> {
  return useWriteMutation((api, userId) => api.safety.unblock(userId));
}

export function useReportUser(): Mutation<Schemas['ReportRequest'], void> {
  return useEngineMutation(({ api }, body) => api.safety.report(body));
}

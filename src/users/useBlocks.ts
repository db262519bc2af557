import type { Profile, Schemas } from '../api/types';
import { useOverview, useUserList, type CachedQuery } from '../cache/useCachedQuery';
import { useEngineMutation, useWriteMutation, type Mutation } from '../state/useMutations';
import { useProfileList } from './useProfiles';

/** Returns the blocked users in no particular order. */
export function useBlockedUsers(): CachedQuery<Profile[]> {
  const { data: blockedIds, ...status } = useUserList('blockedIds');
  return { ...status, data: useProfileList(blockedIds) };
}

export function useIsBlocked(userId: string | undefined): boolean {
  const { data } = useOverview(({ blockedIds = [] }) => blockedIds.some(id => id === userId));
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

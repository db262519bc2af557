import { useQueryClient } from '@tanstack/react-query';

import type { Profile, ShareCode } from '../api/types';
import { queryKeys } from '../cache/cache';
import type { CachedQuery } from '../cache/useCachedQuery';
import { useFetchedQuery } from '../cache/useFetchedQuery';
import { useEngineMutation, type Mutation } from '../state/useMutations';

const CONTACT_CODE_KEY = ['contactCode'];

/** Returns the code behind the user's personal QR code. */
export function useContactCode(): CachedQuery<ShareCode> {
  return useFetchedQuery(CONTACT_CODE_KEY, ({ api }) => api.contacts.getCode(), {
    gcTime: Infinity,
  });
}

export function useResetContactCode(): Mutation<void, void> {
  const queryClient = useQueryClient();
  return useEngineMutation(async ({ api }) => {
    queryClient.setQueryData(queryKeys.load(CONTACT_CODE_KEY), await api.contacts.resetCode());
  });
}

export function useLookUpContactCode(): Mutation<string, Profile> {
  return useEngineMutation(({ api }, code) => api.contacts.lookUpCode({ code }));
}

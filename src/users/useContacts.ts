import { useMemo } from 'react';

import type { Profile } from '../api/types';
import { useOverview, type CachedQuery } from '../cache/useCachedQuery';
import { useEngineMutation, useWriteMutation, type Mutation } from '../state/useMutations';
import { useProfiles } from './useProfiles';

/** Returns the contacts in no particular order. */
export function useContacts(): CachedQuery<Profile[]> {
  const { data: contactIds, ...status } = useOverview(overview => overview.contactIds);
  const profiles = useProfiles();
  const data = useMemo(() => contactIds?.flatMap(id => profiles[id] ?? []), [contactIds, profiles]);
  return { ...status, data };
}

export function useLookUpContact(): Mutation<{ phone: string }, Profile> {
  return useEngineMutation(({ api }, body) => api.contacts.lookUp(body));
}

export function useAddContact(): Mutation<string, void> {
  return useWriteMutation((api, userId) => api.contacts.add(userId));
}

export function useRemoveContact(): Mutation<string, void> {
  return useWriteMutation((api, userId) => api.contacts.remove(userId));
}

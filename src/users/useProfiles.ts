import { skipToken, useQuery } from '@tanstack/react-query';

import type { Profile } from '../api/types';
import { queryKeys } from '../cache/cache';
import type { ProfileDirectory } from '../cache/profiles';

const EMPTY_DIRECTORY: ProfileDirectory = {};

export function useProfiles(): ProfileDirectory {
  const { data } = useQuery<ProfileDirectory>({ queryKey: queryKeys.profiles, queryFn: skipToken });
  return data ?? EMPTY_DIRECTORY;
}

/** Returns one profile, and re-renders only when that profile changes. */
export function useProfile(userId: string | undefined): Profile | undefined {
  const { data } = useQuery({
    queryKey: queryKeys.profiles,
    queryFn: skipToken,
    select: (directory: ProfileDirectory) => (userId ? directory[userId] : undefined),
  });
  return data;
}

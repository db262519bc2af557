import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../api/types';
import { queryKeys } from '../cache/cache';
import type { ProfileDirectory } from '../cache/profiles';

const EMPTY_DIRECTORY: ProfileDirectory = {};

/** The server sends a deleted account's profile with an empty name. */
function useDeletedUserName(): string {
  return useTranslation().t('errors.deletedUser');
}

export function useProfiles(): ProfileDirectory {
  const { data: directory = EMPTY_DIRECTORY } = useQuery<ProfileDirectory>({
    queryKey: queryKeys.profiles,
    queryFn: skipToken,
  });
  const displayName = useDeletedUserName();
  return useMemo(() => {
    const renamedEntries = Object.values(directory)
      .filter(profile => profile.deleted)
      .map(profile => [profile.id, { ...profile, displayName }] as const);
    return renamedEntries.length > 0
      ? { ...directory, ...Object.fromEntries(renamedEntries) }
      : directory;
  }, [directory, displayName]);
}

/** Returns one profile, and re-renders only when that profile changes. */
export function useProfile(userId: string | undefined): Profile | undefined {
  const { data: profile } = useQuery({
    queryKey: queryKeys.profiles,
    queryFn: skipToken,
    select: (directory: ProfileDirectory) => (userId ? directory[userId] : undefined),
  });
  const displayName = useDeletedUserName();
  return useMemo(
    () => (profile?.deleted ? { ...profile, displayName } : profile),
    [profile, displayName]
  );
}

/** Returns the profiles of `userIds`, or undefined while `userIds` is. */
export function useProfileList(userIds: string[] | undefined): Profile[] | undefined {
  const profiles = useProfiles();
  return useMemo(() => userIds?.flatMap(id => profiles[id] ?? []), [userIds, profiles]);
}

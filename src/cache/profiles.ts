import type { Profile } from '../api/types';

export type ProfileDirectory = Readonly<Record<string, Profile>>;

/** Keeps the highest version of each profile, so the order of arrival does not matter. */
export function mergeProfiles(directory: ProfileDirectory, profiles: Profile[]): ProfileDirectory {
  const updates: Record<string, Profile> = {};
  for (const profile of profiles) {
    const current = updates[profile.id] ?? directory[profile.id];
    if (!current || profile.version > current.version) {
      updates[profile.id] = profile;
    }
  }
  return Object.keys(updates).length === 0 ? directory : { ...directory, ...updates };
}

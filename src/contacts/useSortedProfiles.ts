import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../api/types';
import { sortByName } from '../users/nameOrder';

/** Returns `profiles` in the alphabetical order of the app's language. */
export function useSortedProfiles(profiles: Profile[] | undefined): Profile[] {
  const { language } = useTranslation().i18n;
  return useMemo(
    () => sortByName(profiles ?? [], language, profile => profile.displayName),
    [profiles, language]
  );
}

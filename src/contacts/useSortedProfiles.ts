import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../api/types';

/** Returns `profiles` in the alphabetical order of the app's language. */
export function useSortedProfiles(profiles: Profile[] | undefined): Profile[] {
  const { language } = useTranslation().i18n;
  return useMemo(() => {
    const collator = new Intl.Collator(language);
    return [...(profiles ?? [])].sort((a, b) => collator.compare(a.displayName, b.displayName));
  }, [profiles, language]);
}

import { useTranslation } from 'react-i18next';

import type { ProfileDirectory } from '../cache/profiles';
import { useCurrentUser } from '../state/useSession';
import { useProfiles } from './useProfiles';

export interface UserNames {
  currentUserId: string;
  profiles: ProfileDirectory;
  /** Returns the user's present display name, or "You" for the current user. */
  getName: (userId: string) => string;
}

export function getFirstName(displayName: string): string {
  return displayName.replace(/ .*/, '');
}

export function useUserNames(): UserNames {
  const { t } = useTranslation();
  const currentUserId = useCurrentUser().id;
  const profiles = useProfiles();

  function getName(userId: string) {
    if (userId === currentUserId) return t('chat.you');
    return profiles[userId]?.displayName ?? t('chat.unknownUser');
  }
  return { currentUserId, profiles, getName };
}

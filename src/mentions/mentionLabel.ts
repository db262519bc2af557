import type { TFunction } from 'i18next';

import type { Profile } from '../api/types';
import { EVERYONE } from './mentionRanges';

/** Returns `@` and the present name of the mentioned user, or `typedText` without a `profile`. */
export function getMentionLabel(
  { userId, typedText }: { userId: string; typedText: string },
  profile: Profile | undefined,
  t: TFunction
): string {
  if (userId === EVERYONE) return `@${t('mentions.everyone')}`;
  return profile ? `@${profile.displayName}` : typedText;
}

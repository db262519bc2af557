import { useTranslation } from 'react-i18next';

import type { Profile } from '../api/types';
import { Avatar } from '../users/Avatar';
import { IdentitySummary, SUMMARY_AVATAR_SIZE } from '../users/IdentitySummary';
import { useIsBlocked } from '../users/useBlocks';
import { useIsContact } from './useIsContact';

interface ProfileSummaryProps {
  profile: Profile;
}

export function ProfileSummary({ profile }: ProfileSummaryProps) {
  const { id, displayName, avatarId, deleted } = profile;
  const { t } = useTranslation();
  const isContact = useIsContact(id);
  const isBlocked = useIsBlocked(id);
  const status = deleted || isBlocked ? undefined : profile.status;
  const caption = t(isContact ? 'contacts.profile.isContact' : 'contacts.profile.isNotContact');
  return (
    <IdentitySummary
      avatar={
        <Avatar
          id={id}
          name={displayName}
          photoId={avatarId}
          status={status}
          ringColor="surface"
          size={SUMMARY_AVATAR_SIZE}
        />
      }
      name={displayName}
      status={isBlocked ? t('safety.isBlocked') : status && t(`status.options.${status}`)}
      caption={isContact === undefined || deleted ? undefined : caption}
    />
  );
}

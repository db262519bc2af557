import { useTranslation } from 'react-i18next';

import type { Profile } from '../api/types';
import { Avatar } from '../components/Avatar';
import { IdentitySummary, SUMMARY_AVATAR_SIZE } from './IdentitySummary';
import { useIsContact } from './useIsContact';

interface ProfileSummaryProps {
  profile: Profile;
}

export function ProfileSummary({ profile: { id, displayName } }: ProfileSummaryProps) {
  const { t } = useTranslation();
  const isContact = useIsContact(id);
  const caption = t(isContact ? 'contacts.profile.isContact' : 'contacts.profile.isNotContact');
  return (
    <IdentitySummary
      avatar={<Avatar id={id} name={displayName} size={SUMMARY_AVATAR_SIZE} />}
      name={displayName}
      caption={isContact === undefined ? undefined : caption}
    />
  );
}

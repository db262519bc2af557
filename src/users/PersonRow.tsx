import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '../components/ListRow';
import { Avatar } from './Avatar';
import { useProfile } from './useProfiles';

export const PERSON_AVATAR_SIZE = 44;

interface PersonRowProps extends Omit<ListRowProps, 'title' | 'leading' | 'icon'> {
  userId: string;
  avatarSize?: number;
  showsStatus?: boolean;
}

export function PersonRow({
  userId,
  avatarSize = PERSON_AVATAR_SIZE,
  showsStatus = true,
  ...rowProps
}: PersonRowProps) {
  const { t } = useTranslation();
  const profile = useProfile(userId);
  const name = profile?.displayName ?? t('chat.unknownUser');
  return (
    <ListRow
      {...rowProps}
      title={name}
      leading={
        <Avatar
          id={userId}
          name={name}
          photoId={profile?.avatarId}
          status={showsStatus && !profile?.deleted ? profile?.status : undefined}
          size={avatarSize}
        />
      }
    />
  );
}

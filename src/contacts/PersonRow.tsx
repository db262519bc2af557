import { useTranslation } from 'react-i18next';

import { Avatar } from '../components/Avatar';
import { ListRow, type ListRowProps } from '../components/ListRow';
import { useProfile } from '../users/useProfiles';

export const PERSON_AVATAR_SIZE = 44;

interface PersonRowProps extends Omit<ListRowProps, 'title' | 'leading' | 'icon'> {
  userId: string;
}

export function PersonRow({ userId, ...rowProps }: PersonRowProps) {
  const { t } = useTranslation();
  const name = useProfile(userId)?.displayName ?? t('chat.unknownUser');
  return (
    <ListRow
      {...rowProps}
      title={name}
      leading={<Avatar id={userId} name={name} size={PERSON_AVATAR_SIZE} />}
    />
  );
}

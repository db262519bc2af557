import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { useSetAvatar } from '../account/useAccountMutations';
import { IconCircle } from '../components/IconCircle';
import { EditablePhoto } from '../media/EditablePhoto';
import { useCurrentUser } from '../state/useSession';
import { Avatar } from '../users/Avatar';

interface ProfilePhotoButtonProps {
  size: number;
  /** The name for the initial, while it differs from the saved one. */
  name?: string;
}

export function ProfilePhotoButton({ size, name }: ProfilePhotoButtonProps) {
  const { t } = useTranslation();
  const { id, avatarId, displayName } = useCurrentUser();
  const setAvatar = useSetAvatar();
  const shownName = name ?? displayName;
  return (
    <EditablePhoto
      label={t('media.photo.profile')}
      hasPhoto={Boolean(avatarId)}
      mutation={setAvatar}
    >
      {shownName || avatarId ? (
        <Avatar id={id} name={shownName} photoId={avatarId} size={size} />
      ) : (
        <IconCircle icon={UserRound} size={size} />
      )}
    </EditablePhoto>
  );
}

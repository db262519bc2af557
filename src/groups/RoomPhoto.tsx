import { useTranslation } from 'react-i18next';

import type { Room } from '../api/types';
import { EditablePhoto } from '../media/EditablePhoto';
import { RoomAvatar } from '../rooms/RoomAvatar';
import { useSetRoomPhoto } from '../rooms/useRoomMutations';
import { SUMMARY_AVATAR_SIZE } from '../users/IdentitySummary';
import { canManageGroup } from './membership';

interface RoomPhotoProps {
  room: Room;
  title: string;
}

/** A room's large avatar, whose photo a group admin can change. */
export function RoomPhoto({ room, title }: RoomPhotoProps) {
  const { t } = useTranslation();
  const setPhoto = useSetRoomPhoto(room.id);
  const avatar = <RoomAvatar room={room} title={title} size={SUMMARY_AVATAR_SIZE} />;
  if (!canManageGroup(room)) return avatar;
  return (
    <EditablePhoto
      label={t('media.photo.group')}
      hasPhoto={Boolean(room.photoId)}
      mutation={setPhoto}
    >
      {avatar}
    </EditablePhoto>
  );
}

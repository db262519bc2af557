import type { Room } from '../api/types';
import { Avatar } from '../users/Avatar';
import { useProfile } from '../users/useProfiles';

interface RoomAvatarProps {
  room: Room;
  title: string;
  size?: number;
}

export function RoomAvatar({ room, title, size }: RoomAvatarProps) {
  const peer = useProfile(room.peerId);
  return (
    <Avatar
      id={room.peerId ?? room.id}
      name={title}
      kind={room.type === 'group' ? 'group' : 'person'}
      photoId={room.photoId ?? peer?.avatarId}
      status={peer?.deleted ? undefined : peer?.status}
      size={size}
    />
  );
}

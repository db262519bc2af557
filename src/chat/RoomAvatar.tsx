import type { Room } from '../api/types';
import { Avatar } from '../components/Avatar';

interface RoomAvatarProps {
  room: Room;
  title: string;
  size?: number;
}

export function RoomAvatar({ room, title, size }: RoomAvatarProps) {
  const kind = room.type === 'group' ? 'group' : 'person';
  return <Avatar id={room.peerId ?? room.id} name={title} kind={kind} size={size} />;
}

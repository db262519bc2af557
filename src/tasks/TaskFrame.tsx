import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { RecordType } from '../api/types';
import { CardSummary } from '../cards/CardSummary';
import { ListCard } from '../cards/ListCard';
import { useRoomTitle } from '../rooms/useRoomTitle';
import { useUserNames } from '../users/useUserNames';

interface TaskFrameProps {
  type: RecordType;
  roomId: string;
  senderId: string;
  /** The message at which a press opens the room. */
  seq?: number;
  title: string;
  badge?: ReactNode;
  children: ReactNode;
}

export function TaskFrame({ type, roomId, senderId, seq, title, badge, children }: TaskFrameProps) {
  const navigation = useNavigation();
  const senderName = useUserNames().getName(senderId);
  const roomTitle = useRoomTitle(roomId);
  const subtitle =
    roomTitle === senderName || !roomTitle ? senderName : `${senderName} · ${roomTitle}`;
  return (
    <ListCard label={title}>
      <CardSummary
        type={type}
        badge={badge}
        title={title}
        subtitle={subtitle}
        onPress={() => navigation.navigate('Room', { roomId, seq })}
      />
      {children}
    </ListCard>
  );
}

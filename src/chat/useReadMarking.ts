import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Message, Room } from '../api/types';
import { useIsAppActive } from '../components/useIsAppActive';
import { useMarkRead } from '../rooms/useRooms';

/** Marks `room` read while it is on screen and `messages` holds its newest message. */
export function useReadMarking(room: Room, messages: Message[] | undefined): void {
  const markRead = useMarkRead(room.id);
  const isFocused = useIsFocused();
  const isForeground = useIsAppActive();
  const newestSeq = room.lastMessage?.seq ?? 0;
  const isNewestLoaded = (messages?.[messages.length - 1]?.seq ?? 0) >= newestSeq;

  useEffect(() => {
    if (isFocused && isForeground && isNewestLoaded) markRead();
  }, [isFocused, isForeground, isNewestLoaded, newestSeq, markRead]);
}

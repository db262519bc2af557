import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { Message, Room } from '../api/types';
import { useMarkRead } from '../rooms/useRooms';
import { useIsForeground } from './useIsForeground';

/** Marks `room` read while it is on screen and `messages` holds its newest message. */
export function useReadMarking(room: Room, messages: Message[] | undefined): void {
  const markRead = useMarkRead(room.id);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const newestSeq = room.lastMessage?.seq ?? 0;
  const isNewestLoaded = (messages?.[messages.length - 1]?.seq ?? 0) >= newestSeq;

  useEffect(() => {
    if (isFocused && isForeground && isNewestLoaded) markRead();
  }, [isFocused, isForeground, isNewestLoaded, newestSeq, markRead]);
}

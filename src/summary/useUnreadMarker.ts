import { useEffect, useState } from 'react';

import type { Room } from '../api/types';
import type { UnreadMarker } from '../messages/timelineRows';
import { useAppDispatch } from '../state/hooks';
import { roomOpened } from './unreadMarkersSlice';

/** Returns what was unread on mount, and records it for summaries, since the room then gets read. */
export function useUnreadMarker({ id: roomId, lastReadSeq, unreadCount }: Room): UnreadMarker {
  const dispatch = useAppDispatch();
  const [marker] = useState({ lastReadSeq, unreadCount });
  useEffect(() => {
    dispatch(roomOpened({ roomId, marker }));
  }, [dispatch, roomId, marker]);
  return marker;
}

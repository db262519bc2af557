import { useEffect } from 'react';

import { useAppDispatch } from '../state/hooks';
import { roomClosed, roomOpened } from './pushSlice';

/** Suppresses the notifications of `roomId` while the app is in the foreground. */
export function useOpenRoom(roomId: string | undefined) {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!roomId) {
      return undefined;
    }
    dispatch(roomOpened(roomId));
    return () => void dispatch(roomClosed(roomId));
  }, [dispatch, roomId]);
}

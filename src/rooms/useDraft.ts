import { useCallback } from 'react';

import { draftChanged } from '../state/draftsSlice';
import { useAppDispatch, useAppSelector } from '../state/hooks';

/** Returns the room's unsent composer text, which survives a restart, and its setter. */
export function useDraft(roomId: string): [text: string, setText: (text: string) => void] {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.drafts[roomId] ?? '');
  const setText = useCallback(
    (text: string) => void dispatch(draftChanged({ roomId, text })),
    [dispatch, roomId]
  );
  return [draft, setText];
}

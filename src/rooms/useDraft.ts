import { useCallback } from 'react';

import { draftChanged, EMPTY_DRAFT, type Draft } from '../state/draftsSlice';
import { useAppDispatch, useAppSelector } from '../state/hooks';

/** Returns the room's unsent message, which survives a restart, and a function that edits it. */
export function useDraft(
  roomId: string
): [draft: Draft, updateDraft: (changes: Partial<Draft>) => void] {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => state.drafts[roomId] ?? EMPTY_DRAFT);
  const updateDraft = useCallback(
    (changes: Partial<Draft>) => void dispatch(draftChanged({ roomId, ...changes })),
    [dispatch, roomId]
  );
  return [draft, updateDraft];
}

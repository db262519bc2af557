import { shallowEqual } from 'react-redux';

import { selectQueuedMessages } from '../outbox/useOutbox';
import type { RootState } from '../services/store';
import { useAppSelector } from '../state/hooks';

/**
 * Returns the draft and the queued messages for a room's row in the chat list. Both are empty while
 * that room covers the list, so that typing and sending do not render the row.
 */
export function useUnsentContent(roomId: string) {
  const isOpen = (state: RootState) => state.push.openRoomId === roomId;
  const draft = useAppSelector(state => (isOpen(state) ? '' : (state.drafts[roomId]?.text ?? '')));
  const queuedMessages = useAppSelector(
    state => (isOpen(state) ? [] : selectQueuedMessages(state, roomId)),
    shallowEqual
  );
  return { draft, queuedMessages };
}

import { shallowEqual } from 'react-redux';

import type { Room } from '../api/types';
import { selectQueuedMessages } from '../outbox/useOutbox';
import { useRooms } from '../rooms/useRooms';
import type { RootState } from '../services/store';
import { useAppSelector } from '../state/hooks';

function isListed(state: RootState, { id, type, lastMessage }: Room): boolean {
  if (type === 'group' || lastMessage) return true;
  return Boolean(state.drafts[id]?.text.trim()) || selectQueuedMessages(state, id).length > 0;
}

/** Returns the user's rooms, less the direct rooms in which nothing has been written. */
export function useListedRooms() {
  const rooms = useRooms();
  const data = useAppSelector(
    state => rooms.data?.filter(room => isListed(state, room)),
    shallowEqual
  );
  return { ...rooms, data };
}

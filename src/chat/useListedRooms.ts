import { shallowEqual } from 'react-redux';

import { useRooms } from '../rooms/useRooms';
import type { RootState } from '../services/store';
import { useAppSelector } from '../state/hooks';

function selectRoomIdsWithUnsentText({ drafts, outbox }: RootState): string[] {
  return [
    ...Object.keys(drafts).filter(roomId => drafts[roomId]?.text.trim()),
    ...outbox.filter(entry => entry.kind === 'message').map(entry => entry.roomId),
  ];
}

/** Returns the user's rooms, less the direct rooms in which nothing has been written. */
export function useListedRooms() {
  const rooms = useRooms();
  const unsentRoomIds = useAppSelector(selectRoomIdsWithUnsentText, shallowEqual);
  const data = rooms.data?.filter(
    room => room.type === 'group' || room.lastMessage || unsentRoomIds.includes(room.id)
  );
  return { ...rooms, data };
}

import { useCallback, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { createRoomNotFoundError } from '../api/errors';
import type { Member, Room } from '../api/types';
import { sortRooms } from '../cache/overview';
import { useOverview, useRoomCollection, type CachedQuery } from '../cache/useCachedQuery';
import { applyConfirmations, selectConfirmations } from '../outbox/confirmations';
import { useAppSelector } from '../state/hooks';
import { useServices } from '../state/ServicesContext';
import { applyReadMarker, markRoomRead, selectReadMarker, selectReadMarkers } from './readMarkers';

/** Returns the rooms with the most recent activity first. */
export function useRooms(): CachedQuery<Room[]> {
  const { data: rooms, ...status } = useOverview(overview => overview.rooms);
  const markers = useAppSelector(selectReadMarkers, shallowEqual);
  const confirmations = useAppSelector(selectConfirmations, shallowEqual);
  const data = useMemo(
    () =>
      rooms &&
      sortRooms(rooms).map(room =>
        applyReadMarker(
          applyConfirmations(room, confirmations),
          markers.find(({ roomId }) => roomId === room.id)
        )
      ),
    [rooms, markers, confirmations]
  );
  return { ...status, data };
}

/** Returns one room, or the error `room_not_found` when the user is not a member. */
export function useRoom(roomId: string): CachedQuery<Room> {
  const { data: room, error, refetch } = useOverview(overview => overview.rooms[roomId] ?? null);
  const marker = useAppSelector(state => selectReadMarker(state, roomId));
  const confirmations = useAppSelector(selectConfirmations, shallowEqual);
  return useMemo(
    () => ({
      data: room ? applyReadMarker(applyConfirmations(room, confirmations), marker) : undefined,
      error: room === null ? createRoomNotFoundError(roomId) : error,
      refetch,
    }),
    [room, marker, confirmations, roomId, error, refetch]
  );
}

/** Returns the members, longest-standing first. */
export function useMembers(roomId: string): CachedQuery<Member[]> {
  return useRoomCollection(roomId, 'members', list => list.members);
}

/** Returns a function that marks the room as read at once, and on the server when online. */
export function useMarkRead(roomId: string): () => void {
  const { store, cache } = useServices();
  return useCallback(() => markRoomRead(store, cache, roomId), [store, cache, roomId]);
}

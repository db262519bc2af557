import { useQuery } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';

import type { ApiError } from '../api/errors';
import type { Message } from '../api/types';
import { loadKeys, queryKeys } from '../cache/cache';
import { useOverview, type CachedQuery } from '../cache/useCachedQuery';
import { useQueryState } from '../cache/useFetchedQuery';
import { readMarkersFetched } from '../realtime/activitySlice';
import type { RootState } from '../services/store';
import { useAppSelector } from '../state/hooks';
import { useServices } from '../state/ServicesContext';

function selectReaderIds({ activity }: RootState, { roomId, seq, senderId, createdAt }: Message) {
  const createdAtMs = Date.parse(createdAt);
  return Object.values(activity.readMarkers[roomId] ?? {})
    .filter(
      marker =>
        marker.seq >= seq &&
        marker.userId !== senderId &&
        Date.parse(marker.joinedAt) <= createdAtMs
    )
    .map(({ userId }) => userId);
}

/** Fetches the room's markers once. `read:update` then keeps them current until they are invalidated. */
function useReadMarkerLoad(roomId: string, notifyOnChangeProps?: []) {
  const { session, cache, store } = useServices();
  return useQuery<true, ApiError>({
    queryKey: queryKeys.load(loadKeys.readMarkers(roomId)),
    async queryFn() {
      const { markers, users } = await session.getEngine().api.rooms.listReadMarkers(roomId);
      cache.addProfiles(users);
      store.dispatch(readMarkersFetched({ roomId, markers }));
      return true as const;
    },
    staleTime: Infinity,
    notifyOnChangeProps,
  });
}

/** Counts the readers of `message` among the markers already received, without a request. */
function useKnownReadCount(message: Message): number {
  return useAppSelector(state => selectReaderIds(state, message).length);
}

/** Reports whether a room's last message has a reader, by the room list or a later event. */
export function useIsLastMessageRead(message: Message): boolean {
  const { data: wasRead } = useOverview(({ readMessageIds = [] }) =>
    readMessageIds.includes(message.id)
  );
  return useKnownReadCount(message) > 0 || Boolean(wasRead);
}

/** Returns how many members have read `message`. Only a change of that number causes a render. */
export function useReadCount(message: Message): number {
  useReadMarkerLoad(message.roomId, []);
  return useKnownReadCount(message);
}

export function useReaderIds(message: Message): CachedQuery<string[]> {
  const { data: isLoaded, ...status } = useQueryState(useReadMarkerLoad(message.roomId));
  const readerIds = useAppSelector(state => selectReaderIds(state, message), shallowEqual);
  return { ...status, data: isLoaded && readerIds };
}

import { keepPreviousData } from '@tanstack/react-query';

import type { Schemas } from '../api/types';
import { useOverview, type CachedQuery } from '../cache/useCachedQuery';
import { useDebouncedQuery } from '../cache/useDebouncedQuery';
import { useFetchedQuery, useRefetchWhenOutdated } from '../cache/useFetchedQuery';

const EMPTY_RESULT: Schemas['SearchResultList'] = { results: [], hasMore: false };

interface RoomSearch extends CachedQuery<Schemas['SearchResultList']> {
  /** Whether `data`, if any, belongs to an earlier query. */
  isSearching: boolean;
}

/** Searches the room's notes, album names and captions once the user pauses typing. */
export function useRoomSearch(roomId: string, input: string): RoomSearch {
  const typedQuery = input.trim();
  const query = useDebouncedQuery(typedQuery);
  const { data: roomSeq = 0 } = useOverview(overview => overview.rooms[roomId]?.seq ?? 0);
  const { data, error, refetch } = useFetchedQuery(
    ['search', roomId, query],
    async ({ api }) => ({
      query,
      roomSeq,
      list: query ? await api.rooms.search(roomId, { query }) : undefined,
    }),
    { placeholderData: keepPreviousData }
  );
  useRefetchWhenOutdated(data?.roomSeq, roomSeq, refetch);

  return typedQuery
    ? { data: data?.list, error, refetch, isSearching: !error && data?.query !== typedQuery }
    : { data: EMPTY_RESULT, error: null, refetch, isSearching: false };
}

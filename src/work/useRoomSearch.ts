import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Schemas } from '../api/types';
import { useOverview, type CachedQuery } from '../cache/useCachedQuery';
import { useFetchedQuery, useRefetchWhenOutdated } from '../cache/useFetchedQuery';

export const SEARCH_DELAY_MS = 250;

const EMPTY_RESULT: Schemas['SearchResultList'] = { results: [], hasMore: false };

interface RoomSearch extends CachedQuery<Schemas['SearchResultList']> {
  /** Whether `data`, if any, belongs to an earlier query. */
  isSearching: boolean;
}

function useDebouncedValue(value: string): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

/** Searches the room's notes, album names and captions once the user pauses typing. */
export function useRoomSearch(roomId: string, input: string): RoomSearch {
  const typedQuery = input.trim();
  const query = useDebouncedValue(typedQuery);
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

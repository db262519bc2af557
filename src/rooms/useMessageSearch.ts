import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ApiError } from '../api/errors';
import type { Message, Schemas } from '../api/types';
import { loadKeys, queryKeys } from '../cache/cache';
import type { CachedQuery } from '../cache/useCachedQuery';
import { useDebouncedQuery } from '../cache/useDebouncedQuery';
import { useQueryState } from '../cache/useFetchedQuery';
import { useNextPage, type NextPage } from '../cache/useNextPage';
import { useServices } from '../state/ServicesContext';

export type MessageSearchResult = Schemas['MessageMatch'] & { message: Message };

interface Page {
  /** Absent for a blank query, which is not sent. */
  results?: MessageSearchResult[];
  nextCursor?: string;
}

interface MessageSearch extends CachedQuery<MessageSearchResult[]>, NextPage {
  /** Whether `data`, if any, belongs to an earlier query. */
  isSearching: boolean;
}

const NO_RESULTS: MessageSearchResult[] = [];

/** Searches messages, newest first, once the user pauses typing. Without `roomId`, in every room. */
export function useMessageSearch(input: string, roomId?: string): MessageSearch {
  const { session, cache } = useServices();
  const typedQuery = input.trim();
  const query = useDebouncedQuery(typedQuery);
  const search = useInfiniteQuery<Page, ApiError, InfiniteData<Page>, QueryKey, string | undefined>(
    {
      queryKey: queryKeys.load([...loadKeys.messageSearch, roomId, query]),
      async queryFn({ pageParam: cursor }) {
        if (!query) {
          return {};
        }
        const { messages, matches, users, nextCursor } = await session
          .getEngine()
          .api.messages.search({ query, roomId, cursor });
        cache.addProfiles(users);
        const results = messages.flatMap((message, index) => {
          const match = matches[index];
          return match ? [{ ...match, message }] : [];
        });
        return { results, nextCursor };
      },
      initialPageParam: undefined,
      getNextPageParam: page => page.nextCursor,
      placeholderData: keepPreviousData,
      gcTime: 0,
      structuralSharing: true,
    }
  );
  const nextPage = useNextPage(search);
  const { data, error, refetch } = useQueryState(search);
  const results = useMemo(
    () => data?.pages[0]?.results && data.pages.flatMap(page => page.results ?? []),
    [data]
  );
  const isSearching = query !== typedQuery || search.isPlaceholderData || search.isPending;

  return typedQuery
    ? { ...nextPage, data: results, error, refetch, isSearching }
    : { ...nextPage, hasMore: false, data: NO_RESULTS, error: null, refetch, isSearching: false };
}

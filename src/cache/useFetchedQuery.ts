import {
  useQuery,
  type QueryKey,
  type RefetchOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { isTransientError, type ApiError } from '../api/errors';
import type { Engine } from '../session/engine';
import { useServices } from '../state/ServicesContext';
import { queryKeys } from './cache';
import type { CachedQuery } from './useCachedQuery';

interface QueryResult<Data> {
  data: Data | undefined;
  error: ApiError | null;
  refetch(options: RefetchOptions): Promise<unknown>;
}

/** Keeps earlier data through a transient failure. A refusal, as after a deletion, hides it. */
export function useQueryState<Data>({
  data,
  error,
  refetch,
}: QueryResult<Data>): CachedQuery<Data> {
  const shownData = error && !isTransientError(error) ? undefined : data;
  return {
    data: shownData,
    error: shownData === undefined ? error : null,
    refetch: useCallback(() => void refetch({ cancelRefetch: false }), [refetch]),
  };
}

/** Fetches a value that follows no log, on mount and on each reconnect. It is not stored. */
export function useFetchedQuery<Data>(
  dataKey: QueryKey,
  fetchData: (engine: Engine) => Promise<Data>,
  options: Omit<UseQueryOptions<Data, ApiError>, 'queryKey' | 'queryFn'> = {}
): CachedQuery<Data> {
  const { session } = useServices();
  return useQueryState(
    useQuery<Data, ApiError>({
      queryKey: queryKeys.load(dataKey),
      queryFn: async () => fetchData(session.getEngine()),
      gcTime: 0,
      ...options,
    })
  );
}

/** Calls `refetch` whenever a fetched value's `version` is lower than `latestVersion`. */
export function useRefetchWhenOutdated(
  version: number | undefined,
  latestVersion: number,
  refetch: () => void
) {
  useEffect(() => {
    if (version !== undefined && version < latestVersion) {
      refetch();
    }
  }, [version, latestVersion, refetch]);
}

import { skipToken, useQuery, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { ApiError } from '../api/errors';
import { useServices } from '../state/ServicesContext';
import { queryKeys } from './cache';
import type { Overview, UserLists } from './overview';
import type { CollectionName, RoomCollections } from './roomCollections';

/** With neither `data` nor `error`, the first load is in progress. */
export interface CachedQuery<Data> {
  data: Data | undefined;
  /** Why the first load failed. Always null while there is data to show. */
  error: ApiError | null;
  refetch(): void;
}

/**
 * Reads a cached value, and calls `load` while there is none. Only the sync engine writes the
 * value: a query function's result would overwrite the changes that arrived during its request.
 */
export function useCachedQuery<Value, Data>(
  queryKey: QueryKey,
  load: () => Promise<void>,
  select: (value: Value) => Data,
  loadKey = queryKey
): CachedQuery<Data> {
  const { data } = useQuery<Value, ApiError, Data>({ queryKey, queryFn: skipToken, select });
  const { error, refetch } = useQuery<null, ApiError>({
    queryKey: queryKeys.load(loadKey),
    queryFn: () => load().then(() => null),
    enabled: data === undefined,
    gcTime: 0,
  });
  return {
    data,
    error: data === undefined ? error : null,
    refetch: useCallback(() => void refetch(), [refetch]),
  };
}

/** Reads a part of the overview. `select` must not return undefined. */
export function useOverview<Data>(select: (overview: Overview) => Data): CachedQuery<Data> {
  const { session } = useServices();
  return useCachedQuery(
    queryKeys.overview,
    async () => session.getEngine().sync.loadOverview(),
    select
  );
}

export function useUserList<Name extends keyof UserLists>(
  name: Name
): CachedQuery<UserLists[Name]> {
  const { session } = useServices();
  return useCachedQuery(
    queryKeys.overview,
    async () => session.getEngine().sync.loadUserList(name),
    (lists: UserLists) => lists[name],
    [name]
  );
}

export function useRoomCollection<Name extends CollectionName, Data>(
  roomId: string,
  name: Name,
  select: (value: RoomCollections[Name]) => Data
): CachedQuery<Data> {
  const { session } = useServices();
  return useCachedQuery(
    queryKeys.collection(roomId, name),
    async () => session.getEngine().sync.loadCollection(roomId, name),
    select
  );
}

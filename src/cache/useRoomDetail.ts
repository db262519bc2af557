import { skipToken, useQuery } from '@tanstack/react-query';

import type { ApiError } from '../api/errors';
import { useServices } from '../state/ServicesContext';
import { queryKeys } from './cache';
import type { DetailName, RoomDetails } from './roomDetails';
import type { CachedQuery } from './useCachedQuery';
import { useQueryState } from './useFetchedQuery';

type Summaries = { id: string; version: number }[];

/** Returns the version that `summaries` has for `id`: 0 without them, and Infinity once it is removed. */
function getListedVersion(summaries: Summaries | undefined, id: string): number {
  return summaries ? (summaries.find(summary => summary.id === id)?.version ?? Infinity) : 0;
}

/** Reads a cached note or album, and fetches it while it is missing or older than in `summaries`. */
export function useRoomDetail<Name extends DetailName>(
  roomId: string,
  name: Name,
  id: string,
  summaries: Summaries | undefined
): CachedQuery<RoomDetails[Name]> {
  const { session } = useServices();
  const queryKey = queryKeys.detail(roomId, name, id);
  const { data } = useQuery<RoomDetails[Name]>({ queryKey, queryFn: skipToken });
  const requiredVersion = data ? getListedVersion(summaries, id) : 0;
  const { error, refetch } = useQuery<null, ApiError>({
    queryKey: queryKeys.load([...queryKey, requiredVersion]),
    async queryFn() {
      await session.getEngine().sync.fetchDetail(roomId, name, id);
      return null;
    },
    enabled: !data || data.version < requiredVersion,
    gcTime: 0,
  });
  return useQueryState({ data, error, refetch });
}

import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import type { ApiError } from '../api/errors';
import type { Confirmation, Schemas } from '../api/types';
import { queryKeys } from '../cache/cache';
import { useOverview, type CachedQuery } from '../cache/useCachedQuery';
import { useServices } from '../state/ServicesContext';

/**
 * Returns the recipients of an important message, unconfirmed first. The room's log holds only the
 * counts, so the list is fetched again whenever that log passes the list's `seq`.
 */
export function useConfirmations(roomId: string, messageId: string): CachedQuery<Confirmation[]> {
  const { session, cache } = useServices();
  const { data: roomSeq = 0 } = useOverview(overview => overview.rooms[roomId]?.seq ?? 0);
  const {
    data: list,
    error,
    refetch,
  } = useQuery<Schemas['ConfirmationList'], ApiError>({
    queryKey: queryKeys.load(['confirmations', messageId]),
    async queryFn() {
      const result = await session.getEngine().api.messages.listConfirmations(messageId);
      cache.addProfiles(result.users);
      return result;
    },
  });
  const listSeq = list?.seq;
  useEffect(() => {
    if (listSeq !== undefined && listSeq < roomSeq) {
      void refetch({ cancelRefetch: false });
    }
  }, [listSeq, roomSeq, refetch]);

  return {
    data: list?.confirmations,
    error: list ? null : error,
    refetch: useCallback(() => void refetch(), [refetch]),
  };
}

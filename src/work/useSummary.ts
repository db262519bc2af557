import { useQueryClient } from '@tanstack/react-query';

import type { Schemas, Summary, SummaryStatus } from '../api/types';
import { queryKeys } from '../cache/cache';
import type { CachedQuery } from '../cache/useCachedQuery';
import { useFetchedQuery } from '../cache/useFetchedQuery';
import { useEngineMutation, type Mutation } from '../state/useMutations';
import { getTimeZone } from './timeZone';

function getStatusKey(roomId: string) {
  return ['summaryStatus', roomId];
}

/** Returns the user's quota and their latest summary of the room. */
export function useSummaryStatus(roomId: string): CachedQuery<SummaryStatus> {
  return useFetchedQuery(getStatusKey(roomId), ({ api }) => api.summaries.getStatus(roomId));
}

export function useCreateSummary(
  roomId: string
): Mutation<Omit<Schemas['SummaryRequest'], 'timeZone'>, Summary> {
  const queryClient = useQueryClient();
  return useEngineMutation(async ({ api }, body) => {
    try {
      return await api.summaries.create(roomId, { ...body, timeZone: getTimeZone() });
    } finally {
      await queryClient.invalidateQueries({ queryKey: queryKeys.load(getStatusKey(roomId)) });
    }
  });
}

import type { Confirmation } from '../api/types';
import { useOverview, type CachedQuery } from '../cache/useCachedQuery';
import { useFetchedQuery, useRefetchWhenOutdated } from '../cache/useFetchedQuery';
import { useServices } from '../state/ServicesContext';

/**
 * Returns the recipients of an important message, unconfirmed first. The room's log holds only the
 * counts, so the list is fetched again whenever that log passes the list's `seq`.
 */
export function useConfirmations(roomId: string, messageId: string): CachedQuery<Confirmation[]> {
  const { cache } = useServices();
  const { data: roomSeq = 0 } = useOverview(overview => overview.rooms[roomId]?.seq ?? 0);
  const { data: list, ...status } = useFetchedQuery(
    ['confirmations', messageId],
    async ({ api }) => {
      const result = await api.messages.listConfirmations(messageId);
      cache.addProfiles(result.users);
      return result;
    },
    { gcTime: Infinity }
  );
  useRefetchWhenOutdated(list?.seq, roomSeq, status.refetch);
  return { ...status, data: list?.confirmations };
}

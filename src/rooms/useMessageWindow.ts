import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { queryKeys } from '../cache/cache';
import type { MessageHistory } from '../cache/messageHistory';
import { useServices } from '../state/ServicesContext';
import { useEngineMutation } from '../state/useMutations';

/** Returns the old range of messages that the user jumped to, if any. It closes on unmount. */
export function useMessageWindow(roomId: string) {
  const { session } = useServices();
  const { data: range } = useQuery<MessageHistory>({
    queryKey: queryKeys.collection(roomId, 'window'),
    queryFn: skipToken,
  });
  const { mutateAsync, isIdle, isPending } = useEngineMutation<number, void>(
    async ({ sync }, seq) => {
      await sync.loadOverview();
      await sync.getRoomSync(roomId).jumpToSeq(seq);
    }
  );
  const returnToLatest = useCallback(
    () => session.findEngine()?.sync.getRoomSync(roomId).closeWindow(),
    [session, roomId]
  );
  useEffect(() => returnToLatest, [returnToLatest]);

  // A screen that has not jumped ignores the range of another screen of the same room.
  return {
    range: isIdle ? undefined : range,
    jumpTo: mutateAsync,
    isJumping: isPending,
    returnToLatest,
  };
}

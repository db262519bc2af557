import { useCallback } from 'react';

import type { RoomSync } from '../realtime/roomSync';
import { useEngineMutation } from '../state/useMutations';

/** Returns a `load` that runs `loadPage` while `hasPage`, one request at a time. */
export function usePageLoader(
  roomId: string,
  hasPage: boolean,
  loadPage: (roomSync: RoomSync) => Promise<void>
) {
  const { mutate, isPending, error } = useEngineMutation<void, void>(({ sync }) =>
    loadPage(sync.getRoomSync(roomId))
  );
  const load = useCallback(() => {
    if (hasPage && !isPending) {
      mutate();
    }
  }, [hasPage, isPending, mutate]);
  return { load, isLoading: isPending, error };
}

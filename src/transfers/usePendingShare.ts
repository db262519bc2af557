import { useCallback } from 'react';

import { useAppSelector } from '../state/hooks';
import { useServices } from '../state/ServicesContext';
import { selectSessionStatus } from '../state/sessionSlice';
import type { IncomingShare } from './transfersSlice';

export type { IncomingShare };

/** Returns the oldest share whose rooms the signed-in user has yet to choose. */
export function usePendingShare(): IncomingShare | undefined {
  return useAppSelector(state =>
    selectSessionStatus(state) === 'signedIn' ? state.transfers.incomingShare : undefined
  );
}

/** Returns a function that deletes a share and its files, once it is queued or cancelled. */
export function useDismissShare(): (shareId: string) => void {
  const { session } = useServices();
  return useCallback(
    shareId => session.findEngine()?.shareReceiver.dismissShare(shareId),
    [session]
  );
}

import { isLive } from '../calls/callSlice';
import { useAppSelector } from '../state/hooks';

/** Reports whether a call holds the device's audio session, also while it rings. */
export function useIsInCall(): boolean {
  return useAppSelector(state => isLive(state.call.current));
}

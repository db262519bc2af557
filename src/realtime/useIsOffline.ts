import { useAppSelector } from '../state/hooks';

/** Reports whether the server has been unreachable for longer than the grace period. */
export function useIsOffline(): boolean {
  return useAppSelector(state => state.device.isOffline);
}

import { useSyncExternalStore } from 'react';

import { subscribeToAppState } from './useIsForeground';

function getStartOfToday(): number {
  return new Date().setHours(0, 0, 0, 0);
}

/** Returns the local midnight of today, read again whenever the app returns to the foreground. */
export function useToday(): Date {
  return new Date(useSyncExternalStore(subscribeToAppState, getStartOfToday));
}

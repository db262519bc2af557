import { useSyncExternalStore } from 'react';

import { subscribeToAppState } from './useIsAppActive';

function getStartOfToday(): number {
  return new Date().setHours(0, 0, 0, 0);
}

/** Timers do not run in a suspended app, so a change of the app state also restarts the timer. */
function subscribeToDayChange(onChange: () => void): () => void {
  let timer = startMidnightTimer();
  const unsubscribe = subscribeToAppState(notifyAndRestart);

  function startMidnightTimer(): ReturnType<typeof setTimeout> {
    return setTimeout(notifyAndRestart, new Date().setHours(24, 0, 0, 0) - Date.now());
  }

  function notifyAndRestart() {
    clearTimeout(timer);
    timer = startMidnightTimer();
    onChange();
  }

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Returns the start of the local day, read again at midnight and on a return to the foreground. */
export function useToday(): Date {
  return new Date(useSyncExternalStore(subscribeToDayChange, getStartOfToday));
}

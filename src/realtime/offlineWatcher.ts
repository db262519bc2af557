import type { AppStore, RootState } from '../services/store';
import { offlineStatusChanged } from '../state/deviceSlice';
import { selectSessionStatus } from '../state/sessionSlice';

/** The system drops the socket of a suspended app, and a weak signal is slow to restore it. */
const RESUME_GRACE_FACTOR = 4;

function selectIsDisconnected(state: RootState): boolean {
  const { isNetworkOnline, isSocketConnected } = state.device;
  return !isNetworkOnline || (selectSessionStatus(state) === 'signedIn' && !isSocketConnected);
}

/** Sets `isOffline` once the app has been disconnected for `gracePeriodMs`. */
export function watchOfflineStatus(store: AppStore, gracePeriodMs: number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDisconnected = false;

  function reportOffline() {
    // A status set in the background would flash on the return, before its grace period starts.
    if (store.getState().device.isForeground) {
      store.dispatch(offlineStatusChanged(true));
    }
  }

  function updateStatus(delayMs = gracePeriodMs) {
    clearTimeout(timer);
    if (isDisconnected) {
      timer = setTimeout(reportOffline, delayMs);
    } else {
      store.dispatch(offlineStatusChanged(false));
    }
  }

  const unsubscribe = store.subscribe(() => {
    if (selectIsDisconnected(store.getState()) !== isDisconnected) {
      isDisconnected = !isDisconnected;
      updateStatus();
    }
  });

  return {
    /** Gives the socket time to reconnect, as after a return from the background. */
    resetGracePeriod() {
      if (store.getState().device.isNetworkOnline) {
        store.dispatch(offlineStatusChanged(false));
        updateStatus(gracePeriodMs * RESUME_GRACE_FACTOR);
      } else {
        updateStatus();
      }
    },
    stop() {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}

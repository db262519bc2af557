import { offlineStatusChanged } from '../state/deviceSlice';
import { selectSessionStatus } from '../state/sessionSlice';
import type { AppStore, RootState } from '../state/store';

function selectIsDisconnected(state: RootState): boolean {
  const { isNetworkOnline, isSocketConnected } = state.device;
  return !isNetworkOnline || (selectSessionStatus(state) === 'signedIn' && !isSocketConnected);
}

/** Sets `isOffline` once the app has been disconnected for `gracePeriodMs`. */
export function watchOfflineStatus(store: AppStore, gracePeriodMs: number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isDisconnected = false;

  function updateStatus() {
    clearTimeout(timer);
    if (isDisconnected) {
      timer = setTimeout(() => store.dispatch(offlineStatusChanged(true)), gracePeriodMs);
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
        updateStatus();
      }
    },
    stop() {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}

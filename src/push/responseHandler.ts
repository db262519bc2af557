import { REQUEST_TIMEOUT_MS } from '../api/client';
import type { NotificationResponseHandler } from '../native/notifications';
import { confirmMessage, selectConfirmations } from '../outbox/confirmations';
import type { Persistence } from '../services/persistence';
import type { AppStore } from '../services/store';
import { watchState } from '../state/watchState';
import { tappedTargetChanged } from './pushSlice';

/** Resolves when no confirmation is queued, the network is down or one request has timed out. */
async function waitForConfirmations(store: AppStore) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = () => {};
  await new Promise<void>(resolve => {
    timer = setTimeout(resolve, REQUEST_TIMEOUT_MS);
    unsubscribe = watchState(
      store,
      state => state.device.isNetworkOnline && selectConfirmations(state).length > 0,
      isSending => isSending || resolve()
    );
  });
  clearTimeout(timer);
  unsubscribe();
}

/** Handles a tap or a Confirm, with or without a mounted UI. */
export function createResponseHandler(
  store: AppStore,
  persistence: Persistence
): NotificationResponseHandler {
  return async ({ action, target }) => {
    if (!store.getState().session.user) {
      return;
    }
    if (action === 'open') {
      store.dispatch(tappedTargetChanged(target));
    } else if (target.messageId) {
      confirmMessage(store, target.roomId, target.messageId);
      await persistence.flushOutbox();
      await waitForConfirmations(store);
    }
  };
}

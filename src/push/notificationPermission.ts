import type { Permissions } from '../native/permissions';
import type { AppStore } from '../services/store';
import { selectSessionStatus } from '../state/sessionSlice';
import { watchState } from '../state/watchState';
import { permissionChecked, permissionRequested } from './pushSlice';

/** Reads the permission with `check`, or prompts for it with `request`, and stores its status. */
export function updatePermission(
  permissions: Permissions,
  store: AppStore,
  method: 'check' | 'request'
) {
  permissions[method]('notifications').then(
    status => store.dispatch(permissionChecked(status)),
    (error: unknown) => console.warn(`the notification permission ${method} failed`, error)
  );
}

/**
 * Prompts once after sign-in, and checks again on each return to the foreground. Returns the
 * function that stops.
 */
export function watchPermission(permissions: Permissions, store: AppStore) {
  return watchState(
    store,
    state => state.device.isForeground && selectSessionStatus(state) === 'signedIn',
    isVisible => {
      if (isVisible) {
        const { hasRequestedPermission } = store.getState().push.history;
        store.dispatch(permissionRequested());
        updatePermission(permissions, store, hasRequestedPermission ? 'check' : 'request');
      }
    }
  );
}

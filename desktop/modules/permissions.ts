import type { PermissionName, Permissions, PermissionStatus } from '../../src/native/permissions';

const statuses: Record<NotificationPermission, PermissionStatus> = {
  default: 'denied',
  denied: 'blocked',
  granted: 'granted',
};

const settingsRequests = new EventTarget();

/** Calls `listener` when the user asks for the site settings. Returns the function that stops. */
export function subscribeToSettingsRequests(listener: () => void): () => void {
  settingsRequests.addEventListener('request', listener);
  return () => settingsRequests.removeEventListener('request', listener);
}

/** Calls `listener` when the notification permission changes. Returns the function that stops. */
export function subscribeToPermissionChanges(listener: () => void): () => void {
  const subscription = new AbortController();
  navigator.permissions.query({ name: 'notifications' }).then(
    status => status.addEventListener('change', listener, { signal: subscription.signal }),
    (error: unknown) => console.warn('the notification permission cannot be observed', error)
  );
  return () => subscription.abort();
}

/** Photos come from the browser's file chooser, which needs no permission. */
export function getPermissionStatus(name: PermissionName): PermissionStatus {
  if (name !== 'notifications') {
    return 'granted';
  }
  return 'Notification' in window ? statuses[Notification.permission] : 'unavailable';
}

async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  if (getPermissionStatus(name) === 'denied') {
    await Notification.requestPermission();
  }
  return getPermissionStatus(name);
}

export const permissions: Permissions = {
  check: async name => getPermissionStatus(name),
  request: requestPermission,
  async openSettings(name) {
    // Firefox and Safari prompt only after a click, so the first prompt may never have appeared.
    if (getPermissionStatus(name) === 'denied') {
      await requestPermission(name);
    } else {
      settingsRequests.dispatchEvent(new Event('request'));
    }
  },
};

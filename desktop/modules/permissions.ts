import type { PermissionName, Permissions, PermissionStatus } from '../../src/native/permissions';
import { MICROPHONE_CONSTRAINTS, stopStream } from '../../src/native/rtcAdapter';

const statuses: Record<NotificationPermission | PermissionState, PermissionStatus> = {
  prompt: 'denied',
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

export function getNotificationStatus(): PermissionStatus {
  return 'Notification' in window ? statuses[Notification.permission] : 'unavailable';
}

async function getMicrophoneStatus(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return statuses[state];
}

/** A browser prompts only when a page opens the microphone, and may not remember the answer. */
async function requestMicrophone(): Promise<PermissionStatus> {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia(MICROPHONE_CONSTRAINTS));
    return 'granted';
  } catch (error) {
    return (error as DOMException).name === 'NotAllowedError' ? 'blocked' : 'unavailable';
  }
}

/** Photos come from the browser's file chooser, which needs no permission. */
async function checkPermission(name: PermissionName): Promise<PermissionStatus> {
  if (name === 'microphone') {
    return getMicrophoneStatus();
  }
  return name === 'notifications' ? getNotificationStatus() : 'granted';
}

async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  const status = await checkPermission(name);
  if (status !== 'denied') {
    return status;
  }
  return name === 'microphone'
    ? requestMicrophone()
    : statuses[await Notification.requestPermission()];
}

export const permissions: Permissions = {
  check: checkPermission,
  request: requestPermission,
  async openSettings(name) {
    // Firefox and Safari prompt only after a click, so the first prompt may never have appeared.
    if ((await checkPermission(name)) === 'denied') {
      await requestPermission(name);
    } else {
      settingsRequests.dispatchEvent(new Event('request'));
    }
  },
};

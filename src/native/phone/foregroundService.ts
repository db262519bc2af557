import pLimit from 'p-limit';
import { AppRegistry, AppState, Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType } from 'react-native-notify-kit';

import type { ForegroundService, ServiceNotice } from '../foregroundService';
import { escapeHtml, SMALL_ICON } from './notificationFormat';

/** The headless task that the Android boot receiver starts. */
const BOOT_TASK_NAME = 'NanganBoot';
const BOOT_TASK_DURATION_MS = 20_000;

export interface PhoneForegroundService extends ForegroundService {
  /** Runs the service with the microphone type and `notice`, until it is called with null. */
  setCallNotice(notice: ServiceNotice | null): Promise<void>;
}

async function displayNotice({ title, body }: ServiceNotice, usesMicrophone: boolean) {
  const { FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING, FOREGROUND_SERVICE_TYPE_MICROPHONE } =
    AndroidForegroundServiceType;
  await notifee.displayNotification({
    id: 'foreground-service',
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      channelId: 'connection',
      smallIcon: SMALL_ICON,
      asForegroundService: true,
      foregroundServiceTypes: [
        FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
        ...(usesMicrophone ? [FOREGROUND_SERVICE_TYPE_MICROPHONE] : []),
      ],
      ongoing: true,
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
    },
  });
}

/** Call it while the bundle loads: it registers headless tasks. */
export function createForegroundService(): PhoneForegroundService {
  if (Platform.OS !== 'android') {
    const doNothing = async () => undefined;
    return { start: doNothing, stop: doNothing, setCallNotice: doNothing };
  }

  let connectionNotice: ServiceNotice | null = null;
  let callNotice: ServiceNotice | null = null;
  let isStarted = false;
  let usesMicrophone = false;
  const limit = pLimit(1);

  // React Native runs timers without a visible activity only while a headless task is pending.
  let finishServiceTask: (() => void) | undefined;
  notifee.registerForegroundService(() => new Promise(resolve => (finishServiceTask = resolve)));

  // Loading the bundle starts the app's services. This keeps them running until they call `start`.
  AppRegistry.registerHeadlessTask(
    BOOT_TASK_NAME,
    () => () => new Promise(resolve => setTimeout(resolve, BOOT_TASK_DURATION_MS))
  );

  async function updateService() {
    // Android 14 ends a process that adds the microphone type while it is in the background.
    usesMicrophone = callNotice !== null && (usesMicrophone || AppState.currentState === 'active');
    const notice = usesMicrophone ? callNotice : connectionNotice;
    if (notice) {
      isStarted = true;
      await displayNotice(notice, usesMicrophone);
    } else if (isStarted) {
      // The library stops the service by starting it, which Android can refuse for a stopped one.
      isStarted = false;
      await notifee.stopForegroundService();
      finishServiceTask?.();
    }
  }

  // Answer in the notification can start the call before the activity is visible.
  AppState.addEventListener('change', state => {
    if (state === 'active' && callNotice && !usesMicrophone) {
      limit(updateService).catch(error => console.warn('the call service did not start', error));
    }
  });

  return {
    start(notice) {
      connectionNotice = notice;
      return limit(updateService);
    },
    stop() {
      connectionNotice = null;
      return limit(updateService);
    },
    setCallNotice(notice) {
      callNotice = notice;
      return limit(updateService);
    },
  };
}

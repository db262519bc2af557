import { AppRegistry, Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType } from 'react-native-notify-kit';

import type { ForegroundService } from '../foregroundService';
import { SMALL_ICON } from './notifications';

/** The headless task that the Android boot receiver starts. */
const BOOT_TASK_NAME = 'NanganBoot';
const BOOT_TASK_DURATION_MS = 20_000;

/** Call it while the bundle loads: it registers headless tasks. */
export function createForegroundService(): ForegroundService {
  if (Platform.OS !== 'android') {
    return { start: async () => undefined, stop: async () => undefined };
  }

  let isStarted = false;

  // React Native runs timers without a visible activity only while a headless task is pending.
  let finishServiceTask: (() => void) | undefined;
  notifee.registerForegroundService(() => new Promise(resolve => (finishServiceTask = resolve)));

  // Loading the bundle starts the app's services. This keeps them running until they call `start`.
  AppRegistry.registerHeadlessTask(
    BOOT_TASK_NAME,
    () => () => new Promise(resolve => setTimeout(resolve, BOOT_TASK_DURATION_MS))
  );

  return {
    async start({ title, body }) {
      isStarted = true;
      await notifee.displayNotification({
        id: 'foreground-service',
        title,
        body,
        android: {
          channelId: 'connection',
          smallIcon: SMALL_ICON,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_REMOTE_MESSAGING,
          ],
          ongoing: true,
          onlyAlertOnce: true,
          pressAction: { id: 'default' },
        },
      });
    },
    async stop() {
      // The library stops the service by starting it, which Android can refuse for a stopped one.
      if (!isStarted) {
        return;
      }
      isStarted = false;
      await notifee.stopForegroundService();
      finishServiceTask?.();
    },
  };
}

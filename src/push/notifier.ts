import createLimiter from 'p-limit';

import type { Notification } from '../api/types';
import { createI18n } from '../i18n/createI18n';
import type { NativeModules } from '../native/modules';
import type { NotificationTarget } from '../native/notifications';
import type { AppStore } from '../services/store';
import { selectSessionStatus } from '../state/sessionSlice';
import { watchState } from '../state/watchState';
import { notificationReceived } from './pushSlice';
import { asksForConfirmation, getQueuedWithdrawals, isWithdrawnBy } from './withdrawalRules';

export type Notifier = ReturnType<typeof createNotifier>;

/** Owns what the notification shade shows, the notice of the foreground service included. */
export function createNotifier(
  { notifications, foregroundService }: NativeModules,
  store: AppStore
) {
  // One native call at a time, so that a withdrawal never overtakes the notification it removes.
  const limit = createLimiter(1);

  function enqueueTask(task: () => Promise<void>): Promise<void> {
    return limit(task).catch((error: unknown) => console.warn('a notification call failed', error));
  }

  function withdrawMatching(isMatch: (target: NotificationTarget) => boolean) {
    return enqueueTask(async () => {
      const tags = (await notifications.listDisplayed()).filter(isMatch).map(({ tag }) => tag);
      if (tags.length > 0) {
        await notifications.withdraw(tags);
      }
    });
  }

  function showNotification(notification: Notification) {
    const { push, device, outbox } = store.getState();
    const { id, tag, kind, roomId, messageId, seq, title, body } = notification;
    if (push.history.receivedIds.includes(id)) {
      return;
    }
    store.dispatch(notificationReceived(id));
    const isOnScreen = device.isForeground && push.openRoomId === roomId;
    if (
      isOnScreen ||
      getQueuedWithdrawals(outbox).some(queued => isWithdrawnBy(notification, queued))
    ) {
      return;
    }
    const channel = kind === 'message' || kind === 'game' ? 'messages' : 'important';
    const hasConfirmAction = asksForConfirmation(notification);
    void enqueueTask(() =>
      notifications.show({
        tag,
        kind,
        roomId,
        messageId,
        seq,
        title,
        body,
        channel,
        hasConfirmAction,
      })
    );
  }

  async function updateChannelsAndService() {
    const state = store.getState();
    const { t } = createI18n(state.preferences.language);
    await notifications.configure({
      channelNames: t('push.channels', { returnObjects: true }),
      confirmAction: t('push.confirm'),
    });
    await (selectSessionStatus(state) === 'signedIn'
      ? foregroundService.start({ title: t('push.serviceTitle'), body: t('push.serviceBody') })
      : foregroundService.stop());
  }

  return {
    withdrawMatching,

    /** Skips a `call`, which the call engine announces together with its ringtone. */
    receiveNotification(notification: Notification) {
      if (notification.kind === 'withdraw') {
        void withdrawMatching(target => isWithdrawnBy(target, notification));
      } else if (notification.kind !== 'call') {
        showNotification(notification);
      }
    },

    /** Starts following the session, the language and the outbox. Returns the function that stops. */
    start() {
      const unsubscribers = [
        watchState(
          store,
          // Android can refuse to start the service from the background, so foreground is an input.
          state => [
            selectSessionStatus(state),
            state.preferences.language,
            state.device.isForeground,
          ],
          () => void enqueueTask(updateChannelsAndService)
        ),
        watchState(
          store,
          state => getQueuedWithdrawals(state.outbox),
          queued =>
            void withdrawMatching(target => queued.some(other => isWithdrawnBy(target, other)))
        ),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}

import pLimit from 'p-limit';
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
} from 'react-native-notify-kit';

import type { IncomingCallNotice, IncomingCallResponse } from '../callAudio';
import { createResponseQueue } from '../responseQueue';
import { escapeHtml, registerCategory, SMALL_ICON } from './notificationFormat';

/** Ends the alerts of a call that the app failed to withdraw. The server gives up earlier. */
export const MAX_RING_SEC = 60;

/** Identifies its Android channel and its iOS category too. */
const NOTIFICATION_ID = 'incoming-call';
const LOCK_SCREEN_ACTIVITY = 'app.nangan.call.IncomingCallActivity';

async function displayNotice(notice: IncomingCallNotice): Promise<void> {
  const { callId, channelName, answerLabel, declineLabel } = notice;
  // A channel without a sound is silent, which leaves the sound to the ringtone.
  await notifee.createChannel({
    id: NOTIFICATION_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    vibration: false,
  });
  await registerCategory({
    id: NOTIFICATION_ID,
    actions: [
      { id: 'answer', title: answerLabel, foreground: true },
      { id: 'decline', title: declineLabel, destructive: true },
    ],
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: escapeHtml(notice.title),
    body: escapeHtml(notice.body),
    data: { callId },
    android: {
      channelId: NOTIFICATION_ID,
      smallIcon: SMALL_ICON,
      category: AndroidCategory.CALL,
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      timeoutAfter: MAX_RING_SEC * 1000,
      pressAction: { id: 'default' },
      fullScreenAction: { id: 'lock-screen', launchActivity: LOCK_SCREEN_ACTIVITY },
      // IncomingCallActivity depends on this order.
      actions: [
        { title: declineLabel, pressAction: { id: 'decline' } },
        { title: answerLabel, pressAction: { id: 'answer', launchActivity: 'default' } },
      ],
    },
    ios: { categoryId: NOTIFICATION_ID },
  });
}

export type CallNotification = ReturnType<typeof createCallNotification>;

export function createCallNotification() {
  const responseQueue = createResponseQueue<IncomingCallResponse>();
  // A call can end while its notification is still being displayed.
  const limit = pLimit(1);

  return {
    show: (notice: IncomingCallNotice) => limit(() => displayNotice(notice)),
    hide: () => limit(() => notifee.cancelDisplayedNotification(NOTIFICATION_ID)),
    setResponseHandler: responseQueue.setHandler,
    async handleEvent({ type, detail }: Event): Promise<void> {
      const callId = detail.notification?.data?.callId;
      const isPress = type === EventType.PRESS || type === EventType.ACTION_PRESS;
      if (isPress && detail.notification?.id === NOTIFICATION_ID && typeof callId === 'string') {
        const actionId = detail.pressAction?.id;
        const action = actionId === 'answer' || actionId === 'decline' ? actionId : 'open';
        await responseQueue.deliver({ action, callId });
      }
    },
  };
}

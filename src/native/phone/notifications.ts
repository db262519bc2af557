import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

import type {
  LocalNotification,
  NotificationChannel,
  NotificationResponse,
  Notifications,
  NotificationTarget,
} from '../notifications';
import { createResponseQueue } from '../responseQueue';
import { escapeHtml, registerCategory, SMALL_ICON } from './notificationFormat';
import { getPushToken } from './pushToken';

const CONFIRM_ACTION_ID = 'confirm';
/** The push relay sets this APNs category too. */
const CONFIRMABLE_CATEGORY_ID = 'confirmable';

const channelSettings: Record<NotificationChannel, object> = {
  messages: { importance: AndroidImportance.HIGH, sound: 'default' },
  important: {
    importance: AndroidImportance.HIGH,
    sound: 'default',
    vibrationPattern: [300, 700, 300, 700],
  },
  connection: { importance: AndroidImportance.LOW, badge: false, vibration: false },
};

/** Returns null for a notification that refers to no room, such as the foreground service's. */
function parseTarget(notification?: Notification): NotificationTarget | null {
  const { tag, kind, roomId, messageId, seq } = notification?.data ?? {};
  if (typeof tag !== 'string' || typeof roomId !== 'string') {
    return null;
  }
  return {
    tag,
    kind: String(kind),
    roomId,
    messageId: typeof messageId === 'string' ? messageId : undefined,
    seq: Number(seq),
  };
}

function buildNotification(notification: LocalNotification, confirmLabel: string): Notification {
  const { tag, kind, roomId, messageId, seq, channel, hasConfirmAction } = notification;
  const body = escapeHtml(notification.body);
  const confirmAction = { title: confirmLabel, pressAction: { id: CONFIRM_ACTION_ID } };
  return {
    id: tag,
    title: escapeHtml(notification.title),
    body,
    data: { tag, kind, roomId, seq: String(seq), ...(messageId && { messageId }) },
    android: {
      channelId: channel,
      smallIcon: SMALL_ICON,
      category: AndroidCategory.MESSAGE,
      // Android 7 has no channels and takes these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
      groupId: roomId,
      showTimestamp: true,
      pressAction: { id: 'default' },
      actions: hasConfirmAction ? [confirmAction] : [],
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: {
      threadId: roomId,
      sound: 'default',
      ...(hasConfirmAction && { categoryId: CONFIRMABLE_CATEGORY_ID }),
    },
  };
}

/** On iOS the system assigns the ID of a relayed notification, so that is not always the tag. */
async function listDisplayedEntries() {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed.flatMap(({ id, notification }) => {
    const target = parseTarget(notification);
    return id && target ? [{ id, target }] : [];
  });
}

/**
 * Call it while the bundle loads: a response can start the process without any screen. The library
 * has one background observer, so the events of other notifications go to `handleOtherEvent`.
 */
export function createNotifications(
  handleOtherEvent?: (event: Event) => Promise<void>
): Notifications {
  const responseQueue = createResponseQueue<NotificationResponse>();
  let confirmLabel = '';

  // The tap that launches the app arrives as an event too, so getInitialNotification would repeat it.
  async function handleEvent({ type, detail }: Event) {
    const target = parseTarget(detail.notification);
    if (!target) {
      await handleOtherEvent?.({ type, detail });
    } else if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      const action = detail.pressAction?.id === CONFIRM_ACTION_ID ? 'confirm' : 'open';
      await responseQueue.deliver({ action, target });
    }
  }
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    async configure({ channelNames, confirmAction }) {
      confirmLabel = confirmAction;
      const channelIds = Object.keys(channelSettings) as NotificationChannel[];
      await notifee.createChannels(
        channelIds.map(id => ({ id, name: channelNames[id], ...channelSettings[id] }))
      );
      // iOS suspends the app right after a background action, before a request could complete.
      const action = { id: CONFIRM_ACTION_ID, title: confirmAction, foreground: true };
      await registerCategory({ id: CONFIRMABLE_CATEGORY_ID, actions: [action] });
    },
    async show(notification) {
      await notifee.displayNotification(buildNotification(notification, confirmLabel));
    },
    listDisplayed: async () => (await listDisplayedEntries()).map(entry => entry.target),
    async withdraw(tags) {
      const entries = await listDisplayedEntries();
      const displayedIds = entries
        .filter(({ target }) => tags.includes(target.tag))
        .map(({ id }) => id);
      // A notification that was just shown may not be listed yet.
      const ids = new Set([...tags, ...displayedIds]);
      await Promise.all([...ids].map(id => notifee.cancelDisplayedNotification(id)));
    },
    setResponseHandler: responseQueue.setHandler,
    getPushToken,
  };
}

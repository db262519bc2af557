import type {
  LocalNotification,
  NotificationLabels,
  NotificationResponse,
  Notifications,
  NotificationTarget,
} from '../../src/native/notifications';
import type { Permissions } from '../../src/native/permissions';
import { createResponseQueue } from '../../src/native/responseQueue';

export interface FakeNotifications extends Notifications {
  labels?: NotificationLabels;
  pushToken: string | null;
  /** The current content of the notification shade, oldest first. */
  displayed: LocalNotification[];
  /** Every notification displayed so far, including replaced and withdrawn ones. */
  history: LocalNotification[];
  /** Taps `target` or its Confirm action. Resolves when the app has handled the response. */
  respond(action: NotificationResponse['action'], target: NotificationTarget): Promise<void>;
}

function getTarget({ tag, kind, roomId, messageId, seq }: NotificationTarget): NotificationTarget {
  return { tag, kind, roomId, messageId, seq };
}

/** Creates a notification shade that, like a phone's, stays empty without the permission. */
export function createFakeNotifications(
  permissions: Permissions,
  onChange?: () => void
): FakeNotifications {
  const responseQueue = createResponseQueue<NotificationResponse>();

  function replaceDisplayed(removedTags: string[], added: LocalNotification[] = []) {
    const retained = notifications.displayed.filter(({ tag }) => !removedTags.includes(tag));
    notifications.displayed = [...retained, ...added];
    onChange?.();
  }

  const notifications: FakeNotifications = {
    pushToken: null,
    displayed: [],
    history: [],
    async configure(labels) {
      notifications.labels = labels;
    },
    async show(notification) {
      if (!notifications.labels) {
        throw new Error('show was called before configure created the channels');
      }
      if ((await permissions.check('notifications')) === 'granted') {
        notifications.history.push(notification);
        replaceDisplayed([notification.tag], [notification]);
      }
    },
    listDisplayed: async () => notifications.displayed.map(getTarget),
    withdraw: async tags => replaceDisplayed(tags),
    setResponseHandler: responseQueue.setHandler,
    getPushToken: async () => notifications.pushToken,
    respond(action, target) {
      replaceDisplayed([target.tag]);
      return responseQueue.deliver({ action, target: getTarget(target) });
    },
  };
  return notifications;
}

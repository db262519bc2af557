import type {
  NotificationResponse,
  Notifications,
  NotificationTarget,
} from '../../src/native/notifications';
import { createResponseQueue } from '../../src/native/responseQueue';
import { getNotificationStatus } from './permissions';

/** Web Notifications of a page have no channels and no buttons. A click opens the message. */
export function createNotifications(): Notifications {
  const responseQueue = createResponseQueue<NotificationResponse>();
  const displayed = new Map<string, { target: NotificationTarget; notification: Notification }>();

  function closeNotification(tag: string) {
    displayed.get(tag)?.notification.close();
    displayed.delete(tag);
  }

  // After this page, nothing could answer a click or withdraw them.
  window.addEventListener('pagehide', () => [...displayed.keys()].forEach(closeNotification));

  return {
    configure: async () => undefined,
    async show({ title, body, channel, hasConfirmAction, ...target }) {
      if (getNotificationStatus() !== 'granted') {
        return;
      }
      // A browser replaces a notification of the same tag silently, but a reminder must alert.
      closeNotification(target.tag);
      const requireInteraction = channel === 'important' && hasConfirmAction;
      const notification = new Notification(title, { body, requireInteraction });
      notification.onclick = () => {
        window.focus();
        closeNotification(target.tag);
        void responseQueue.deliver({ action: 'open', target });
      };
      displayed.set(target.tag, { target, notification });
    },
    listDisplayed: async () => [...displayed.values()].map(({ target }) => target),
    withdraw: async tags => tags.forEach(closeNotification),
    setResponseHandler: responseQueue.setHandler,
    getPushToken: async () => null,
  };
}

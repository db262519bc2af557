import { createRoot } from 'react-dom/client';

import type { FakeNotifications } from '../fakes/notifications';

const BANNER_DURATION_MS = 6000;

function NotificationBanner({ notifications }: { notifications: FakeNotifications }) {
  const notification = notifications.history.at(-1);
  if (!notification || !notifications.displayed.includes(notification)) {
    return null;
  }
  return (
    <div
      key={notifications.history.length}
      className="notification-banner"
      style={{ animationDelay: `${BANNER_DURATION_MS}ms` }}
    >
      <button onClick={() => notifications.respond('open', notification)}>
        <strong>{notification.title}</strong>
        {notification.body}
      </button>
      {notification.hasConfirmAction && (
        <button onClick={() => notifications.respond('confirm', notification)}>
          {notifications.labels?.confirmAction}
        </button>
      )}
    </div>
  );
}

/** Returns the function that displays the latest notification as a phone's banner does. */
export function createBannerRenderer(): (notifications: FakeNotifications) => void {
  const root = createRoot(document.body.appendChild(document.createElement('aside')));
  return notifications => root.render(<NotificationBanner notifications={notifications} />);
}

// The phone's heads-up banner: shows the newest notification for a few seconds.

import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';

import type { LocalNotification } from '../../src/services/device/notificationTypes';
import type { FakeLocalNotifications } from '../fakes/FakeLocalNotifications';

interface NotificationBannerProps {
  notifications: FakeLocalNotifications;
}

const DISPLAY_DURATION_MS = 6000;

export function NotificationBanner({
  notifications,
}: NotificationBannerProps): ReactElement | null {
  const { tray, history, labels } = notifications;
  const displayed = useSyncExternalStore(tray.subscribe, tray.getValue);
  const [expired, setExpired] = useState<LocalNotification>();
  const newest = history.findLast(({ channel }) => channel !== 'ongoing');

  useEffect(() => {
    const timer = setTimeout(() => setExpired(newest), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [newest]);

  if (!newest || newest === expired || !displayed.includes(newest)) {
    return null;
  }
  return (
    <aside className="system-card notification-banner">
      <button
        className="notification-text"
        onClick={() => notifications.pressNotification(newest)}
      >
        <strong>{newest.title}</strong>
        <span>{newest.body}</span>
      </button>
      {newest.action && (
        <button onClick={() => notifications.pressAction(newest)}>
          {labels?.actions[newest.action.name]}
        </button>
      )}
    </aside>
  );
}

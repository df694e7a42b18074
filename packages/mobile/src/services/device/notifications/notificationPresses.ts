// Collects presses from Notifee's foreground and background events. The press that
// launches the app is one of them, so getInitialNotification would duplicate it.

import notifee, { EventType, type Event } from '@notifee/react-native';
import type {
  LocalNotifications,
  NotificationAction,
  NotificationPress,
} from '../notificationTypes';
import { createAwaitableValue } from './awaitableValue';
import type { NotificationData } from './notifeePayloads';

type PressListener = (press: NotificationPress) => Promise<void>;

function parsePress({ type, detail }: Event): NotificationPress | null {
  const data = detail.notification?.data as NotificationData | undefined;
  if (type === EventType.PRESS && data) {
    return { url: data.url };
  }
  if (type === EventType.ACTION_PRESS && data?.resourceId) {
    const name = detail.pressAction?.id as NotificationAction;
    return { url: data.url, action: { name, resourceId: data.resourceId } };
  }
  return null;
}

export function createPressWatcher(): LocalNotifications['watchPresses'] {
  const pressListener = createAwaitableValue<PressListener>();

  // Android ends the headless task when this promise resolves.
  async function handleEvent(event: Event): Promise<void> {
    const press = parsePress(event);
    if (press) {
      const listener = await pressListener.waitForValue();
      await listener(press);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    pressListener.setValue(listener);
    return () => pressListener.setValue(null);
  };
}

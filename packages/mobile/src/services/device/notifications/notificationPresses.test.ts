import notifee, { EventType } from '@notifee/react-native';
import {
  buildLocalNotification,
  NOTIFICATION_LABELS,
} from '../../../../dev/factories/localNotifications';
import { buildNotifeePayload } from './notifeePayloads';
import { createPressWatcher } from './notificationPresses';

const url = 'sawa://errands';
const action = { name: 'takeErrand', resourceId: 'errand-1' };
const listener = jest.fn();

function emitEvent(subscribe, type: EventType, pressActionId = 'default') {
  const notification = buildNotifeePayload(
    buildLocalNotification({ url, action }),
    NOTIFICATION_LABELS
  );
  const [handleEvent] = subscribe.mock.lastCall;
  return handleEvent({
    type,
    detail: { notification, pressAction: { id: pressActionId } },
  });
}

beforeEach(() => listener.mockClear());

test('reports a tap without its action', async () => {
  createPressWatcher()(listener);

  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(listener.mock.calls).toEqual([[{ url }]]);
});

test('reports a button pressed in the background', async () => {
  createPressWatcher()(listener);

  await emitEvent(
    notifee.onBackgroundEvent,
    EventType.ACTION_PRESS,
    action.name
  );

  expect(listener.mock.calls).toEqual([[{ url, action }]]);
});

test('holds the launching press until a listener subscribes', async () => {
  const watchPresses = createPressWatcher();
  const headlessTask = emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  watchPresses(listener);
  await headlessTask;

  expect(listener.mock.calls).toEqual([[{ url }]]);
});

test('ignores a dismissal', async () => {
  createPressWatcher()(listener);

  await emitEvent(notifee.onBackgroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

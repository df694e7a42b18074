// Presents pushed notifications, confirms them to the server and handles presses.
import { createSerialQueue } from '../../helpers/serialQueue';
import { generatedApi } from '../../services/api/generatedApi';
import { hideBanner } from '../../services/banners';
import type { NotificationPress } from '../../services/device/notificationTypes';
import type { Unsubscribe } from '../../services/device/types';
import type { PushMessage } from '../../services/push/pushService';
import { linkReceived } from '../links/linksSlice';
import type { ListenerContext } from '../listenerContext';
import { selectTranslator } from '../preferences/preferenceSelectors';
import { selectSessionPhase } from '../session/sessionSelectors';
import { signedOut } from '../session/sessionSlice';
import { describeNotification } from './describeNotification';
import { NOTIFICATION_ACTIONS } from './notificationActions';
import { presentNotification } from './presentNotification';

export function startNotificationListeners(context: ListenerContext): void {
  const { addCleanup, device, dispatch, getState, push } = context;
  const { localNotifications } = device;
  /** Local ids by the server's id. The server resends a notification whose confirmation was lost. */
  const presentedIds = new Map<string, string>();
  /** A removal must not overtake the display of the same notification. */
  const enqueue = createSerialQueue();
  let unregister: Unsubscribe | undefined;

  const sessionRestoration = new Promise<void>(resolve =>
    context.watchState(
      selectSessionPhase,
      phase => phase !== 'loading' && resolve()
    )
  );

  async function handleMessage({ id, content }: PushMessage): Promise<void> {
    const description = describeNotification(content, getState());
    if (description && !presentedIds.has(id)) {
      const notification = { id, channel: 'updates' as const, ...description };
      if (!(await dispatch(presentNotification(notification)))) {
        // Left unconfirmed, it is emailed and delivered again on reconnection.
        return;
      }
      presentedIds.set(id, notification.id);
    }
    dispatch(
      generatedApi.endpoints.confirmNotifications.initiate(
        { notificationIds: [id] },
        { track: false }
      )
    );
  }

  async function handlePress({
    url,
    action,
  }: NotificationPress): Promise<void> {
    if (!action) {
      dispatch(linkReceived(url));
      return;
    }
    await sessionRestoration;
    try {
      await dispatch(NOTIFICATION_ACTIONS[action.name](action.resourceId));
    } catch {
      const t = selectTranslator(getState());
      await localNotifications.displayNotification({
        id: `action-failed-${action.resourceId}`,
        channel: 'updates',
        title: t(`notifications.labels.actions.${action.name}`),
        body: t('notifications.actionFailed'),
        url,
      });
    }
  }

  context.watchState(selectTranslator, t =>
    localNotifications.configureNotifications(
      t('notifications.labels', { returnObjects: true })
    )
  );
  context.watchState(
    state => state.session.token,
    token => {
      unregister?.();
      unregister = token === null ? undefined : push.register();
    }
  );
  context.onServerEvent('notification.withdrawn', ({ notificationId }) =>
    enqueue(() =>
      localNotifications.cancelNotification(
        presentedIds.get(notificationId) ?? notificationId
      )
    )
  );
  context.onAction(signedOut.match, () => {
    hideBanner();
    return enqueue(() => localNotifications.cancelAllNotifications());
  });

  addCleanup(() => unregister?.());
  addCleanup(
    push.onMessage(message =>
      enqueue(() => handleMessage(message)).catch(
        device.crashReporter.recordError
      )
    )
  );
  addCleanup(localNotifications.watchPresses(handlePress));
}

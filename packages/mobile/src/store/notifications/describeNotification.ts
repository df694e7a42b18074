// Describes a notification from the server in this phone's language.
import { buildLink } from '../../config/links';
import type { NotificationContent } from '../../services/api/generatedApi';
import type { LocalNotification } from '../../services/device/notificationTypes';
import { describeMessageNotification } from '../chat/messageNotifications';
import { selectTranslator } from '../preferences/preferenceSelectors';
import { describeSosNotification } from '../sos/describeSosNotification';
import type { RootState } from '../types';

/** `id` defaults to the server's id, and `channel` to `updates`. */
export type NotificationDescription = Pick<
  LocalNotification,
  'title' | 'body' | 'url'
> &
  Partial<LocalNotification>;

/** Returns null when the user is already looking at the subject. */
export function describeNotification(
  content: NotificationContent,
  state: RootState
): NotificationDescription | null {
  const t = selectTranslator(state);
  switch (content.type) {
    case 'approval_requested':
      return {
        title: t('notifications.approval_requested.title'),
        body: t(`notifications.approval_requested.${content.kind}`, {
          name: content.name,
        }),
        url: buildLink('approvals'),
      };
    case 'arrival':
    case 'trip_started':
      return {
        title: t(`notifications.${content.type}`, { name: content.name }),
        body: content.destName,
        url: buildLink('home'),
      };
    case 'child_signal_lost':
      return {
        title: t('notifications.child_signal_lost.title', {
          name: content.name,
        }),
        body: t('notifications.child_signal_lost.body'),
        url: buildLink('home'),
      };
    case 'circle_joined':
      return {
        title: content.circleName,
        body: t('notifications.circle_joined'),
        url: buildLink('family', content.circleId),
      };
    case 'contact_accepted':
    case 'contact_requested':
      return {
        title: content.name,
        body: t(`notifications.${content.type}`),
        url: buildLink('contacts'),
      };
    case 'errand_cancelled':
    case 'errand_done':
    case 'errand_released':
    case 'errand_requested':
    case 'errand_taken':
      return {
        title: t(`notifications.${content.type}`, { name: content.name }),
        body: content.text,
        url: buildLink('errands'),
        action:
          content.type === 'errand_requested'
            ? { name: 'takeErrand', resourceId: content.errandId }
            : undefined,
      };
    case 'home_trip': {
      const event = content.hasArrived ? 'arrival' : 'departure';
      return {
        title: t(`notifications.home_trip.${event}Title`, {
          name: content.name,
        }),
        body: t(`notifications.home_trip.${event}Body`),
        url: buildLink('home'),
      };
    }
    case 'message_received':
      return describeMessageNotification(content, state);
    case 'outing_changed':
    case 'outing_ended':
    case 'outing_invitation':
    case 'trip_interrupted':
      return {
        title: content.title,
        body: t(`notifications.${content.type}`, { name: content.name }),
        url: buildLink('outings', content.outingId),
        action:
          content.type === 'outing_invitation'
            ? { name: 'acceptInvitation', resourceId: content.outingId }
            : undefined,
      };
    case 'sos':
    case 'sos_delivery_check':
    case 'sos_ended':
    case 'sos_reminder':
      return describeSosNotification(content, state);
  }
}

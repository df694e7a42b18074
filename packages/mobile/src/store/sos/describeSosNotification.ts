// Describes the notifications of an SOS and of a delivery check.
import { buildLink } from '../../config/links';
import { describeSosEnd } from '../../helpers/sos/sosText';
import type {
  SosDeliveryCheckNotification,
  SosEndedNotification,
  SosNotification,
} from '../../services/api/generatedApi';
import type { NotificationDescription } from '../notifications/describeNotification';
import { selectTranslator } from '../preferences/preferenceSelectors';
import type { RootState } from '../types';
import { selectSosReadiness } from './sosReadinessSlice';

/** An alert and its reminders share one id, so that each replaces the previous one. */
export function buildSosNotificationId(sosId: string): string {
  return `sos-${sosId}`;
}

export function describeSosNotification(
  content:
    SosNotification | SosEndedNotification | SosDeliveryCheckNotification,
  state: RootState
): NotificationDescription {
  const t = selectTranslator(state);
  const { name } = content;
  switch (content.type) {
    case 'sos':
    case 'sos_reminder':
      return {
        id: buildSosNotificationId(content.sosId),
        channel: content.bypassQuietMode ? 'sos' : 'updates',
        title: t('sos.alert.notificationTitle', { name }),
        body: t(
          content.hasLocation
            ? 'sos.alert.notificationBody'
            : 'sos.locationUnavailable'
        ),
        url: buildLink('sos', content.sosId),
        action: { name: 'acknowledgeSos', resourceId: content.sosId },
      };
    case 'sos_ended':
      return {
        title: describeSosEnd(content, name, t),
        body: t('sos.ended.hint'),
        url: buildLink('sos', content.sosId),
      };
    case 'sos_delivery_check':
      return {
        title: t('sos.check.notificationTitle', { name }),
        body: t(
          selectSosReadiness(state) === 'ready'
            ? 'sos.check.notificationReady'
            : 'sos.check.notificationNotReady'
        ),
        url: buildLink('sos-delivery-check'),
      };
  }
}

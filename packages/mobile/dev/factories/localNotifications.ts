// Inputs for the tests of the notification adapters.

import type {
  LocalNotification,
  NotificationLabels,
} from '../../src/services/device/notificationTypes';

export const NOTIFICATION_LABELS: NotificationLabels = {
  channels: {
    updates: 'Updates',
    messages: 'Messages',
    ongoing: 'Trips',
    stopAlerts: 'Stop alerts',
    sos: 'SOS',
  },
  actions: {
    acceptInvitation: 'Accept',
    acknowledgeSos: 'Acknowledge',
    endGuidance: 'End navigation',
    endTransitTrip: 'End trip',
    extendShare: 'Extend',
    stopSharing: 'Stop sharing',
    takeErrand: 'Take',
  },
};

export function buildLocalNotification(
  overrides: Partial<LocalNotification> = {}
): LocalNotification {
  return {
    id: 'notification-1',
    channel: 'updates',
    title: 'New errand',
    body: 'Buy milk',
    url: 'sawa://errands',
    ...overrides,
  };
}

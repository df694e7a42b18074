// Notifications as the server sends them.

import type { NotificationResponse } from '../../src/services/api/generatedApi';
import { buildTimestamp } from './timestamps';
import { OTHER_USER } from './users';

export function buildNotification(
  overrides: Partial<NotificationResponse> = {}
): NotificationResponse {
  return {
    id: 'notification-1',
    content: {
      type: 'contact_requested',
      userId: OTHER_USER.id,
      name: 'Karim',
    },
    createdAt: buildTimestamp(),
    ...overrides,
  };
}

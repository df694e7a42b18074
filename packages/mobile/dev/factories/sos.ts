// API responses and events that describe an SOS.
import type {
  NotificationContent,
  ServerEvent,
  SosResponse,
  StartedSosResponse,
} from '../../src/services/api/generatedApi';
import { DEFAULT_POINT } from './locations';
import { buildNotification } from './notifications';
import { buildOwnShare } from './shares';
import { buildTimestamp } from './timestamps';
import { buildUserSummary, OTHER_USER, OWN_USER_ID } from './users';

export const SOS_CHANGED_EVENT: ServerEvent = { type: 'sos', sosId: 'sos-1' };

export function buildReceivedSos(
  overrides: Partial<SosResponse> = {}
): SosResponse {
  return {
    id: 'sos-1',
    userId: OTHER_USER.id,
    user: OTHER_USER,
    state: 'active',
    ...DEFAULT_POINT,
    accuracyM: 20,
    locatedAt: buildTimestamp(),
    recipients: [{ user: buildUserSummary(), status: 'delivered' }],
    acks: [],
    shareId: 'share-sos',
    shareEndsAt: buildTimestamp(60),
    createdAt: buildTimestamp(),
    endedAt: null,
    isEndedByParent: false,
    canEnd: false,
    ...overrides,
  };
}

export function buildSentSos(
  overrides: Partial<SosResponse> = {}
): StartedSosResponse {
  const sos = buildReceivedSos({
    userId: OWN_USER_ID,
    user: buildUserSummary(),
    recipients: [{ user: OTHER_USER, status: 'not_delivered' }],
    canEnd: true,
    ...overrides,
  });
  return {
    ...sos,
    share: buildOwnShare({
      id: sos.shareId,
      shareMode: 'h1',
      endsAt: sos.shareEndsAt,
    }),
  };
}

export function buildSosNotificationEvent(
  overrides: Partial<
    Extract<NotificationContent, { hasLocation: boolean }>
  > = {}
): ServerEvent {
  const content = {
    type: 'sos',
    sosId: 'sos-1',
    name: 'Karim',
    hasLocation: true,
    bypassQuietMode: true,
    ...overrides,
  } as const;
  return {
    type: 'notification',
    notification: buildNotification({
      id: `notification-${content.type}`,
      content,
    }),
  };
}

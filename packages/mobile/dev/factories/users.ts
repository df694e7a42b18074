// API responses that describe users. The defaults describe the signed-in test user.

import type {
  ProfileResponse,
  SettingsResponse,
  UserSummary,
} from '../../src/services/api/generatedApi';
import { buildTimestamp } from './timestamps';

export const OWN_USER_ID = 'user-amira';

export function buildUserSummary(
  overrides: Partial<UserSummary> = {}
): UserSummary {
  return {
    id: OWN_USER_ID,
    displayName: 'Amira',
    photoUrl: null,
    phone: null,
    isDeleted: false,
    ...overrides,
  };
}

export const OTHER_USER = buildUserSummary({
  id: 'user-karim',
  displayName: 'Karim',
});

export function buildProfile(
  overrides: Partial<ProfileResponse> = {}
): ProfileResponse {
  return {
    id: OWN_USER_ID,
    email: 'amira@example.com',
    displayName: 'Amira',
    photoUrl: null,
    phone: null,
    role: 'adult',
    parentId: null,
    status: 'active',
    locale: 'en',
    createdAt: buildTimestamp(),
    ...overrides,
  };
}

export function buildSettings(
  overrides: Partial<SettingsResponse> = {}
): SettingsResponse {
  return {
    voiceAlerts: true,
    reportAlerts: true,
    units: 'km',
    invitePolicy: 'contacts',
    trafficContribution: true,
    emailNotifications: true,
    ...overrides,
  };
}

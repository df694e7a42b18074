// API responses that describe circles and approvals. By default the test user is the parent.

import type {
  ApprovalResponse,
  CircleMemberResponse,
  CircleResponse,
} from '../../src/services/api/generatedApi';
import { buildTimestamp } from './timestamps';
import { buildUserSummary, OTHER_USER, OWN_USER_ID } from './users';

export const CHILD_USER = buildUserSummary({
  id: 'user-yara',
  displayName: 'Yara',
});

export function buildCircleMember(
  overrides: Partial<CircleMemberResponse> = {}
): CircleMemberResponse {
  return {
    user: buildUserSummary(),
    role: 'parent',
    parentId: null,
    joinedAt: buildTimestamp(),
    ...overrides,
  };
}

export function buildCircle(
  overrides: Partial<CircleResponse> = {}
): CircleResponse {
  return {
    id: 'circle-1',
    name: 'Mansour family',
    ownerId: OWN_USER_ID,
    createdAt: buildTimestamp(),
    members: [
      buildCircleMember(),
      buildCircleMember({ user: OTHER_USER, role: 'adult' }),
    ],
    ...overrides,
  };
}

export function buildApproval(
  overrides: Partial<ApprovalResponse> = {}
): ApprovalResponse {
  return {
    id: 'approval-1',
    kind: 'child_account',
    circleName: 'Mansour family',
    user: CHILD_USER,
    otherUser: null,
    outing: null,
    deviceName: null,
    createdAt: buildTimestamp(),
    ...overrides,
  };
}

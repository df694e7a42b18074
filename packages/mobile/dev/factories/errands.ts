// API responses that describe errands. By default another member has requested an open one.

import type { ErrandResponse } from '../../src/services/api/generatedApi';
import { buildTimestamp } from './timestamps';
import { OTHER_USER } from './users';

export function buildErrand(
  overrides: Partial<ErrandResponse> = {}
): ErrandResponse {
  const { requester = OTHER_USER, taker = null } = overrides;
  return {
    id: 'errand-1',
    circleId: 'circle-1',
    requesterId: requester.id,
    requester,
    text: 'Buy bread',
    items: [],
    dueAt: null,
    state: taker ? 'taken' : 'open',
    takerId: taker && taker.id,
    taker,
    createdAt: buildTimestamp(),
    takenAt: taker && buildTimestamp(),
    closedAt: null,
    ...overrides,
  };
}

// The actions that a member has on an errand.

import type { ErrandResponse } from '../../services/api/generatedApi';

export type ErrandAction = 'cancel' | 'release' | 'complete' | 'take';

/** In display order, with the main action last. */
export function listErrandActions(
  { state, requesterId, takerId }: ErrandResponse,
  userId: string
): ErrandAction[] {
  const isRequester = requesterId === userId;
  if (state === 'open') {
    return isRequester ? ['cancel', 'complete', 'take'] : ['take'];
  }
  if (state !== 'taken') {
    return [];
  }
  if (takerId === userId) {
    return isRequester
      ? ['cancel', 'release', 'complete']
      : ['release', 'complete'];
  }
  return isRequester ? ['cancel', 'complete'] : [];
}

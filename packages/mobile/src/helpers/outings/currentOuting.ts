// Picks the outing that a user means without naming it.

import type { OutingResponse } from '../../services/api/generatedApi';
import { findParticipant, isOutingOpen } from './participants';

/** The one that the user is on the way to, or else the accepted one that starts nearest to now. */
export function findCurrentOuting(
  outings: OutingResponse[],
  userId: string,
  nowMs: number
): OutingResponse | undefined {
  const computeDelayMs = (outing: OutingResponse): number =>
    Math.abs(Date.parse(outing.startAt) - nowMs);
  const candidates = outings
    .filter(
      outing =>
        isOutingOpen(outing, nowMs) && Date.parse(outing.opensAt) <= nowMs
    )
    .sort((first, second) => computeDelayMs(first) - computeDelayMs(second));
  return (
    candidates.find(
      outing => findParticipant(outing, userId)?.status === 'on_the_way'
    ) ??
    candidates.find(
      outing => findParticipant(outing, userId)?.status === 'accepted'
    )
  );
}

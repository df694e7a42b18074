// Describes a participant's role in a convoy: the lead, or the gap to the lead.

import { MINUTE_MS } from '../../config/time';
import type { OutingResponse } from '../../services/api/generatedApi';
import type { WordingContext } from '../formatting/formatters';
import { computeProgress } from './participantProgress';
import { findParticipant } from './participants';

/** Returns undefined unless both the participant and a convoy's lead are on the way. */
export function describeConvoyGap(
  outing: OutingResponse,
  userId: string,
  { t, formatters, nowMs }: WordingContext
): string | undefined {
  const participant = findParticipant(outing, userId);
  const lead = findParticipant(outing, outing.leadId ?? '');
  if (
    outing.kind !== 'convoy' ||
    participant?.status !== 'on_the_way' ||
    lead?.status !== 'on_the_way'
  ) {
    return undefined;
  }
  if (participant === lead) {
    return t('guidance.convoy.lead');
  }

  const { arrivalTimeMs } = computeProgress(participant, nowMs);
  const leadArrivalTimeMs = computeProgress(lead, nowMs).arrivalTimeMs;
  if (arrivalTimeMs === null || leadArrivalTimeMs === null) {
    return t('guidance.convoy.unknown');
  }
  const gapMinutes = Math.round(
    (arrivalTimeMs - leadArrivalTimeMs) / MINUTE_MS
  );
  if (gapMinutes === 0) {
    return t('guidance.convoy.level');
  }
  return t(
    gapMinutes > 0 ? 'guidance.convoy.behind' : 'guidance.convoy.ahead',
    {
      duration: formatters.formatTravelTime(Math.abs(gapMinutes) * 60),
    }
  );
}

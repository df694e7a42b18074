// A user who shares a trip with this one: where to, and when they will arrive.
import type { ReactElement } from 'react';
import { computeProgress } from '../../helpers/outings/participantProgress';
import {
  convertToParticipant,
  describeTripDestination,
} from '../../helpers/sharing/visibleShare';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import type { VisibleShareResponse } from '../../services/api/generatedApi';
import { AppText } from '../common/AppText';
import { ParticipantRow } from '../outings/ParticipantRow';

interface VisibleShareRowProps {
  share: VisibleShareResponse;
}

export function VisibleShareRow({ share }: VisibleShareRowProps): ReactElement {
  const { t, nowMs } = useWordingContext();
  return (
    <ParticipantRow
      progress={computeProgress(convertToParticipant(share), nowMs)}
    >
      {share.trip && (
        <AppText variant="secondary" numberOfLines={1}>
          {describeTripDestination(share.trip, t)}
        </AppText>
      )}
    </ParticipantRow>
  );
}

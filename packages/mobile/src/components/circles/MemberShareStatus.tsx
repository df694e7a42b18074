// Where a member who shares is going, and how long that will take.

import type { ReactElement } from 'react';

import { computeProgress } from '../../helpers/outings/participantProgress';
import { describeProgress } from '../../helpers/outings/progressText';
import { convertToParticipant } from '../../helpers/sharing/visibleShare';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import type { VisibleShareResponse } from '../../services/api/generatedApi';
import { AppText } from '../common/AppText';

interface MemberShareStatusProps {
  share: VisibleShareResponse;
}

export function MemberShareStatus({
  share,
}: MemberShareStatusProps): ReactElement {
  const wording = useWordingContext();
  const { t, formatters, nowMs } = wording;

  if (share.trip === null) {
    return (
      <AppText variant="secondary" color="danger">
        {t('circles.sharingForSos')}
      </AppText>
    );
  }
  const progress = computeProgress(convertToParticipant(share), nowMs);
  const { phase, remainingSeconds } = progress;
  return (
    <>
      {phase === 'estimated' && remainingSeconds !== null ? (
        <AppText variant="secondary" color="accent">
          {t('circles.arrivesIn', {
            duration: formatters.formatTravelTime(remainingSeconds),
          })}
        </AppText>
      ) : (
        <AppText variant="secondary">
          {describeProgress(progress, wording)}
        </AppText>
      )}
      <AppText variant="secondary" numberOfLines={1}>
        {t('sharing.toDestination', { destName: share.trip.destName })}
      </AppText>
    </>
  );
}

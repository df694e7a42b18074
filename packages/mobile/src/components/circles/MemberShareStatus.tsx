// Where a member who shares is going and how long that will take, or how their share ended.

import type { ReactElement } from 'react';

import { computeProgress } from '../../helpers/outings/participantProgress';
import {
  convertEndedShareToParticipant,
  convertToParticipant,
  describeTripDestination,
} from '../../helpers/sharing/visibleShare';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import type {
  CircleMemberResponse,
  VisibleShareResponse,
} from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectEndedShares } from '../../store/positions/positionSelectors';
import { AppText } from '../common/AppText';
import { SharingStatusLine } from '../sharing/SharingStatusLine';
import { RiderLineText } from '../transit/RiderLineText';

interface MemberShareStatusProps {
  member: CircleMemberResponse;
  share?: VisibleShareResponse;
}

/** Without an open or recent share, it shows the member's role. */
export function MemberShareStatus({
  member,
  share,
}: MemberShareStatusProps): ReactElement {
  const { t, formatters, nowMs } = useWordingContext();
  const endedShare = useAppSelector(selectEndedShares).find(
    ({ user }) => user.id === member.user.id
  );

  if (!share) {
    return endedShare ? (
      <SharingStatusLine
        progress={computeProgress(
          convertEndedShareToParticipant(endedShare),
          nowMs
        )}
      />
    ) : (
      <AppText variant="secondary">{t(`circles.roles.${member.role}`)}</AppText>
    );
  }
  if (share.trip === null) {
    return (
      <AppText variant="secondary" color="danger">
        {t('circles.sharingForSos')}
      </AppText>
    );
  }
  const progress = computeProgress(convertToParticipant(share), nowMs);
  const { phase, remainingSeconds } = progress;
  const arrivalText =
    phase === 'estimated' && remainingSeconds !== null
      ? t('circles.arrivesIn', {
          duration: formatters.formatTravelTime(remainingSeconds),
        })
      : undefined;
  return (
    <>
      <SharingStatusLine progress={progress} text={arrivalText} />
      <RiderLineText userId={member.user.id} />
      <AppText variant="secondary" numberOfLines={1}>
        {describeTripDestination(share.trip, t)}
      </AppText>
    </>
  );
}

// The live marker of one share. A position event re-renders only this component.
import type { ReactElement } from 'react';
import {
  computeProgress,
  isStale,
} from '../../helpers/outings/participantProgress';
import { convertToParticipant } from '../../helpers/sharing/visibleShare';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import type { VisibleShareResponse } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectPosition } from '../../store/positions/positionSelectors';
import { UserMarker } from '../map/UserMarker';

interface ShareMarkerProps {
  share: VisibleShareResponse;
  /** Replaces the minutes to arrival. */
  caption?: string;
}

export function ShareMarker({
  share,
  caption,
}: ShareMarkerProps): ReactElement | null {
  const { t, formatters, nowMs } = useWordingContext();
  const position = useAppSelector(state =>
    selectPosition(state, share.user.id)
  );
  if (!position) {
    return null;
  }
  const { remainingSeconds } = computeProgress(
    convertToParticipant(share),
    nowMs
  );
  const remainingTime =
    remainingSeconds === null
      ? undefined
      : formatters.formatTravelTime(remainingSeconds);
  return (
    <UserMarker
      user={share.user}
      point={position}
      caption={caption ?? (share.trip ? remainingTime : t('sos.symbol'))}
      isStale={share.sharingStatus === 'paused' || isStale(position.at, nowMs)}
    />
  );
}

// The others on the way to the guided outing. In a convoy, each shows its gap to the lead.

import type { ReactElement } from 'react';
import { describeConvoyGap } from '../../helpers/outings/convoyGap';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import { selectGuidedOuting } from '../../store/guidance/guidanceSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectVisibleShares } from '../../store/positions/positionSelectors';
import { ShareMarker } from '../sharing/ShareMarker';

export function ParticipantMarkers(): ReactElement[] {
  const wording = useWordingContext();
  const outing = useAppSelector(selectGuidedOuting);
  const shares = useAppSelector(selectVisibleShares);

  if (!outing) {
    return [];
  }

  return shares
    .filter(share => share.trip?.outingId === outing.id)
    .map(share => (
      <ShareMarker
        key={share.id}
        share={share}
        caption={describeConvoyGap(outing, share.user.id, wording)}
      />
    ));
}

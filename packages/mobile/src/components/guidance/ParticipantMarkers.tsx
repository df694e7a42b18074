// The others on the way to the guided outing, with their gaps in a convoy, or the sender of the guided SOS.

import type { ReactElement } from 'react';
import { describeConvoyGap } from '../../helpers/outings/convoyGap';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import {
  selectGuidedOuting,
  selectGuidedSos,
} from '../../store/guidance/guidanceSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectVisibleShares } from '../../store/positions/positionSelectors';
import { ShareMarker } from '../sharing/ShareMarker';

export function ParticipantMarkers(): ReactElement[] {
  const wording = useWordingContext();
  const outing = useAppSelector(selectGuidedOuting);
  const sos = useAppSelector(selectGuidedSos);
  const shares = useAppSelector(selectVisibleShares);

  return shares
    .filter(share =>
      outing ? share.trip?.outingId === outing.id : share.id === sos?.shareId
    )
    .map(share => (
      <ShareMarker
        key={share.id}
        share={share}
        caption={
          outing
            ? describeConvoyGap(outing, share.user.id, wording)
            : wording.t('sos.symbol')
        }
      />
    ));
}

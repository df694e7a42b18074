// A user whose share stopped recently: whether they arrived, and how long ago.

import type { ReactElement } from 'react';

import { computeProgress } from '../../helpers/outings/participantProgress';
import { convertEndedShareToParticipant } from '../../helpers/sharing/visibleShare';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import type { EndedShareResponse } from '../../services/api/generatedApi';
import { AppText } from '../common/AppText';
import { ParticipantRow } from '../outings/ParticipantRow';

interface EndedShareRowProps {
  share: EndedShareResponse;
}

export function EndedShareRow({ share }: EndedShareRowProps): ReactElement {
  const { formatters, nowMs } = useWordingContext();
  return (
    <ParticipantRow
      progress={computeProgress(convertEndedShareToParticipant(share), nowMs)}
    >
      <AppText variant="secondary">
        {formatters.formatElapsedTime(share.stoppedAt, nowMs)}
      </AppText>
    </ParticipantRow>
  );
}

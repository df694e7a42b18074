// What needs the user's attention on an open outing.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  OutingResponse,
  ParticipantResponse,
} from '../../services/api/generatedApi';
import { Notice } from '../common/Notice';
import { LocationNotices } from '../permissions/LocationNotices';
import { TripRestartNotice } from './TripRestartNotice';

interface OutingNoticesProps {
  outing: OutingResponse;
  ownParticipant: ParticipantResponse;
}

export function OutingNotices({
  outing,
  ownParticipant,
}: OutingNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { interruptedShare, withheldInvitationCount } = outing;
  return (
    <>
      <LocationNotices />
      {interruptedShare && ownParticipant.status === 'accepted' && (
        <TripRestartNotice
          outing={outing}
          share={interruptedShare}
          travelMode={ownParticipant.travelMode}
        />
      )}
      {withheldInvitationCount > 0 && (
        <Notice
          tone="neutral"
          message={t('outings.withheldInvitations', {
            withheldInvitationCount,
          })}
        />
      )}
    </>
  );
}

// Chooses the Outing card's actions by the user's status.
import type { ReactElement } from 'react';
import type {
  OutingResponse,
  ParticipantStatus,
} from '../../services/api/generatedApi';
import { InvitationActions } from './InvitationActions';
import { TripActions } from './TripActions';

interface OutingFooterProps {
  outing: OutingResponse;
  ownStatus: Exclude<ParticipantStatus, 'arrived'>;
}

export function OutingFooter({
  outing,
  ownStatus,
}: OutingFooterProps): ReactElement {
  return ownStatus === 'invited' || ownStatus === 'declined' ? (
    <InvitationActions
      outingId={outing.id}
      hasDeclined={ownStatus === 'declined'}
    />
  ) : (
    <TripActions outing={outing} isOnTheWay={ownStatus === 'on_the_way'} />
  );
}

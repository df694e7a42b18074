// The trips that others share with the user, followed by those that have just stopped.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListOutingsQuery } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import {
  selectEndedShares,
  selectVisibleShares,
} from '../../store/positions/positionSelectors';
import { RowCard } from '../common/RowCard';
import { Section } from '../common/Section';
import { EndedShareRow } from './EndedShareRow';
import { VisibleShareRow } from './VisibleShareRow';

interface VisibleTripSectionProps {
  /** `circle` holds the trips to outings that the user is not listed in. */
  scope: 'circle' | 'ownOutings';
}

export function VisibleTripSection({
  scope,
}: VisibleTripSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: outings = [] } = useListOutingsQuery();

  function isInScope(outingId: string): boolean {
    const isOwnOuting = outings.some(({ id }) => id === outingId);
    return scope === 'ownOutings' ? isOwnOuting : !isOwnOuting;
  }

  const openShares = useAppSelector(selectVisibleShares).filter(
    ({ trip }) => trip !== null && isInScope(trip.outingId)
  );
  const endedShares = useAppSelector(selectEndedShares).filter(share =>
    isInScope(share.outingId)
  );
  if (openShares.length === 0 && endedShares.length === 0) {
    return null;
  }
  return (
    <Section
      title={t(
        scope === 'circle' ? 'sharing.circleTrips' : 'sharing.sharingWithYou'
      )}
    >
      <RowCard>
        {openShares.map(share => (
          <VisibleShareRow key={share.id} share={share} />
        ))}
        {endedShares.map(share => (
          <EndedShareRow key={share.user.id} share={share} />
        ))}
      </RowCard>
    </Section>
  );
}

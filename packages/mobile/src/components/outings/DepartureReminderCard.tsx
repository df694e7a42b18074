// Leave by, on the Outing card. It opens the choice of travel mode.

import { useState, type ReactElement } from 'react';

import { needsDepartureReminder } from '../../helpers/outings/departureReminder';
import { describeDepartureTime } from '../../helpers/outings/punctualityText';
import { useWordingContext } from '../../hooks/common/useWordingContext';
import { useSession } from '../../hooks/session/useSession';
import type { OutingResponse } from '../../services/api/generatedApi';
import {
  selectDepartureReminder,
  selectTravelMode,
} from '../../store/departures/departureSelectors';
import { useAppSelector } from '../../store/hooks';
import { ListRow } from '../common/ListRow';
import { RowCard } from '../common/RowCard';
import { DepartureReminderSheet } from './DepartureReminderSheet';
import { TRAVEL_MODE_ICONS } from './outingIcons';

interface DepartureReminderCardProps {
  outing: OutingResponse;
}

/** Empty unless the user has yet to leave for a meet-up that has yet to start. */
export function DepartureReminderCard({
  outing,
}: DepartureReminderCardProps): ReactElement | null {
  const wording = useWordingContext();
  const { t, nowMs } = wording;
  const { userId } = useSession();
  const travelMode = useAppSelector(state => selectTravelMode(state, outing));
  const reminder = useAppSelector(state =>
    selectDepartureReminder(state, outing.id)
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function describeReminder(): string {
    if (!reminder) {
      return t('outings.departure.prompt');
    }
    return reminder.departureTimeMs === null
      ? t('outings.departure.unavailable')
      : describeDepartureTime(reminder.departureTimeMs, wording);
  }

  if (
    !needsDepartureReminder(outing, userId) ||
    Date.parse(outing.startAt) <= nowMs
  ) {
    return null;
  }
  return (
    <>
      <RowCard>
        <ListRow
          icon={TRAVEL_MODE_ICONS[travelMode]}
          title={describeReminder()}
          value={t(`sharing.travelModes.${travelMode}`)}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowCard>
      {isSheetOpen && (
        <DepartureReminderSheet
          outingId={outing.id}
          travelMode={travelMode}
          reminder={reminder}
          headline={describeReminder()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

// A ride in the timeline. The current one lists every stop ahead, the others only their last.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeLine } from '../../helpers/transit/instructions';
import {
  countRemainingStops,
  getStop,
  type TransitProgress,
} from '../../helpers/transit/progress';
import type { RideLeg } from '../../services/api/generatedApi';
import { useAppSelector } from '../../store/hooks';
import { selectTransitFormatters } from '../../store/transit/transitSelectors';
import { TimelineRow } from './TimelineRow';
import { VEHICLE_ICONS } from './vehicleIcons';

interface RideRowsProps {
  ride: RideLeg;
  isCurrent: boolean;
  progress: TransitProgress;
}

export function RideRows({
  ride,
  isCurrent,
  progress,
}: RideRowsProps): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useAppSelector(selectTransitFormatters);
  const alightingIndex = ride.stops.length - 1;
  const nextStopIndex =
    isCurrent && progress.stopIndex !== null
      ? Math.min(progress.stopIndex + 1, alightingIndex)
      : null;
  const delayMs = nextStopIndex === null ? 0 : progress.delayMs;

  return (
    <>
      <TimelineRow
        icon={VEHICLE_ICONS[ride.vehicleType]}
        title={t('transit.lineTowards', {
          line: describeLine(ride, t),
          headsign: ride.headsign,
        })}
        subtitle={t('transit.stopsFrom', {
          count: countRemainingStops(ride, 0),
          stopName: getStop(ride, 0).name,
        })}
        // Once on board, the scheduled departure would contradict the stops' measured times.
        time={
          nextStopIndex === null ? formatClockTime(ride.departureAt) : undefined
        }
        rail="ride"
        isCurrent={isCurrent}
      />
      {ride.stops.map(
        (stop, stopIndex) =>
          stopIndex >= (nextStopIndex ?? alightingIndex) && (
            <TimelineRow
              key={stopIndex}
              title={stop.name}
              subtitle={
                stopIndex === alightingIndex
                  ? t('transit.getOffHere')
                  : undefined
              }
              time={formatClockTime(Date.parse(stop.arrivalAt) + delayMs)}
              rail={stopIndex === alightingIndex ? 'walk' : 'ride'}
              isCurrent={stopIndex === nextStopIndex}
            />
          )
      )}
    </>
  );
}

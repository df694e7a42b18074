// Describes what the rider does next, for the screen and the lock screen.

import type { TFunction } from 'i18next';
import type { RideLeg } from '../../services/api/generatedApi';
import type { Formatters } from '../formatting/formatters';
import {
  countRemainingStops,
  getAlightingStop,
  getLeg,
  getStop,
  type TransitProgress,
} from './progress';
import { listRides, type TransitTrip } from './transitTrip';

type InstructionType = 'walk' | 'wait' | 'ride' | 'alightNext' | 'alightNow';

interface TransitInstruction {
  type: InstructionType;
  placeName: string;
  detail: string;
}

export interface TransitSummary {
  title: string;
  body: string;
}

export function describeLine(ride: RideLeg, t: TFunction): string {
  return t(`transit.lines.${ride.vehicleType}`, { line: ride.line });
}

function buildRideInstruction(
  ride: RideLeg,
  stopIndex: number,
  t: TFunction
): TransitInstruction {
  const count = countRemainingStops(ride, stopIndex);
  const stopName = getAlightingStop(ride).name;
  const line = describeLine(ride, t);
  if (count === 0) {
    return { type: 'alightNow', placeName: stopName, detail: line };
  }
  if (count === 1) {
    const detail = t('transit.stopsRemaining', { line, count });
    return { type: 'alightNext', placeName: stopName, detail };
  }
  return {
    type: 'ride',
    placeName: getStop(ride, stopIndex + 1).name,
    detail: t('transit.stopsUntil', { line, count, stopName }),
  };
}

export function buildInstruction(
  { legs, destName }: TransitTrip,
  { legIndex, stopIndex, delayMs }: TransitProgress,
  t: TFunction,
  { formatClockTime }: Formatters
): TransitInstruction {
  const leg = getLeg(legs, legIndex);
  const [ride] = listRides(legs.slice(legIndex));
  if (ride === undefined) {
    const time = formatClockTime(Date.parse(leg.arrivalAt) + delayMs);
    return {
      type: 'walk',
      placeName: destName,
      detail: t('transit.arriveAt', { time }),
    };
  }
  if (stopIndex !== null) {
    return buildRideInstruction(ride, stopIndex, t);
  }
  return {
    type: leg.kind === 'walk' ? 'walk' : 'wait',
    placeName: getStop(ride, 0).name,
    detail: t('transit.departure', {
      line: describeLine(ride, t),
      headsign: ride.headsign,
      time: formatClockTime(ride.departureAt),
    }),
  };
}

export function summarizeProgress(
  trip: TransitTrip,
  progress: TransitProgress,
  t: TFunction,
  formatters: Formatters
): TransitSummary {
  if (progress.disruption) {
    return {
      title: t(`transit.disruptions.${progress.disruption}`),
      body: t('transit.disruptionHint'),
    };
  }
  const { type, placeName, detail } = buildInstruction(
    trip,
    progress,
    t,
    formatters
  );
  return {
    title: t(`transit.instructions.${type}.title`, { placeName }),
    body: detail,
  };
}

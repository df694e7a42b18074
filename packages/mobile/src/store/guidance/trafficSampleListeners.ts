// Contributes a guided driver's speed to live traffic. Readings are taken by
// the clock, not by fix, so that stops weigh as much as they last.

import { v4 as generateUuid } from 'uuid';
import { SECOND_MS } from '../../config/time';
import { getReliableHeading } from '../../helpers/fixQuality';
import {
  getLengthMeters,
  isSameDirection,
  locateOffset,
} from '../../helpers/guidance/routeLine';
import {
  generatedApi,
  type SpeedReading,
} from '../../services/api/generatedApi';
import { getServerTimeMs } from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import { selectSettings } from '../preferences/preferenceSelectors';
import { selectProfile } from '../session/sessionSelectors';
import type { RootState } from '../types';
import {
  selectGuidedRoute,
  selectIsDriving,
  selectIsTracking,
  selectOffsetMeters,
  selectRouteProgress,
} from './guidanceSelectors';

const READING_INTERVAL_MS = 5 * SECOND_MS;
const READINGS_PER_UPLOAD = 6;

function selectIsContributing(state: RootState): boolean {
  return (
    selectIsDriving(state) &&
    state.connection.hasNetwork &&
    selectProfile(state)?.role === 'adult' &&
    selectSettings(state)?.trafficContribution === true
  );
}

function buildReading(state: RootState): SpeedReading | null {
  const line = selectGuidedRoute(state)?.line;
  const fix = selectRouteProgress(state)?.fix;
  if (!line || !fix || fix.speedMps === null || !selectIsTracking(state)) {
    return null;
  }
  const { point, bearing, offsetMeters } = locateOffset(
    line,
    selectOffsetMeters(state)
  );
  if (!isSameDirection(bearing, getReliableHeading(fix))) {
    return null;
  }
  return {
    id: generateUuid(),
    ...point,
    heading: bearing,
    speedMps: fix.speedMps,
    at: new Date(getServerTimeMs(state)).toISOString(),
    offsetMeters,
    remainingMeters: getLengthMeters(line) - offsetMeters,
  };
}

export function startTrafficSampleListeners(context: ListenerContext): void {
  const { dispatch, getState } = context;
  let readings: SpeedReading[] = [];

  context.watchState(selectIsContributing, () => {
    readings = [];
  });
  context.repeatWhile(selectIsContributing, READING_INTERVAL_MS, () => {
    readings = readings.concat(buildReading(getState()) ?? []);
    if (readings.length === READINGS_PER_UPLOAD) {
      dispatch(
        generatedApi.endpoints.uploadTrafficSamples.initiate(
          { readings },
          { track: false }
        )
      );
      readings = [];
    }
  });
}

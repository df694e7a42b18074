// Computes departure times from the phone's position, which the server uses for the one request.

import type { GeoPoint } from '../../helpers/geo';
import {
  buildReminder,
  computeDepartureTimeMs,
  computeTransitDepartureTimeMs,
  type DepartureRequest,
} from '../../helpers/outings/departureReminder';
import { getDestinationPoint } from '../../helpers/outings/participants';
import { generatedApi } from '../../services/api/generatedApi';
import { getServerTimeMs } from '../connection/connectionSlice';
import { readOwnPoint } from '../location/locationSlice';
import type { AppThunk } from '../types';
import {
  selectDepartureReminder,
  selectIsRequestCurrent,
} from './departureSelectors';
import { reminderComputed } from './departuresSlice';

const QUERY_OPTIONS = { subscribe: false, forceRefetch: true };

const { getTravelTimes, searchItineraries } = generatedApi.endpoints;

/** Resolves to null when the request fails. */
function fetchDepartureTimeMs(
  request: DepartureRequest,
  origin: GeoPoint
): AppThunk<Promise<number | null>> {
  const { startAt, travelMode } = request;
  const points = { origin, destination: getDestinationPoint(request) };
  return async dispatch => {
    if (travelMode === 'transit') {
      const search = await dispatch(
        searchItineraries.initiate(
          { ...points, arriveBy: startAt },
          QUERY_OPTIONS
        )
      );
      return search.isSuccess
        ? computeTransitDepartureTimeMs(startAt, search.data)
        : null;
    }
    const times = await dispatch(
      getTravelTimes.initiate(points, QUERY_OPTIONS)
    );
    return times.isSuccess
      ? computeDepartureTimeMs(startAt, times.data[`${travelMode}Seconds`])
      : null;
  };
}

export function computeReminders(
  requests: DepartureRequest[]
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const origin = await dispatch(readOwnPoint());
    for (const request of requests) {
      const departureTimeMs =
        origin && (await dispatch(fetchDepartureTimeMs(request, origin)));
      const state = getState();
      // The outing or the travel mode may have changed while waiting.
      if (selectIsRequestCurrent(state, request)) {
        const previous = selectDepartureReminder(state, request.outingId);
        const nowMs = getServerTimeMs(state);
        dispatch(
          reminderComputed(
            buildReminder(request, departureTimeMs, previous, nowMs)
          )
        );
      }
    }
  };
}

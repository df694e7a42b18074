// Requests routes from the server.

import { getReliableHeading } from '../../helpers/fixQuality';
import { extractPoint, type LocationFix } from '../../helpers/geo';
import { computeTotalSeconds } from '../../helpers/guidance/remainingTime';
import { generatedApi, type RoutePlan } from '../../services/api/generatedApi';
import type { AppThunk, RootState } from '../types';
import {
  selectGuidedTrip,
  selectIsGuiding,
  selectLatestDestination,
  selectRemainingSeconds,
} from './guidanceSelectors';
import {
  planningEnded,
  planningStarted,
  routeAdopted,
  type PlanningReason,
} from './guidanceSlice';

const MIN_SAVED_SECONDS = 120;

function isFasterPlan(plan: RoutePlan, state: RootState): boolean {
  const savedSeconds =
    (selectRemainingSeconds(state) ?? 0) -
    computeTotalSeconds(plan.conditions.segments);
  return savedSeconds >= MIN_SAVED_SECONDS;
}

/** A route that avoids traffic is adopted only if it saves time. A failure keeps the current route. */
export function requestRoute(
  origin: LocationFix,
  reason: PlanningReason
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const trip = selectGuidedTrip(getState());
    const destination = selectLatestDestination(getState());
    if (!trip || !destination || getState().guidance.isPlanning) {
      return;
    }
    const request = {
      origin: extractPoint(origin),
      heading: getReliableHeading(origin),
      destination: extractPoint(destination),
      travelMode: trip.travelMode,
    };

    dispatch(planningStarted());
    const { data: plan, error } = await dispatch(
      generatedApi.endpoints.planRoute.initiate(request, { track: false })
    );
    if (selectGuidedTrip(getState()) !== trip) {
      return;
    }
    if (
      plan &&
      selectIsGuiding(getState()) &&
      (reason !== 'traffic' || isFasterPlan(plan, getState()))
    ) {
      dispatch(
        routeAdopted({
          plan,
          destination: request.destination,
          startTimeMs: origin.timestampMs,
          reason,
        })
      );
    }
    dispatch(planningEnded(error));
  };
}

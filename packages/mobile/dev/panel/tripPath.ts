// The rest of the simulated phone's trip: its guided route, its transit itinerary, or the route to its outing.

import type { GeoPoint } from '../../src/helpers/geo';
import { sliceLine } from '../../src/helpers/guidance/routeLine';
import { parseRouteGeometry } from '../../src/helpers/routeGeometry';
import type { TransitProgress } from '../../src/helpers/transit/progress';
import type { ItineraryLeg } from '../../src/services/api/generatedApi';
import {
  selectGuidedRoute,
  selectOffsetMeters,
} from '../../src/store/guidance/guidanceSelectors';
import {
  selectTransitProgress,
  selectTransitTrip,
} from '../../src/store/transit/transitSelectors';
import type { ApiClient } from '../api/apiClient';
import type { SimulatedPhone } from '../preview/SimulatedPhone';
import { createPhoneApi } from './phoneApi';

function listRemainingPoints(
  legs: ItineraryLeg[],
  { legIndex, stopIndex }: TransitProgress
): GeoPoint[] {
  return legs
    .slice(legIndex)
    .flatMap<GeoPoint>(leg =>
      leg.kind === 'ride' ? leg.stops : [leg.destination]
    )
    .slice(stopIndex === null ? 0 : stopIndex + 1);
}

async function planOutingRoute(
  api: ApiClient,
  origin: GeoPoint
): Promise<GeoPoint[]> {
  const shares = await api.listOwnShares();
  const trip = shares.find(share => share.trip && !share.stoppedAt)?.trip;
  if (!trip) {
    throw new Error('Start a trip first.');
  }
  const destination = { lat: trip.destLat, lng: trip.destLng };
  const travelMode = trip.travelMode === 'walk' ? 'walk' : 'drive';
  const { polyline } = await api.planRoute({ origin, destination, travelMode });
  return [...parseRouteGeometry(polyline), destination];
}

export async function findTripPath(phone: SimulatedPhone): Promise<GeoPoint[]> {
  const { location } = phone.device.geolocation;
  if (!location) {
    throw new Error('Move the phone to a place first.');
  }
  const origin = { lat: location.lat, lng: location.lng };
  const state = phone.application.store.getState();
  const guidedRoute = selectGuidedRoute(state);
  if (guidedRoute) {
    const remainingLine = sliceLine(
      guidedRoute.line,
      selectOffsetMeters(state),
      Infinity
    );
    return [
      origin,
      ...remainingLine.map(({ point }) => point),
      guidedRoute.destination,
    ];
  }
  const transitTrip = selectTransitTrip(state);
  const points = transitTrip
    ? listRemainingPoints(transitTrip.legs, selectTransitProgress(state))
    : await planOutingRoute(createPhoneApi(phone), origin);
  return [origin, ...points];
}

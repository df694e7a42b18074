// The path from the simulated phone to the destination of its user's trip.

import type { GeoPoint } from '../../src/helpers/geo';
import { parseRouteGeometry } from '../../src/helpers/routeGeometry';
import type { SimulatedPhone } from '../preview/SimulatedPhone';
import { createPhoneApi } from './phoneApi';

export async function findTripPath(phone: SimulatedPhone): Promise<GeoPoint[]> {
  const api = createPhoneApi(phone);
  const shares = await api.listOwnShares();
  const trip = shares.find(share => share.trip && !share.stoppedAt)?.trip;
  const { location } = phone.device.geolocation;
  if (!trip || !location) {
    throw new Error('The phone needs a started trip and a position.');
  }
  const origin = { lat: location.lat, lng: location.lng };
  const destination = { lat: trip.destLat, lng: trip.destLng };
  const travelMode = trip.travelMode === 'walk' ? 'walk' : 'drive';
  const { polyline } = await api.planRoute({ origin, destination, travelMode });
  return [origin, ...parseRouteGeometry(polyline), destination];
}

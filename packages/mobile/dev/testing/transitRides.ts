// Moves a test's phone along the transit trip of `buildTransitTrip`.

import { MINUTE_MS } from '../../src/config/time';
import type { GeoPoint } from '../../src/helpers/geo';
import { transitTripStarted } from '../../src/store/transit/transitSlice';
import { buildTransitTrip, GRID_POINTS } from '../factories/itineraries';
import type { TestApp } from './TestApp';

const FIXES_PER_POINT = 6;

/** Ends at stop A, at the time of the first departure. */
export async function startTripAtFirstStop(app: TestApp): Promise<void> {
  await app.dispatch(transitTripStarted(buildTransitTrip()));
  await app.runAndWait(() => app.device.geolocation.emitFix(GRID_POINTS.A));
  await app.advanceTime(4 * MINUTE_MS);
}

/** Reaches each point 2 minutes after the previous one, as the timetable does. */
export async function travelThrough(
  app: TestApp,
  ...points: GeoPoint[]
): Promise<void> {
  const { geolocation } = app.device;
  for (const end of points) {
    const start = geolocation.location ?? end;
    for (let step = 1; step <= FIXES_PER_POINT; step += 1) {
      geolocation.location = null;
      await app.advanceTime((2 * MINUTE_MS) / FIXES_PER_POINT);
      await app.runAndWait(() =>
        geolocation.emitFix({
          lat: start.lat + ((end.lat - start.lat) * step) / FIXES_PER_POINT,
          lng: start.lng + ((end.lng - start.lng) * step) / FIXES_PER_POINT,
        })
      );
    }
  }
}

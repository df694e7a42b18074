// Starts guidance in a Jest test, and moves the phone along a track.

import {
  guidanceStarted,
  type GuidedTrip,
} from '../../src/store/guidance/guidanceSlice';
import { DEFAULT_DESTINATION } from '../factories/outings';
import type { TrackPoint } from '../factories/routes';
import type { TestApp } from './TestApp';

export function startGuidance(
  app: TestApp,
  overrides: Partial<GuidedTrip> = {}
): Promise<void> {
  const trip: GuidedTrip = {
    source: { type: 'outing', id: 'outing-1' },
    destination: DEFAULT_DESTINATION,
    destinationName: 'Lake Park',
    travelMode: 'drive',
    ...overrides,
  };
  return app.dispatch(guidanceStarted(trip));
}

/** Reports one fix a second. */
export async function followTrack(
  app: TestApp,
  track: TrackPoint[]
): Promise<void> {
  for (const point of track) {
    await app.advanceTime(1000);
    await app.runAndWait(() => app.device.geolocation.emitFix(point));
  }
}

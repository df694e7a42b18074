// Moves the simulated phone along a path. Its position is a function of the
// page's clock, so advancing that clock also advances the phone.

import { SECOND_MS } from '../../src/config/time';
import type { GeoPoint } from '../../src/helpers/geo';
import {
  buildRouteLine,
  getLengthMeters,
  locateOffset,
  type RouteLine,
} from '../../src/helpers/guidance/routeLine';
import type { FakeGeolocation, FakeLocation } from '../fakes/FakeGeolocation';

interface Movement {
  line: RouteLine;
  speedMps: number;
  startTimeMs: number;
}

function computeLocation({
  line,
  speedMps,
  startTimeMs,
}: Movement): FakeLocation {
  const offsetMeters = (speedMps * (Date.now() - startTimeMs)) / SECOND_MS;
  const { point, bearing } = locateOffset(line, offsetMeters);
  return offsetMeters < getLengthMeters(line)
    ? { ...point, speedMps, heading: bearing }
    : point;
}

export class LocationSimulator {
  private movement: Movement | null = null;

  constructor(private readonly geolocation: FakeGeolocation) {}

  /** Stops any movement. Null means that the phone has no signal. */
  setLocation(location: FakeLocation | null): void {
    this.movement = null;
    this.geolocation.location = location;
    this.reportFix();
  }

  /** The phone stays at the end of `path` once it gets there. */
  followPath(path: GeoPoint[], speedMps: number): void {
    this.movement = {
      line: buildRouteLine(path),
      speedMps,
      startTimeMs: Date.now(),
    };
    this.reportFix();
  }

  stopMoving(): void {
    const { location } = this.geolocation;
    this.setLocation(location && { ...location, speedMps: 0, heading: null });
  }

  reportFix(): void {
    const location = this.movement
      ? computeLocation(this.movement)
      : this.geolocation.location;
    if (location) {
      this.geolocation.emitFix(location);
    }
  }
}

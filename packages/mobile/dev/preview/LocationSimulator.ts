// Moves the simulated phone along a path. Its position is a function of the
// page's clock, so advancing that clock also advances the phone.

import { along } from '@turf/along';
import { bearing } from '@turf/bearing';
import { bearingToAzimuth, lineString } from '@turf/helpers';

import {
  computeDistanceMeters,
  convertToGeoJsonPosition,
  type GeoPoint,
} from '../../src/helpers/geo';
import type { FakeGeolocation, FakeLocation } from '../fakes/FakeGeolocation';

interface Movement {
  path: GeoPoint[];
  speedMps: number;
  startTimeMs: number;
}

function findPointAlong(path: GeoPoint[], distanceMeters: number): GeoPoint {
  const line = lineString(path.map(convertToGeoJsonPosition));
  const { geometry } = along(line, distanceMeters, { units: 'meters' });
  const [lng, lat] = geometry.coordinates as [number, number];
  return { lat, lng };
}

function computeLocation({
  path,
  speedMps,
  startTimeMs,
}: Movement): FakeLocation {
  const travelledMeters = (speedMps * (Date.now() - startTimeMs)) / 1000;
  const point = findPointAlong(path, travelledMeters);
  const nextPoint = findPointAlong(path, travelledMeters + 1);
  if (computeDistanceMeters(point, nextPoint) === 0) {
    return point;
  }
  const heading = bearingToAzimuth(
    bearing(
      convertToGeoJsonPosition(point),
      convertToGeoJsonPosition(nextPoint)
    )
  );
  return { ...point, speedMps, heading };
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
    this.movement = { path, speedMps, startTimeMs: Date.now() };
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

// A GPS receiver that reports the fixes that a test gives it.

import type { GeoPoint, LocationFix } from '../../src/helpers/geo';
import type {
  Geolocation,
  LocationFailure,
  Unsubscribe,
} from '../../src/services/device/types';
import { buildLocationFix } from '../factories/locations';
import type { FakePermissions } from './FakePermissions';
import { createEmitter } from '../../src/helpers/emitter';

export type FakeLocation = GeoPoint & Partial<LocationFix>;

export class FakeGeolocation implements Geolocation {
  private watcherCount = 0;
  private readonly fixes = createEmitter<LocationFix>();
  private readonly failures = createEmitter<LocationFailure>();

  /** A null `location` means that the phone has no signal. */
  constructor(
    private readonly permissions: FakePermissions,
    public location: FakeLocation | null = null
  ) {}

  get isWatching(): boolean {
    return this.watcherCount > 0;
  }

  watchLocation(
    onFix: (fix: LocationFix) => void,
    onFailure: (failure: LocationFailure) => void
  ): Unsubscribe {
    const unsubscribeFromFixes = this.fixes.subscribe(onFix);
    const unsubscribeFromFailures = this.failures.subscribe(onFailure);
    if (!this.permissions.isGranted('location')) {
      Promise.resolve().then(() => this.emitFailure('permissionDenied'));
    }
    this.watcherCount += 1;
    return () => {
      this.watcherCount -= 1;
      unsubscribeFromFixes();
      unsubscribeFromFailures();
    };
  }

  async readDevicePosition(): Promise<LocationFix | null> {
    return this.location && this.permissions.isGranted('location')
      ? buildLocationFix(this.location)
      : null;
  }

  /** Moves the phone and reports one fix, dated now unless `location` has a timestamp. */
  emitFix(location: FakeLocation): void {
    this.location = location;
    if (this.permissions.isGranted('location')) {
      this.fixes.emit(buildLocationFix(location));
    } else {
      this.emitFailure('permissionDenied');
    }
  }

  emitFailure(failure: LocationFailure): void {
    this.failures.emit(failure);
  }
}

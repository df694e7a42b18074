// GPS fixes from react-native-geolocation-service.

import GeolocationService, {
  PositionError,
  type GeoOptions,
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import type { LocationFix } from '../../helpers/geo';
import { appLifecycle } from './appLifecycle';
import type { Geolocation } from './types';

const FIX_INTERVAL_MS = 1000;
const SINGLE_FIX_TIMEOUT_MS = 10_000;
const MAX_CACHED_FIX_AGE_MS = 10_000;
const DIALOG_COOLDOWN_MS = 60_000;

const WATCH_OPTIONS: GeoWatchOptions = {
  enableHighAccuracy: true,
  // The default of 100 m would suppress the fixes that confirm an arrival.
  distanceFilter: 0,
  interval: FIX_INTERVAL_MS,
  fastestInterval: FIX_INTERVAL_MS,
  // Uses GPS alone when the user declines Google's network location.
  forceRequestLocation: true,
  showsBackgroundLocationIndicator: true,
};

const SINGLE_FIX_OPTIONS: GeoOptions = {
  enableHighAccuracy: true,
  timeout: SINGLE_FIX_TIMEOUT_MS,
  maximumAge: MAX_CACHED_FIX_AGE_MS,
  forceRequestLocation: true,
  showLocationDialog: false,
};

// iOS marks an invalid position, speed or heading with a negative value.
// Android reports an unknown heading as 0.
function convertToFix({ coords, timestamp }: GeoPosition): LocationFix | null {
  const { latitude, longitude, accuracy, speed, heading } = coords;
  if (accuracy < 0) {
    return null;
  }
  return {
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy,
    speedMps: speed !== null && speed >= 0 ? speed : null,
    heading: heading !== null && heading > 0 ? heading : null,
    timestampMs: Math.round(timestamp),
  };
}

let lastWatchEndTimeMs = 0;

// Android's dialog that turns location on puts the app in the background. That can
// pause sharing, so a refusal would restart the watcher and show the dialog again.
function canShowLocationDialog(): boolean {
  return (
    appLifecycle.isForeground() &&
    Date.now() - lastWatchEndTimeMs > DIALOG_COOLDOWN_MS
  );
}

export const geolocation: Geolocation = {
  watchLocation(onFix, onFailure) {
    const watchId = GeolocationService.watchPosition(
      position => {
        const fix = convertToFix(position);
        if (fix) {
          onFix(fix);
        }
      },
      ({ code }) =>
        onFailure(
          code === PositionError.PERMISSION_DENIED
            ? 'permissionDenied'
            : 'unavailable'
        ),
      { ...WATCH_OPTIONS, showLocationDialog: canShowLocationDialog() }
    );
    return () => {
      lastWatchEndTimeMs = Date.now();
      GeolocationService.clearWatch(watchId);
    };
  },

  readDevicePosition: () =>
    new Promise(resolve =>
      GeolocationService.getCurrentPosition(
        position => resolve(convertToFix(position)),
        () => resolve(null),
        SINGLE_FIX_OPTIONS
      )
    ),
};

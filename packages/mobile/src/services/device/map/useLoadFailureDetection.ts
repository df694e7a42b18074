// Detects that the map's tiles did not load; react-native-maps has no event for it.

import { useEffect, useEffectEvent, useState, type RefObject } from 'react';
import { AppState, Platform } from 'react-native';
import type MapView from 'react-native-maps';
import type { MapViewProps, Region } from 'react-native-maps';
import type { MapCamera } from '../mapTypes';

const LOAD_TIMEOUT_MS = 15_000;
const SNAPSHOT_SIZE = 64;

// MapKit emits no load event, but a snapshot fails when its tiles are unavailable.
async function isSnapshotFailing(
  map: MapView,
  region: Region
): Promise<boolean> {
  try {
    await map.takeSnapshot({
      width: SNAPSHOT_SIZE,
      height: SNAPSHOT_SIZE,
      region,
      result: 'base64',
    });
    return false;
  } catch (error) {
    return (error as { code?: string }).code === 'snapshotterError';
  }
}

export function useLoadFailureDetection(
  mapRef: RefObject<MapView | null>,
  camera: MapCamera | null,
  onLoadFailure: () => void
): Pick<MapViewProps, 'onMapLoaded' | 'onRegionChangeComplete'> {
  const [isLoaded, setIsLoaded] = useState(false);
  const [region, setRegion] = useState<Region | null>(null);

  const handleTimeout = useEffectEvent(async () => {
    const map = mapRef.current;
    if (!map || AppState.currentState === 'background') {
      return;
    }
    if (Platform.OS === 'android') {
      onLoadFailure();
    } else if (region && (await isSnapshotFailing(map, region))) {
      onLoadFailure();
    } else {
      setIsLoaded(region !== null);
    }
  });

  // Google Maps emits onMapLoaded only at rest, so each movement restarts the timeout.
  useEffect(() => {
    if (!isLoaded) {
      const timer = setTimeout(() => handleTimeout(), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [camera, isLoaded, region]);

  return {
    onMapLoaded: () => setIsLoaded(true),
    onRegionChangeComplete: isLoaded
      ? undefined
      : nextRegion => setRegion(nextRegion),
  };
}

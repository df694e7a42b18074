// What a map gives to its markers and polylines.

import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, useContext } from 'react';

import type { MapPolylineProps } from '../../../src/services/device/mapTypes';

interface MapContextValue {
  map: MapLibreMap;
  /** Returns the function that removes `polyline`. */
  addPolyline(polyline: MapPolylineProps): () => void;
}

export const MapContext = createContext<MapContextValue | null>(null);

export function useMapContext(): MapContextValue {
  const value = useContext(MapContext);
  if (!value) {
    throw new Error('A marker or polyline must be rendered inside a map view');
  }
  return value;
}

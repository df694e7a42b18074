// Adds a line to the enclosing map's style while it is mounted.

import { useEffect } from 'react';

import type { MapPolylineProps } from '../../../src/services/device/mapTypes';
import { useMapContext } from './MapContext';

export function BrowserMapPolyline({
  points,
  color,
  width,
  isDashed,
}: MapPolylineProps): null {
  const { addPolyline } = useMapContext();

  useEffect(
    () => addPolyline({ points, color, width, isDashed }),
    [addPolyline, points, color, width, isDashed]
  );

  return null;
}

// A line on the map.

import { useMemo, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';
import type { MapPolylineProps } from '../mapTypes';
import { convertToLatLng } from './mapGeometry';

const DASH_PATTERN = [1, 12];

export function NativeMapPolyline({
  points,
  color,
  width,
  isDashed = false,
}: MapPolylineProps): ReactElement {
  const coordinates = useMemo(() => points.map(convertToLatLng), [points]);

  return (
    <Polyline
      // Android keeps a dash pattern after the prop is removed.
      key={isDashed ? 'dashed' : 'solid'}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
    />
  );
}

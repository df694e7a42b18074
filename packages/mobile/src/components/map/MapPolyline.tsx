// A line on the map. A failed map has none.
import { use, type ReactElement } from 'react';
import { useDevice } from '../../context/DeviceContext';
import type { MapPolylineProps } from '../../services/device/mapTypes';
import { MapFailureContext } from './MapCanvas';

export function MapPolyline(props: MapPolylineProps): ReactElement | null {
  const { map } = useDevice();
  return use(MapFailureContext) ? null : <map.Polyline {...props} />;
}

// The display-only map that an entry point injects.

import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { GeoPoint } from '../../helpers/geo';

export type MapCamera =
  /** Shows all `points`; a single point at street scale. */
  | { type: 'fit'; points: GeoPoint[] }
  /** Close and tilted, with `heading` at the top. */
  | { type: 'follow'; point: GeoPoint; heading: number };

export interface MapViewProps {
  /**
   * Applied when its identity or an inset changes; the user can pan in
   * between. Null leaves the camera where it is.
   */
  camera: MapCamera | null;
  /** The heights that other views cover. The camera uses the rest. */
  topInset: number;
  bottomInset: number;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onPress?(point: GeoPoint): void;
  onPan?(): void;
  /** The map or its tiles did not load. */
  onLoadFailure(): void;
  /** Markers and polylines, or components that render them. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  point: GeoPoint;
  accessibilityLabel: string;
  zIndex?: number;
  /** Moves to a new `point` over the same time as the following camera. */
  isAnimated?: boolean;
  /** Drawn centred on `point`. */
  children: ReactElement;
}

export interface MapPolylineProps {
  points: GeoPoint[];
  color: string;
  width: number;
  isDashed?: boolean;
}

export interface MapComponents {
  /** Fills its parent. */
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Polyline: ComponentType<MapPolylineProps>;
}

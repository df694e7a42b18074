// A marker that shows a React view.

import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';
import type { MapMarkerProps } from '../mapTypes';
import { convertToLatLng } from './mapGeometry';
import { useAnimatedPoint } from './useAnimatedPoint';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** The first follows the view's update; the others follow a photo's download. */
const REDRAW_DELAYS_MS = [50, 700, 3000];

export function NativeMapMarker({
  point,
  accessibilityLabel,
  zIndex,
  isAnimated = false,
  children,
}: MapMarkerProps): ReactElement {
  const markerRef = useRef<MapMarker>(null);
  const displayedPoint = useAnimatedPoint(point, isAnimated);

  // Android shows a bitmap of the view, and refreshes it only on a layout change.
  useEffect(() => {
    if (Platform.OS === 'android') {
      const timers = REDRAW_DELAYS_MS.map(delay =>
        setTimeout(() => markerRef.current?.redraw(), delay)
      );
      return () => timers.forEach(timer => clearTimeout(timer));
    }
  }, [children]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(displayedPoint)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
    >
      <View
        accessible
        accessibilityLabel={accessibilityLabel}
        collapsable={false}
      >
        {children}
      </View>
    </Marker>
  );
}

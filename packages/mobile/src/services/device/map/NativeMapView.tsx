// The map: Apple Maps on iOS and Google Maps on Android.

import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type MapPressEvent } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapCamera, MapViewProps } from '../mapTypes';
import {
  computeBoundingCorners,
  computeMapPadding,
  convertToLatLng,
} from './mapGeometry';
import { FOLLOW_ANIMATION_MS } from './useAnimatedPoint';
import { useLoadFailureDetection } from './useLoadFailureDetection';

/** Keeps a marker at the edge of the bounds whole. */
const FIT_PADDING = { top: 48, right: 48, bottom: 48, left: 48 };
/** Lets a new mapPadding apply first: on Android it cancels a camera animation. */
const CAMERA_DELAY_MS = 50;
const FOLLOW_PITCH_DEGREES = 45;
// Google Maps reads the zoom level and Apple Maps the altitude.
const FOLLOW_ZOOM_LEVEL = 17;
const FOLLOW_ALTITUDE_METERS = 500;

function applyCamera(map: MapView, camera: MapCamera, animated: boolean): void {
  if (camera.type === 'follow') {
    map.animateCamera(
      {
        center: convertToLatLng(camera.point),
        heading: camera.heading,
        pitch: FOLLOW_PITCH_DEGREES,
        zoom: FOLLOW_ZOOM_LEVEL,
        altitude: FOLLOW_ALTITUDE_METERS,
      },
      { duration: FOLLOW_ANIMATION_MS }
    );
  } else if (camera.points.length > 0) {
    map.fitToCoordinates(computeBoundingCorners(camera.points), {
      edgePadding: FIT_PADDING,
      animated,
    });
  }
}

function PlatformMapView({
  camera,
  topInset,
  bottomInset,
  colorScheme,
  accessibilityLabel,
  onPress,
  onPan,
  onLoadFailure,
  children,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const hasAppliedCamera = useRef(false);
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const loadHandlers = useLoadFailureDetection(mapRef, camera, onLoadFailure);

  useEffect(() => {
    const map = mapRef.current;
    if (map && camera && isReady && height > 0) {
      const timer = setTimeout(() => {
        applyCamera(map, camera, hasAppliedCamera.current && !isMotionReduced);
        hasAppliedCamera.current = true;
      }, CAMERA_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [camera, isReady, isMotionReduced, height, topInset, bottomInset]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A marker's press bubbles up to the map.
    if (nativeEvent.action !== 'marker-press') {
      const { latitude, longitude } = nativeEvent.coordinate;
      onPress?.({ lat: latitude, lng: longitude });
    }
  }

  return (
    <MapView
      ref={mapRef}
      style={[StyleSheet.absoluteFill, styles.map]}
      accessibilityLabel={accessibilityLabel}
      userInterfaceStyle={colorScheme}
      mapPadding={computeMapPadding(height, topInset, bottomInset)}
      moveOnMarkerPress={false}
      // Android otherwise withholds onPress for a tap on a place label.
      poiClickEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      onMapReady={() => setIsReady(true)}
      onPanDrag={onPan && (() => onPan())}
      onPress={handlePress}
      {...loadHandlers}
    >
      {children}
    </MapView>
  );
}

export function NativeMapView(props: MapViewProps): ReactElement {
  // Google Maps reads userInterfaceStyle only when the view is created.
  return <PlatformMapView key={props.colorScheme} {...props} />;
}

const styles = StyleSheet.create({
  map: { direction: 'ltr' },
});

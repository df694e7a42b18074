// Applies the app's camera to a MapLibre map, with the native map's geometry.

import type { Map as MapLibreMap } from 'maplibre-gl';

import {
  computeBoundingCorners,
  computeMapPadding,
} from '../../../src/services/device/map/mapGeometry';
import type { MapCamera } from '../../../src/services/device/mapTypes';

interface CameraOptions {
  mapHeight: number;
  topInset: number;
  bottomInset: number;
  animate: boolean;
}

const FIT_PADDING = 48;
const FIT_ANIMATION_MS = 400;
const FOLLOW_ANIMATION_MS = 1000;
const FOLLOW_PITCH_DEGREES = 45;
/** MapLibre's tiles are twice as wide as Google's, so this is Google's level 17. */
const FOLLOW_ZOOM_LEVEL = 16;

export function applyCamera(
  map: MapLibreMap,
  camera: MapCamera,
  { mapHeight, topInset, bottomInset, animate }: CameraOptions
): void {
  const { top, bottom } = computeMapPadding(mapHeight, topInset, bottomInset);
  if (camera.type === 'follow') {
    map.easeTo({
      center: camera.point,
      bearing: camera.heading,
      pitch: FOLLOW_PITCH_DEGREES,
      zoom: FOLLOW_ZOOM_LEVEL,
      offset: [0, (top - bottom) / 2],
      duration: FOLLOW_ANIMATION_MS,
      easing: progress => progress,
      animate,
    });
  } else if (camera.points.length > 0) {
    const bounds = new maplibregl.LngLatBounds();
    for (const corner of computeBoundingCorners(camera.points)) {
      bounds.extend([corner.longitude, corner.latitude]);
    }
    map.fitBounds(bounds, {
      padding: {
        top: top + FIT_PADDING,
        bottom: bottom + FIT_PADDING,
        left: FIT_PADDING,
        right: FIT_PADDING,
      },
      pitch: 0,
      linear: true,
      duration: FIT_ANIMATION_MS,
      animate,
    });
  }
}

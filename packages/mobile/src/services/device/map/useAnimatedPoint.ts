// Moves a point to its new value in small steps. The library's animateMarkerToCoordinate
// cannot do this: on iOS it ignores a call that arrives during an animation.

import { useEffect, useRef, useState } from 'react';
import type { GeoPoint } from '../../../helpers/geo';

export const FOLLOW_ANIMATION_MS = 1000;

const FRAME_INTERVAL_MS = 50;

export function useAnimatedPoint(
  target: GeoPoint,
  isAnimated: boolean
): GeoPoint {
  const { lat, lng } = target;
  const [point, setPoint] = useState(target);
  const pointRef = useRef(point);

  useEffect(() => {
    if (!isAnimated) {
      return;
    }
    const start = pointRef.current;
    const startTimeMs = Date.now();
    const timer = setInterval(() => {
      const fraction = Math.min(
        1,
        (Date.now() - startTimeMs) / FOLLOW_ANIMATION_MS
      );
      pointRef.current = {
        lat: start.lat + (lat - start.lat) * fraction,
        lng: start.lng + (lng - start.lng) * fraction,
      };
      setPoint(pointRef.current);
      if (fraction === 1) {
        clearInterval(timer);
      }
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAnimated, lat, lng]);

  return isAnimated ? point : target;
}

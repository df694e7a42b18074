// A camera that keeps markers in view without following each small move.
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { computeDistanceMeters, type GeoPoint } from '../../helpers/geo';
import { useGetRegionQuery } from '../../services/api/generatedApi';
import type { MapCamera } from '../../services/device/mapTypes';
import { useAppSelector } from '../../store/hooks';
import { selectOwnFix } from '../../store/location/locationSlice';
import { selectPosition } from '../../store/positions/positionSelectors';

/** What the camera shows, besides this phone's own position. */
export interface MapFocus {
  userIds?: string[];
  points?: GeoPoint[];
}

const MIN_REFIT_METERS = 100;
/** Of the markers' spread. Smaller than the camera's padding, so none leaves the view. */
const REFIT_SPREAD_FRACTION = 0.1;

function isSameFraming(previous: GeoPoint[], next: GeoPoint[]): boolean {
  const [origin] = previous;
  if (origin === undefined || previous.length !== next.length) {
    return previous.length === next.length;
  }
  const spreadMeters = Math.max(
    ...previous.map(point => computeDistanceMeters(origin, point))
  );
  const refitMeters = Math.max(
    MIN_REFIT_METERS,
    spreadMeters * REFIT_SPREAD_FRACTION
  );
  return next.every(
    (point, index) =>
      computeDistanceMeters(point, previous[index] ?? point) < refitMeters
  );
}

/** With nothing to show, the camera frames the imported region. */
export function useFitCamera({
  userIds = [],
  points = [],
}: MapFocus): MapCamera | null {
  const framedPoints = useAppSelector(
    state =>
      [
        ...points,
        selectOwnFix(state),
        ...userIds.map(id => selectPosition(state, id)),
      ].flatMap(point => point ?? []),
    isSameFraming
  );
  const { currentData: region } = useGetRegionQuery(
    framedPoints.length === 0 ? undefined : skipToken
  );

  return useMemo(() => {
    if (framedPoints.length > 0) {
      return { type: 'fit', points: framedPoints };
    }
    return region
      ? { type: 'fit', points: [region.southWest, region.northEast] }
      : null;
  }, [framedPoints, region]);
}

// The map of the Navigation screen. Its camera follows the phone, shows the route, or stays where the user panned.

import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { GeoPoint } from '../../helpers/geo';
import { locateOffset } from '../../helpers/guidance/routeLine';
import type { MapCamera } from '../../services/device/mapTypes';
import {
  selectGuidedPoint,
  selectGuidedRoute,
  selectOffsetMeters,
} from '../../store/guidance/guidanceSelectors';
import { useAppSelector } from '../../store/hooks';
import { MapCanvas, type MapCanvasProps } from '../map/MapCanvas';
import { OwnPositionMarker } from '../map/OwnPositionMarker';
import { HeadingMarker } from './HeadingMarker';
import { RoutePolylines } from './RoutePolylines';

export type CameraMode = 'follow' | 'overview' | 'free';

interface GuidanceMapProps extends Omit<MapCanvasProps, 'camera'> {
  cameraMode: CameraMode;
  destination: GeoPoint;
}

/** The phone is centred in a band above the controls, so that more of the road ahead shows. */
const FOLLOW_BAND_FRACTION = 0.28;

export function GuidanceMap({
  cameraMode,
  destination,
  topInset,
  children,
  ...mapProps
}: GuidanceMapProps): ReactElement {
  const { height } = useWindowDimensions();
  const route = useAppSelector(selectGuidedRoute);
  const point = useAppSelector(selectGuidedPoint);
  const offsetMeters = useAppSelector(selectOffsetMeters);

  const overviewCamera = useMemo<MapCamera>(
    () => ({
      type: 'fit',
      points: [
        destination,
        ...(route?.line ?? []).map(location => location.point),
      ],
    }),
    [destination, route]
  );
  const followCamera = useMemo<MapCamera | null>(
    () =>
      point &&
      route && {
        type: 'follow',
        point,
        heading:
          point.heading ?? locateOffset(route.line, offsetMeters).bearing,
      },
    [offsetMeters, point, route]
  );
  const cameras = {
    follow: followCamera ?? overviewCamera,
    overview: overviewCamera,
    free: null,
  };
  const camera = cameras[cameraMode];

  return (
    <MapCanvas
      {...mapProps}
      camera={camera}
      topInset={
        camera === overviewCamera
          ? topInset
          : Math.max(
              0,
              height * (1 - FOLLOW_BAND_FRACTION) - mapProps.bottomInset
            )
      }
    >
      {route && <RoutePolylines route={route} />}
      {children}
      {camera?.type === 'follow' ? (
        <HeadingMarker point={camera.point} />
      ) : (
        <OwnPositionMarker />
      )}
    </MapCanvas>
  );
}

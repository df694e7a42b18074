// The rest of the route, coloured by traffic. A road without data has the route colour.

import { memo, type ReactElement } from 'react';
import { usePalette } from '../../context/AppearanceContext';
import type { GuidedRoute } from '../../helpers/guidance/guidedRoute';
import { listRemainingStretches } from '../../helpers/guidance/routeStretches';
import type { TrafficLevel } from '../../services/api/generatedApi';
import { selectOffsetMeters } from '../../store/guidance/guidanceSelectors';
import { selectStretches } from '../../store/guidance/trafficSelectors';
import { useAppSelector } from '../../store/hooks';
import type { ColorName } from '../../theme/palettes';
import { MapPolyline } from '../map/MapPolyline';

interface RoutePolylinesProps {
  route: GuidedRoute;
}

const TRAFFIC_COLORS: Record<TrafficLevel, ColorName> = {
  free: 'freeTraffic',
  slow: 'slowTraffic',
  heavy: 'heavyTraffic',
};
const LINE_WIDTH = 9;

const MemoizedPolyline = memo(MapPolyline);

export function RoutePolylines({ route }: RoutePolylinesProps): ReactElement[] {
  const palette = usePalette();
  const stretches = useAppSelector(selectStretches);
  const offsetMeters = useAppSelector(selectOffsetMeters);

  return listRemainingStretches(route.line, stretches, offsetMeters).map(
    ({ startPointIndex, points, trafficLevel }) => (
      <MemoizedPolyline
        key={startPointIndex}
        points={points}
        color={palette[trafficLevel ? TRAFFIC_COLORS[trafficLevel] : 'accent']}
        width={LINE_WIDTH}
        isDashed={route.travelMode === 'walk'}
      />
    )
  );
}

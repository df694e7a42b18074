// The reports on the guided route that have not expired.

import { listActiveReports } from '../../helpers/guidance/routeReports';
import type { RouteReport } from '../../services/api/generatedApi';
import { selectRouteReports } from '../../store/guidance/guidanceSelectors';
import { useAppSelector } from '../../store/hooks';
import { useServerTime } from '../common/useServerTime';

export function useActiveReports(): RouteReport[] {
  return listActiveReports(useAppSelector(selectRouteReports), useServerTime());
}

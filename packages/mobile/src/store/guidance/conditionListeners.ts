// Keeps a driver's traffic and road reports current, and looks for a way around heavy traffic.

import { MINUTE_MS } from '../../config/time';
import { isNearRemainingRoute } from '../../helpers/guidance/routeReports';
import { generatedApi } from '../../services/api/generatedApi';
import { selectIsOffline } from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import {
  selectGuidedRoute,
  selectIsDriving,
  selectOffsetMeters,
  selectRouteProgress,
  selectRouteReports,
} from './guidanceSelectors';
import {
  conditionsRefreshed,
  liveTrafficLost,
  reportChanged,
} from './guidanceSlice';
import { requestRoute } from './guidanceThunks';
import { selectWorstTrafficAhead } from './trafficSelectors';

/** A refresh also renews the subscription to report events. */
const REFRESH_INTERVAL_MS = MINUTE_MS;

const { refreshRouteConditions } = generatedApi.endpoints;

export function startConditionListeners(context: ListenerContext): void {
  const { dispatch, getState } = context;
  let latestRequestId: string | undefined;

  async function refreshConditions(): Promise<void> {
    const { directions } = getState().guidance;
    if (
      !directions ||
      !selectIsDriving(getState()) ||
      !getState().connection.hasNetwork
    ) {
      return;
    }
    const request = dispatch(
      refreshRouteConditions.initiate(
        { polyline: directions.polyline },
        { track: false }
      )
    );
    latestRequestId = request.requestId;
    const { data } = await request;
    if (
      request.requestId === latestRequestId &&
      getState().guidance.directions === directions
    ) {
      dispatch(data ? conditionsRefreshed(data) : liveTrafficLost());
    }
  }

  async function avoidHeavyTraffic(): Promise<void> {
    const progress = selectRouteProgress(getState());
    if (
      progress?.fix &&
      progress.status === 'onRoute' &&
      selectWorstTrafficAhead(getState()) === 'heavy'
    ) {
      await dispatch(requestRoute(progress.fix, 'traffic'));
    }
  }

  context.repeatWhile(selectIsDriving, REFRESH_INTERVAL_MS, async () => {
    await refreshConditions();
    await avoidHeavyTraffic();
  });
  context.onServerEvent('ready', refreshConditions);
  context.watchState(
    selectIsOffline,
    isOffline => isOffline && dispatch(liveTrafficLost())
  );

  // Events cover the whole region. The server decides whether a new report is on the route.
  context.onServerEvent('report', async ({ report }) => {
    const state = getState();
    const line = selectGuidedRoute(state)?.line;
    if (selectRouteReports(state).some(({ id }) => id === report.id)) {
      dispatch(reportChanged(report));
    } else if (
      line &&
      isNearRemainingRoute(report, line, selectOffsetMeters(state))
    ) {
      await refreshConditions();
    }
  });
}

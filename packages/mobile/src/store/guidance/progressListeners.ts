// Feeds each fix to guidance, and asks for the first route and for reroutes.

import { isAnyOf } from '@reduxjs/toolkit';
import { SECOND_MS } from '../../config/time';
import { isStationary, isTooInaccurate } from '../../helpers/fixQuality';
import type { LocationFix } from '../../helpers/geo';
import { isRerouteDue } from '../../helpers/guidance/rerouting';
import { advanceProgress } from '../../helpers/guidance/routeProgress';
import { isFixCurrent } from '../../helpers/sharing/fixUpload';
import { getServerTimeMs } from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import {
  fixReceived,
  refreshOwnFix,
  selectOwnFix,
} from '../location/locationSlice';
import {
  selectGuidedRoute,
  selectIsGuiding,
  selectRouteProgress,
} from './guidanceSelectors';
import {
  guidanceStarted,
  planningRetried,
  progressChanged,
  routeAdopted,
  signalLost,
} from './guidanceSlice';
import { requestRoute } from './guidanceThunks';

const SIGNAL_TIMEOUT_MS = 10 * SECOND_MS;

export function startProgressListeners(context: ListenerContext): void {
  const { dispatch, getState } = context;
  let lastRequestOrigin: LocationFix | null = null;
  let signalTimer: ReturnType<typeof setTimeout> | undefined;

  function requestFirstRoute(fix: LocationFix): void {
    const { isPlanning, planningError } = getState().guidance;
    if (!isPlanning && !planningError && !isTooInaccurate(fix)) {
      lastRequestOrigin = fix;
      dispatch(requestRoute(fix, 'start'));
    }
  }

  function rerouteIfDue(): void {
    const { isPlanning, planningError, progress } = getState().guidance;
    const lastRequest = lastRequestOrigin && {
      origin: lastRequestOrigin,
      hasFailed: Boolean(planningError),
    };
    const canRequest = getState().connection.hasNetwork && !isPlanning;
    if (canRequest && progress?.fix && isRerouteDue(progress, lastRequest)) {
      lastRequestOrigin = progress.fix;
      dispatch(requestRoute(progress.fix, 'offRoute'));
    }
  }

  function restartSignalTimer(fix: LocationFix): void {
    clearTimeout(signalTimer);
    // iOS reports nothing while stationary.
    if (!isStationary(fix)) {
      signalTimer = setTimeout(() => dispatch(signalLost()), SIGNAL_TIMEOUT_MS);
    }
  }

  function applyLatestFix(): void {
    const state = getState();
    const fix = selectOwnFix(state);
    if (
      !selectIsGuiding(state) ||
      !fix ||
      !isFixCurrent(fix, Date.now(), getServerTimeMs(state))
    ) {
      return;
    }
    const route = selectGuidedRoute(state);
    const progress = selectRouteProgress(state);
    if (!route || !progress) {
      requestFirstRoute(fix);
      return;
    }
    const nextProgress = advanceProgress(route, progress, fix);
    if (nextProgress !== progress) {
      dispatch(progressChanged(nextProgress));
      restartSignalTimer(fix);
      rerouteIfDue();
    }
  }

  context.onAction(isAnyOf(fixReceived, routeAdopted), applyLatestFix);
  context.onAction(isAnyOf(guidanceStarted, planningRetried), () =>
    dispatch(refreshOwnFix())
  );
  context.onServerEvent(
    'ready',
    () => selectIsGuiding(getState()) && dispatch(planningRetried())
  );
  context.addCleanup(() => clearTimeout(signalTimer));
}

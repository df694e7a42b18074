// Resumes guidance after a restart, keeps the screen awake, and ends a forgotten trip.

import { HOUR_MS, MINUTE_MS } from '../../config/time';
import { computeDistanceMeters, type GeoPoint } from '../../helpers/geo';
import { createProgress } from '../../helpers/guidance/routeProgress';
import type { ListenerContext } from '../listenerContext';
import {
  selectIsGuiding,
  selectRouteProgress,
  selectRouteStatus,
} from './guidanceSelectors';
import {
  checkpointSaved,
  guidanceEnded,
  guidanceStarted,
  progressChanged,
} from './guidanceSlice';

const CHECKPOINT_INTERVAL_MS = MINUTE_MS;
const IDLE_TIMEOUT_MS = HOUR_MS;
const IDLE_RADIUS_METERS = 150;

function resumeStoredTrip({ dispatch, getState }: ListenerContext): void {
  const { checkpoint, trip } = getState().guidance;
  if (checkpoint && Date.now() - checkpoint.matchTimeMs < IDLE_TIMEOUT_MS) {
    dispatch(progressChanged(createProgress(checkpoint)));
  } else if (trip) {
    dispatch(guidanceEnded());
  }
}

export function startLifecycleListeners(context: ListenerContext): void {
  const { device, dispatch, getState } = context;
  let lastMove: { point: GeoPoint | null; timeMs: number } = {
    point: null,
    timeMs: Date.now(),
  };

  function endTripIfIdle(): void {
    const fix = selectRouteProgress(getState())?.fix;
    if (
      fix &&
      (!lastMove.point ||
        computeDistanceMeters(fix, lastMove.point) > IDLE_RADIUS_METERS)
    ) {
      lastMove = { point: fix, timeMs: Date.now() };
    } else if (Date.now() - lastMove.timeMs >= IDLE_TIMEOUT_MS) {
      dispatch(guidanceEnded());
    }
  }

  function saveCheckpoint(): void {
    dispatch(checkpointSaved());
  }

  resumeStoredTrip(context);
  context.watchState(selectIsGuiding, isGuiding =>
    device.keepAwake.setKeepAwake(isGuiding)
  );

  context.watchState(selectRouteStatus, saveCheckpoint);
  context.watchState(
    state => selectRouteProgress(state)?.prompt,
    saveCheckpoint
  );
  context.repeatWhile(selectIsGuiding, CHECKPOINT_INTERVAL_MS, saveCheckpoint);

  context.onAction(guidanceStarted.match, () => {
    lastMove = { point: null, timeMs: Date.now() };
  });
  context.repeatWhile(selectIsGuiding, MINUTE_MS, endTripIfIdle);
}

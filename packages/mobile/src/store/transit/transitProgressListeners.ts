// Advances the transit trip on each fix and with the clock, and ends it.

import { SECOND_MS } from '../../config/time';
import { isFixCurrent } from '../../helpers/sharing/fixUpload';
import { isTripDone } from '../../helpers/transit/tracking';
import { getServerTimeMs } from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import { fixReceived } from '../location/locationSlice';
import {
  selectIsTransitTripObsolete,
  selectTransitTrip,
} from './transitSelectors';
import {
  transitFixReceived,
  transitTimeElapsed,
  transitTripEnded,
} from './transitSlice';

const TIMETABLE_INTERVAL_MS = 10 * SECOND_MS;

export function startTransitProgressListeners(context: ListenerContext): void {
  const { dispatch, getState } = context;

  function endTripIfOver(): void {
    const state = getState();
    const trip = selectTransitTrip(state);
    if (
      trip &&
      (selectIsTransitTripObsolete(state) ||
        isTripDone(trip.legs, state.transit, getServerTimeMs(state)))
    ) {
      dispatch(transitTripEnded(trip.id));
    }
  }

  context.onAction(fixReceived.match, ({ payload: fix }) => {
    const timestampMs = getServerTimeMs(getState());
    if (
      selectTransitTrip(getState()) &&
      isFixCurrent(fix, Date.now(), timestampMs)
    ) {
      dispatch(transitFixReceived({ ...fix, timestampMs }));
    }
  });
  context.repeatWhile(
    state => selectTransitTrip(state) !== null,
    TIMETABLE_INTERVAL_MS,
    () => {
      dispatch(transitTimeElapsed(getServerTimeMs(getState())));
      endTripIfOver();
    }
  );
  context.watchState(selectIsTransitTripObsolete, endTripIfOver);
}

// Reports the rider's progress to the server, only while the trip is shared.

import { MINUTE_MS, SECOND_MS } from '../../config/time';
import { createSerialQueue } from '../../helpers/serialQueue';
import {
  generatedApi,
  type TransitProgressReport,
} from '../../services/api/generatedApi';
import {
  getServerTimeMs,
  selectIsOffline,
} from '../connection/connectionSlice';
import type { ListenerContext } from '../listenerContext';
import { selectIsSessionActive } from '../session/sessionSelectors';
import {
  selectCanUploadLocation,
  selectOutingShare,
} from '../sharing/sharingSelectors';
import type { RootState } from '../types';
import {
  selectTransitArrivalTimeMs,
  selectTransitProgress,
  selectTransitTrip,
} from './transitSelectors';

/** Viewers see an estimate greyed when it is 3 minutes old. */
const REPORT_INTERVAL_MS = MINUTE_MS;
const UNTRACKED = { track: false };

const { finishTransitTrip, reportTransitProgress, startTransitTrip } =
  generatedApi.endpoints;

function selectReportedShareId(state: RootState): string | undefined {
  const trip = selectTransitTrip(state);
  const share = trip && selectOutingShare(state, trip.outingId);
  return share?.isSendingDevice && selectCanUploadLocation(state)
    ? share.id
    : undefined;
}

/** Changes when a report must not wait for the interval. */
function selectReportKey(state: RootState): string {
  const { legIndex, stopIndex } = selectTransitProgress(state);
  return [
    selectTransitTrip(state)?.id,
    selectReportedShareId(state),
    legIndex,
    stopIndex,
    selectTransitArrivalTimeMs(state) === null,
  ].join();
}

function buildReport(state: RootState): TransitProgressReport {
  const nowMs = getServerTimeMs(state);
  const arrivalTimeMs = selectTransitArrivalTimeMs(state);
  const { legIndex, stopIndex, disruption } = selectTransitProgress(state);
  return {
    legIndex,
    currentStopIndex: disruption ? null : stopIndex,
    etaSeconds:
      arrivalTimeMs === null
        ? null
        : Math.max(0, Math.round((arrivalTimeMs - nowMs) / SECOND_MS)),
    at: new Date(nowMs).toISOString(),
  };
}

export function startTransitReportListeners(context: ListenerContext): void {
  const { dispatch, getState } = context;
  const enqueue = createSerialQueue();
  let registration: { tripId: string; shareId: string } | undefined;

  async function sendReport(): Promise<void> {
    const trip = selectTransitTrip(getState());
    const shareId = selectReportedShareId(getState());
    if (!trip || !shareId) {
      return;
    }
    if (registration?.tripId === trip.id && registration.shareId === shareId) {
      const request = {
        tripId: trip.id,
        transitProgressReport: buildReport(getState()),
      };
      await dispatch(reportTransitProgress.initiate(request, UNTRACKED));
      return;
    }
    const { error } = await dispatch(
      startTransitTrip.initiate(
        { id: trip.id, shareId, legs: trip.legs },
        UNTRACKED
      )
    );
    if (!error) {
      registration = { tripId: trip.id, shareId };
      await sendReport();
    }
  }

  /** A failed request is repeated by the next call. */
  function synchronizeTrip(): Promise<void> {
    return enqueue(async () => {
      const state = getState();
      if (selectIsOffline(state) || !selectIsSessionActive(state)) {
        return;
      }
      if (state.transit.endedTripId) {
        await dispatch(
          finishTransitTrip.initiate(state.transit.endedTripId, UNTRACKED)
        );
      }
      await sendReport();
    });
  }

  context.watchState(selectReportKey, synchronizeTrip);
  context.onServerEvent('ready', synchronizeTrip);
  context.repeatWhile(
    ({ transit }) => transit.trip !== null || transit.endedTripId !== null,
    REPORT_INTERVAL_MS,
    synchronizeTrip
  );
}

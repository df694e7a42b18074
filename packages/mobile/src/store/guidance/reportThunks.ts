// Files road reports and votes on them.

import { v4 as generateUuid } from 'uuid';
import { getReliableHeading, isTooInaccurate } from '../../helpers/fixQuality';
import {
  generatedApi,
  type RoadReportType,
} from '../../services/api/generatedApi';
import { refreshOwnFix } from '../location/locationSlice';
import type { AppThunk } from '../types';
import {
  selectGuidedPoint,
  selectIsTracking,
  type DirectedPoint,
} from './guidanceSelectors';
import { reportAlerted, reportAnswered } from './guidanceSlice';

const { endpoints } = generatedApi;

/** Resolves to null without a usable fix. */
export function readReportPoint(): AppThunk<Promise<DirectedPoint | null>> {
  return async (dispatch, getState) => {
    if (selectIsTracking(getState())) {
      return selectGuidedPoint(getState());
    }
    const fix = await dispatch(refreshOwnFix());
    return fix && !isTooInaccurate(fix)
      ? { lat: fix.lat, lng: fix.lng, heading: getReliableHeading(fix) }
      : null;
  };
}

/** Rejects with an ApiError. The reporter gets no alert for it. */
export function fileReport(
  type: RoadReportType,
  point: DirectedPoint
): AppThunk<Promise<void>> {
  return async dispatch => {
    const id = generateUuid();
    dispatch(reportAlerted(id));
    await dispatch(
      endpoints.fileReport.initiate({ id, type, ...point }, { track: false })
    ).unwrap();
  };
}

/** A driver is asked once, so a vote that fails is dropped. */
export function voteOnReport(reportId: string, isConfirmed: boolean): AppThunk {
  return dispatch => {
    dispatch(reportAnswered(reportId));
    dispatch(
      endpoints.voteOnReport.initiate(
        { reportId, roadReportVoteRequest: { isConfirmed } },
        { track: false }
      )
    );
  };
}

// Creates and changes errands. Nothing is queued offline, since only the server knows the taker.

import { buildLink } from '../../config/links';
import type { ErrandAction } from '../../helpers/errands/errandActions';
import { describeApiError } from '../../helpers/formatting/describeError';
import { isApiError } from '../../services/api/apiError';
import {
  generatedApi,
  type ErrandCreateRequest,
  type ErrandResponse,
} from '../../services/api/generatedApi';
import { presentNotification } from '../notifications/presentNotification';
import {
  selectFormatters,
  selectTranslator,
} from '../preferences/preferenceSelectors';
import type { AppThunk } from '../types';

const { endpoints, util } = generatedApi;

/** Shows `errand` before the list is refetched. */
function cacheErrand(errand: ErrandResponse): AppThunk<unknown> {
  return util.updateQueryData('listErrands', undefined, errands =>
    errands.some(({ id }) => id === errand.id)
      ? errands.map(cached => (cached.id === errand.id ? errand : cached))
      : [errand, ...errands]
  );
}

/** Rejects with an ApiError. */
export function createErrand(
  request: ErrandCreateRequest
): AppThunk<Promise<void>> {
  return async dispatch => {
    const errand = await dispatch(
      endpoints.createErrand.initiate(request, { track: false })
    ).unwrap();
    dispatch(cacheErrand(errand));
  };
}

/** Rejects with an ApiError. */
export function sendErrandAction(
  errandId: string,
  action: ErrandAction
): AppThunk<Promise<void>> {
  return async dispatch => {
    const errand = await dispatch(
      endpoints[`${action}Errand`].initiate(errandId, { track: false })
    ).unwrap();
    dispatch(cacheErrand(errand));
  };
}

/** The app can be closed, so a second notification gives the reason for a failure. */
export function takeErrandFromNotification(
  errandId: string
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      await dispatch(sendErrandAction(errandId, 'take'));
    } catch (error) {
      if (!isApiError(error)) {
        throw error;
      }
      const t = selectTranslator(getState());
      await dispatch(
        presentNotification({
          id: `errand-not-taken-${errandId}`,
          channel: 'updates',
          title: t('errands.notTaken'),
          body: describeApiError(error, t, selectFormatters(getState())),
          url: buildLink('errands'),
        })
      );
    }
  };
}

// Creates an outing.
import {
  generatedApi,
  type OutingCreateRequest,
} from '../../services/api/generatedApi';
import type { AppThunk } from '../types';

const { endpoints, util } = generatedApi;

/** Rejects with an ApiError. The outing's card can open before the list is refetched. */
export function createOuting(
  request: OutingCreateRequest
): AppThunk<Promise<void>> {
  return async dispatch => {
    const outing = await dispatch(
      endpoints.createOuting.initiate(request, { track: false })
    ).unwrap();
    dispatch(
      util.updateQueryData('listOutings', undefined, outings => [
        ...outings.filter(({ id }) => id !== outing.id),
        outing,
      ])
    );
  };
}

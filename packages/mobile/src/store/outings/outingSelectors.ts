// Reads the user's outings from the query cache.
import {
  generatedApi,
  type OutingResponse,
} from '../../services/api/generatedApi';
import type { RootState } from '../types';

export const selectOutingsQuery = generatedApi.endpoints.listOutings.select();

export function selectOuting(
  state: RootState,
  outingId: string
): OutingResponse | undefined {
  return selectOutingsQuery(state).data?.find(outing => outing.id === outingId);
}

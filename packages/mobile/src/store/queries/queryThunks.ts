// Subscribes to the session's queries, and refetches the changed ones.

import {
  generatedApi,
  type addTagTypes,
} from '../../services/api/generatedApi';
import type { AppThunk } from '../types';
import { OFFLINE_QUERY_NAMES } from './offlineQueriesSlice';

/** Subscribed for the whole session, so that selectors and listeners can read them. */
const SESSION_QUERY_NAMES = [
  ...OFFLINE_QUERY_NAMES,
  'listEndedShares',
  'listSosEvents',
  'listVisibleShares',
] as const;

const { endpoints, util } = generatedApi;

type QueryName = Parameters<typeof util.prefetch>[0];
type QueryEntries = Parameters<typeof util.upsertQueryEntries>[0];

export function subscribeToSessionQueries(): AppThunk {
  return (dispatch, getState) => {
    const { offlineQueries } = getState();
    const entries = OFFLINE_QUERY_NAMES.filter(
      name => name in offlineQueries
    ).map(name => ({
      endpointName: name,
      arg: undefined,
      value: offlineQueries[name],
    }));
    dispatch(util.upsertQueryEntries(entries as QueryEntries));
    for (const name of SESSION_QUERY_NAMES) {
      dispatch(
        endpoints[name].initiate(undefined, {
          forceRefetch: true,
        }) as AppThunk<unknown>
      );
    }
  };
}

/** `invalidateTags` alone waits for every pending request, however slow and unrelated. */
export function refetchQueries(tags: (typeof addTagTypes)[number][]): AppThunk {
  return (dispatch, getState) => {
    dispatch(util.invalidateTags(tags));
    for (const query of util.selectInvalidatedBy(getState(), tags)) {
      const name = query.endpointName as QueryName;
      dispatch(util.prefetch(name, query.originalArgs, { force: true }));
    }
  };
}

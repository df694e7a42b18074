// Keeps the query cache in step with the session, the server's events and its offline copy.
import {
  addTagTypes,
  generatedApi,
  type ResourceName,
} from '../../services/api/generatedApi';
import type { ListenerContext } from '../listenerContext';
import { selectIsSessionActive } from '../session/sessionSelectors';
import { signedOut } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import {
  OFFLINE_QUERY_NAMES,
  queryResponseChanged,
} from './offlineQueriesSlice';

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

function subscribeToSessionQueries(): AppThunk {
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

export function startQueryListeners(context: ListenerContext): void {
  const { dispatch } = context;

  context.watchState(
    state => state.session.token,
    token => token !== null && dispatch(endpoints.getProfile.initiate())
  );
  context.watchState(
    selectIsSessionActive,
    isActive => isActive && dispatch(subscribeToSessionQueries())
  );
  context.onAction(signedOut.match, () => dispatch(util.resetApiState()));
  context.addCleanup(() => dispatch(util.resetApiState()));

  for (const name of OFFLINE_QUERY_NAMES) {
    const selectQuery = endpoints[name].select();
    context.watchState(
      state => selectQuery(state).data,
      response =>
        response !== undefined &&
        dispatch(queryResponseChanged({ name, response }))
    );
  }

  context.onServerEvent('ready', () =>
    dispatch(util.invalidateTags([...addTagTypes]))
  );
  context.onServerEvent('resource.changed', ({ resources }) => {
    const tags = addTagTypes.filter(tag =>
      resources.includes(tag as ResourceName)
    );
    dispatch(refetchQueries(tags));
  });
}

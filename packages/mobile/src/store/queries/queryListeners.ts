// Keeps the query cache in step with the session, the server's events and its offline copy.
import {
  addTagTypes,
  generatedApi,
  type ResourceName,
} from '../../services/api/generatedApi';
import type { ListenerContext } from '../listenerContext';
import { selectIsSessionActive } from '../session/sessionSelectors';
import { signedOut } from '../session/sessionSlice';
import {
  OFFLINE_QUERY_NAMES,
  queryResponseChanged,
} from './offlineQueriesSlice';
import { refetchQueries, subscribeToSessionQueries } from './queryThunks';

const { endpoints, util } = generatedApi;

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

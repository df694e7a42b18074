// Combines the slices, and says which are stored on the phone and which are cleared on sign-out.
import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistConfig } from 'redux-persist';
import { generatedApi } from '../services/api/generatedApi';
import type { KeyValueStorage } from '../services/device/types';
import { chatReducer } from './chat/chatSlice';
import { offlineThreadsReducer } from './chat/offlineThreadsSlice';
import { outboxReducer } from './chat/outboxSlice';
import { circlesReducer } from './circles/circlesSlice';
import { connectionReducer } from './connection/connectionSlice';
import { departuresReducer } from './departures/departuresSlice';
import {
  guidanceReducer,
  omitSosGuidance,
  STORED_GUIDANCE_FIELDS,
} from './guidance/guidanceSlice';
import { linksReducer } from './links/linksSlice';
import { locationReducer } from './location/locationSlice';
import { permissionsReducer } from './permissions/permissionsSlice';
import { positionsReducer } from './positions/positionsSlice';
import { preferencesReducer } from './preferences/preferencesSlice';
import { offlineQueriesReducer } from './queries/offlineQueriesSlice';
import { sessionReducer, signedOut } from './session/sessionSlice';
import { settingsReducer } from './settings/settingsSlice';
import { sharingReducer } from './sharing/sharingSlice';
import { sosReadinessReducer } from './sos/sosReadinessSlice';
import { sosReducer } from './sos/sosSlice';
import { STORED_TRANSIT_FIELDS, transitReducer } from './transit/transitSlice';
import { voiceReducer } from './voice/voiceSlice';

/** Raise it, with a `migrate` step, when a stored slice changes shape. */
const STORAGE_VERSION = 1;

function clearOnSignOut<State>(reducer: Reducer<State>): Reducer<State> {
  return (state, action) =>
    reducer(signedOut.match(action) ? undefined : state, action);
}

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- RootState is inferred from the result.
export function createRootReducer(storage: KeyValueStorage) {
  function persistSlice<State>(
    key: string,
    reducer: Reducer<State>,
    whitelist?: (keyof State & string)[],
    transforms?: PersistConfig<State>['transforms']
  ): Reducer<State> {
    // With a timeout, a slow read would be overwritten by the initial state.
    const config = {
      key,
      storage,
      whitelist,
      transforms,
      version: STORAGE_VERSION,
      timeout: 0,
    };
    return persistReducer(config, reducer) as unknown as Reducer<State>;
  }

  return combineReducers({
    api: generatedApi.reducer,
    chat: persistSlice('chat', clearOnSignOut(chatReducer), ['drafts']),
    circles: persistSlice('circles', clearOnSignOut(circlesReducer)),
    connection: persistSlice('connection', connectionReducer, [
      'clockOffsetMs',
    ]),
    departures: persistSlice('departures', clearOnSignOut(departuresReducer)),
    guidance: persistSlice(
      'guidance',
      clearOnSignOut(guidanceReducer),
      STORED_GUIDANCE_FIELDS,
      [omitSosGuidance]
    ),
    links: persistSlice('links', clearOnSignOut(linksReducer)),
    location: clearOnSignOut(locationReducer),
    offlineQueries: persistSlice(
      'offlineQueries',
      clearOnSignOut(offlineQueriesReducer)
    ),
    offlineThreads: persistSlice(
      'offlineThreads',
      clearOnSignOut(offlineThreadsReducer)
    ),
    outbox: persistSlice('outbox', clearOnSignOut(outboxReducer)),
    permissions: permissionsReducer,
    positions: clearOnSignOut(positionsReducer),
    preferences: persistSlice('preferences', preferencesReducer),
    session: persistSlice('session', sessionReducer, ['profile']),
    settings: persistSlice('settings', clearOnSignOut(settingsReducer)),
    sharing: persistSlice('sharing', clearOnSignOut(sharingReducer)),
    sos: persistSlice('sos', clearOnSignOut(sosReducer)),
    sosReadiness: persistSlice(
      'sosReadiness',
      clearOnSignOut(sosReadinessReducer),
      ['isStayReachableEnabled', 'openChecks']
    ),
    transit: persistSlice(
      'transit',
      clearOnSignOut(transitReducer),
      STORED_TRANSIT_FIELDS
    ),
    voice: clearOnSignOut(voiceReducer),
  });
}

// Configures the Redux store.
import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { generatedApi } from '../services/api/generatedApi';
import { createRootReducer } from './rootReducer';
import type { AppStore, StoreServices } from './types';

export function createStore(services: StoreServices): AppStore {
  const { crashReporter, keyValueStorage } = services.device;
  const listenerMiddleware = createListenerMiddleware({
    onError: error => crashReporter.recordError(error as Error),
  });
  return configureStore({
    reducer: createRootReducer(keyValueStorage),
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks would walk a whole route on every GPS fix.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(generatedApi.middleware),
    // The default waits for an animation frame, which a locked phone never draws.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

// Calls the generated endpoints by name, outside the app, as one user.

import { configureStore } from '@reduxjs/toolkit';
import axios from 'axios';

import { generatedApi } from '../../src/services/api/generatedApi';
import type {
  EndpointArgument,
  EndpointName,
  EndpointResponse,
} from './endpointTypes';

export type ApiClient = {
  [Name in EndpointName]: (
    argument: EndpointArgument<Name>
  ) => Promise<EndpointResponse<Name>>;
};

/** A refused call rejects with an Error whose message holds the error code. */
export function createApiClient(apiUrl: string, token?: string): ApiClient {
  const httpClient = axios.create({
    baseURL: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  const store = configureStore({
    reducer: { [generatedApi.reducerPath]: generatedApi.reducer },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { httpClient } },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(generatedApi.middleware),
  });

  async function callEndpoint(name: string, argument: never): Promise<unknown> {
    // TypeScript cannot call the union of all endpoints, and any one has their shape.
    const { initiate } = generatedApi.endpoints[name as 'getProfile'];
    const { data, error } = await store.dispatch(
      initiate(argument, { forceRefetch: true, subscribe: false })
    );
    if (error) {
      throw new Error(`${name} failed: ${JSON.stringify(error)}`);
    }
    return data;
  }

  return Object.fromEntries(
    Object.keys(generatedApi.endpoints).map(name => [
      name,
      (argument: never) => callEndpoint(name, argument),
    ])
  ) as ApiClient;
}

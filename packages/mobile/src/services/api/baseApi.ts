// The RTK Query API that the generated endpoints extend. It sends through the injected axios client.

import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosInstance } from 'axios';
import { convertToApiError, type ApiError } from './apiError';

interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string>;
  responseType?: 'blob';
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, ...request },
  { extra, signal }
) => {
  const { httpClient } = extra as { httpClient: AxiosInstance };
  try {
    const response = await httpClient({ ...request, data: body, signal });
    return { data: response.data };
  } catch (error) {
    return { error: convertToApiError(error) };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
});

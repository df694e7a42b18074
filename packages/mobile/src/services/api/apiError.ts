// The one shape of a failed request: the server's refusal, or a failure to reach it.

import { HttpStatusCode, isAxiosError } from 'axios';
import type { ErrorBody, ErrorCode } from './generatedApi';

export interface ApiError {
  code: ErrorCode | 'network_error';
  params: ErrorBody['params'];
}

const TRANSIENT_ERROR_CODES: ApiError['code'][] = [
  'network_error',
  'rate_limited',
  'unavailable',
];

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorBody> | null>(error) || !error.response) {
    return { code: 'network_error', params: {} };
  }
  const { data, status } = error.response;
  if (data?.code) {
    return { code: data.code, params: data.params ?? {} };
  }
  // A proxy or the body size limit answers without an error body.
  const isTooLarge = status === HttpStatusCode.PayloadTooLarge;
  return { code: isTooLarge ? 'payload_too_large' : 'unavailable', params: {} };
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'params' in error;
}

/** Whether sending the same request later can succeed. */
export function isTransientError(error: unknown): boolean {
  return !isApiError(error) || TRANSIENT_ERROR_CODES.includes(error.code);
}

export function hasErrorCode(error: unknown, code: ApiError['code']): boolean {
  return isApiError(error) && error.code === code;
}

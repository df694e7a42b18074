// Describes a failed request for the user.
import type { TFunction } from 'i18next';
import type { ApiError } from '../../services/api/apiError';
import type { Formatters } from './formatters';

export function describeApiError(
  { code, params }: ApiError,
  t: TFunction,
  formatters: Formatters
): string {
  return t(`errors.${code}`, {
    replace: {
      ...params,
      retryDelay: formatters.formatTravelTime(
        Number(params.retryAfterSeconds ?? 0)
      ),
    },
  });
}

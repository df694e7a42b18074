// Describes any failure for the user.
import { useTranslation } from 'react-i18next';
import { describeApiError } from '../../helpers/formatting/describeError';
import { isApiError } from '../../services/api/apiError';
import { useFormatters } from './useFormatters';

export function useErrorMessage(error: unknown): string | undefined {
  const { t } = useTranslation();
  const formatters = useFormatters();
  if (!error) {
    return undefined;
  }
  return isApiError(error)
    ? describeApiError(error, t, formatters)
    : t('errors.unexpected');
}

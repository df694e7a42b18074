// Formatters for the user's language and units.
import type { Formatters } from '../../helpers/formatting/formatters';
import { useAppSelector } from '../../store/hooks';
import { selectFormatters } from '../../store/preferences/preferenceSelectors';

export function useFormatters(): Formatters {
  return useAppSelector(selectFormatters);
}

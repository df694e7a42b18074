// The translator and formatters that pure wording functions take.
import type { Locale } from '../../src/config/locales';
import {
  createFormatters,
  type WordingContext,
} from '../../src/helpers/formatting/formatters';
import { i18n } from '../../src/i18n';
import type { Units } from '../../src/services/api/generatedApi';

export function buildWordingContext(
  locale: Locale = 'en',
  units: Units = 'km'
): WordingContext {
  const t = i18n.getFixedT(locale);
  return {
    t,
    formatters: createFormatters({ t, locale, units, uses24HourClock: true }),
    nowMs: Date.now(),
  };
}

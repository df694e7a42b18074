// What a pure function needs to build text that depends on the time.
import { useTranslation } from 'react-i18next';
import type { WordingContext } from '../../helpers/formatting/formatters';
import { useFormatters } from './useFormatters';
import { useServerTime } from './useServerTime';

export function useWordingContext(): WordingContext {
  return {
    t: useTranslation().t,
    formatters: useFormatters(),
    nowMs: useServerTime(),
  };
}

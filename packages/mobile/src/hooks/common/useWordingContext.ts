// What a pure function needs to word something that depends on the time.
import { useTranslation } from 'react-i18next';
import type { WordingContext } from '../../helpers/outings/progressText';
import { useFormatters } from './useFormatters';
import { useServerTime } from './useServerTime';

export function useWordingContext(): WordingContext {
  return {
    t: useTranslation().t,
    formatters: useFormatters(),
    nowMs: useServerTime(),
  };
}

// The app's language and its direction.
import { isRightToLeftLocale, type Locale } from '../../config/locales';
import { useAppSelector } from '../../store/hooks';
import { selectLocale } from '../../store/preferences/preferenceSelectors';

export function useLocale(): Locale {
  return useAppSelector(selectLocale);
}

export function useIsRightToLeft(): boolean {
  return isRightToLeftLocale(useLocale());
}

// Chooses the app's language.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCALE_NAMES, LOCALES } from '../../config/locales';
import { useLocale } from '../../hooks/common/useLocale';
import { useAppDispatch } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferences/preferencesSlice';
import { ChoicePills } from '../common/ChoicePills';

const OPTIONS = LOCALES.map(locale => ({
  value: locale,
  label: LOCALE_NAMES[locale],
}));

export function LanguagePills(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ChoicePills
      label={t('settings.language')}
      options={OPTIONS}
      value={useLocale()}
      onChange={selectedLocale =>
        dispatch(preferencesChanged({ selectedLocale }))
      }
    />
  );
}

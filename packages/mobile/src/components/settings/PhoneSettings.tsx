// The settings that belong to this phone: language, appearance and permissions.
import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCALE_NAMES, LOCALES } from '../../config/locales';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  PERMISSION_NAMES,
  selectIsRefused,
} from '../../store/permissions/permissionsSlice';
import { preferencesChanged } from '../../store/preferences/preferencesSlice';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { ChoiceRow } from './ChoiceRow';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PhoneSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const preferences = useAppSelector(state => state.preferences);
  const hasDeniedPermission = useAppSelector(state =>
    PERMISSION_NAMES.some(name => selectIsRefused(state, name))
  );
  return (
    <Section title={t('settings.thisPhone')}>
      <RowGroup>
        <ChoiceRow
          icon={Languages}
          title={t('settings.language')}
          hint={t('settings.languageHint')}
          options={[
            { value: null, label: t('settings.deviceLanguage') },
            ...LOCALES.map(value => ({ value, label: LOCALE_NAMES[value] })),
          ]}
          value={preferences.selectedLocale}
          onChange={selectedLocale =>
            dispatch(preferencesChanged({ selectedLocale }))
          }
        />
        <ChoiceRow
          icon={SunMoon}
          title={t('settings.appearance')}
          options={APPEARANCES.map(value => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={preferences.appearance}
          onChange={appearance => dispatch(preferencesChanged({ appearance }))}
        />
        <ListRow
          icon={ShieldCheck}
          title={t('permissions.title')}
          value={hasDeniedPermission ? t('permissions.someDenied') : undefined}
          onPress={() => navigation.navigate('Permissions')}
        />
      </RowGroup>
    </Section>
  );
}

// The language, the account's settings, and the translator and formatters that follow them.
import { createSelector } from '@reduxjs/toolkit';
import { DEFAULT_LOCALE, type Locale } from '../../config/locales';
import { createFormatters } from '../../helpers/formatting/formatters';
import { i18n } from '../../i18n';
import {
  generatedApi,
  type SettingsResponse,
  type Units,
} from '../../services/api/generatedApi';
import type { RootState } from '../types';

const selectSettingsQuery = generatedApi.endpoints.getSettings.select();

export function selectLocale({ preferences }: RootState): Locale {
  return (
    preferences.selectedLocale ?? preferences.deviceLocale ?? DEFAULT_LOCALE
  );
}

export const selectSettings = createSelector(
  [
    (state: RootState) => selectSettingsQuery(state).data,
    (state: RootState) => state.settings.pendingChanges,
  ],
  (settings, pendingChanges): SettingsResponse | undefined =>
    settings && { ...settings, ...pendingChanges }
);

export function selectUnits(state: RootState): Units {
  return selectSettings(state)?.units ?? 'km';
}

/** For code outside React. Components call `useTranslation`. */
export const selectTranslator = createSelector([selectLocale], locale =>
  i18n.getFixedT(locale)
);

export const selectFormatters = createSelector(
  [
    selectTranslator,
    selectLocale,
    selectUnits,
    (state: RootState) => state.preferences.uses24HourClock,
  ],
  (t, locale, units, uses24HourClock) =>
    createFormatters({ t, locale, units, uses24HourClock })
);

// Applies the language to the catalogues, the layout direction and the account's emails.
import { isRightToLeftLocale } from '../../config/locales';
import { i18n } from '../../i18n';
import { generatedApi } from '../../services/api/generatedApi';
import type { ListenerContext } from '../listenerContext';
import {
  selectIsSessionActive,
  selectProfile,
} from '../session/sessionSelectors';
import type { RootState } from '../types';
import { selectLocale } from './preferenceSelectors';
import { preferencesChanged } from './preferencesSlice';

function selectIsProfileLocaleStale(state: RootState): boolean {
  return (
    selectIsSessionActive(state) &&
    state.connection.socketStatus === 'ready' &&
    selectProfile(state)?.locale !== selectLocale(state)
  );
}

export function startPreferenceListeners(
  { device, dispatch, watchState }: ListenerContext,
  flushStorage: () => Promise<unknown>
): void {
  const { locale: deviceLocale, uses24HourClock } = device.deviceInfo;
  dispatch(preferencesChanged({ deviceLocale, uses24HourClock }));

  watchState(selectLocale, async locale => {
    await i18n.changeLanguage(locale);
    await flushStorage();
    device.layoutDirection.applyDirection(isRightToLeftLocale(locale));
  });

  watchState(
    state => selectIsProfileLocaleStale(state) && selectLocale(state),
    locale =>
      locale &&
      dispatch(
        generatedApi.endpoints.updateProfile.initiate(
          { locale },
          { track: false }
        )
      )
  );
}

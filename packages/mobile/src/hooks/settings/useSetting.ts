// Reads and changes one of the account's settings.

import type { SettingsResponse } from '../../services/api/generatedApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/preferences/preferenceSelectors';
import { settingsChanged } from '../../store/settings/settingsSlice';

/** A change applies at once, offline too. The value is undefined until the settings first load. */
export function useSetting<Name extends keyof SettingsResponse>(
  name: Name
): [
  SettingsResponse[Name] | undefined,
  (value: SettingsResponse[Name]) => void,
] {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => selectSettings(state)?.[name]);

  return [value, newValue => dispatch(settingsChanged({ [name]: newValue }))];
}

// The phone's model, language, country and clock format.

import { Platform } from 'react-native';
import { getCountry, getLocales, uses24HourClock } from 'react-native-localize';
import { DEFAULT_LOCALE, LOCALES, type Locale } from '../../config/locales';
import type { DeviceInfo } from './types';

function isSupportedLocale(languageCode: string): languageCode is Locale {
  return LOCALES.some(locale => locale === languageCode);
}

export function readDeviceInfo(): DeviceInfo {
  const languageCodes = getLocales().map(locale => locale.languageCode);
  return {
    deviceName:
      Platform.OS === 'android'
        ? `${Platform.constants.Manufacturer} ${Platform.constants.Model}`
        : 'iPhone',
    locale: languageCodes.find(isSupportedLocale) ?? DEFAULT_LOCALE,
    countryCode: getCountry(),
    uses24HourClock: uses24HourClock(),
  };
}

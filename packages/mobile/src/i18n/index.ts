// The i18next instance. Keys are `<domain>.<name>`, typed from the English catalogue.
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import {
  DEFAULT_LOCALE,
  isRightToLeftLocale,
  type Locale,
} from '../config/locales';
import {
  hasRightToLeftText,
  isolateText,
} from '../helpers/formatting/bidirectionalText';
import * as ar from './ar';
import * as en from './en';
import * as fr from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const CATALOGUES = { en, fr, ar };

export const i18n = createInstance();

function isolateParameter(value: string): string {
  const isMixedDirection =
    isRightToLeftLocale(i18n.language as Locale) || hasRightToLeftText(value);
  return isMixedDirection && /\D/.test(value) ? isolateText(value) : value;
}

i18n.use(initReactI18next).init({
  lng: DEFAULT_LOCALE,
  fallbackLng: DEFAULT_LOCALE,
  initAsync: false,
  resources: {
    en: { translation: en },
    fr: { translation: fr },
    ar: { translation: ar },
  },
  // Text is never rendered as HTML, so escaping only has to isolate direction.
  interpolation: { escape: isolateParameter },
});

// The language tags that both platforms accept for speech synthesis and recognition.

import type { Locale } from '../../config/locales';

export const SPEECH_LANGUAGE_TAGS: Record<Locale, string> = {
  en: 'en-US',
  fr: 'fr-FR',
  ar: 'ar-SA',
};

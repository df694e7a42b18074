// Spoken guidance and alerts, through react-native-tts.

import Tts from 'react-native-tts';
import { createSerialQueue } from '../../helpers/serialQueue';
import { SPEECH_LANGUAGE_TAGS } from './speechLanguages';
import type { CrashReporter, Speech } from './types';

export function createSpeech(crashReporter: CrashReporter): Speech {
  // Speaking takes several native calls, and a stop must not overtake them.
  const enqueueOperation = createSerialQueue();

  return {
    speakText: (text, locale) =>
      enqueueOperation(async () => {
        // Android rejects every call until its engine has started.
        await Tts.getInitStatus();
        await Tts.setDucking(true);
        await Tts.setIgnoreSilentSwitch('ignore');
        await Tts.setDefaultLanguage(SPEECH_LANGUAGE_TAGS[locale]);
        await Tts.speak(text);
      }).catch(crashReporter.recordError),

    stopSpeaking: () =>
      enqueueOperation(async () => {
        await Tts.getInitStatus();
        await Tts.stop();
      }).catch(crashReporter.recordError),
  };
}

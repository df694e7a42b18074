// Recognises one spoken phrase, through @react-native-voice/voice.

import Voice, { type SpeechErrorEvent } from '@react-native-voice/voice';
import { Platform } from 'react-native';
import type { Locale } from '../../config/locales';
import { createSerialQueue } from '../../helpers/serialQueue';
import { SPEECH_LANGUAGE_TAGS } from './speechLanguages';
import type { VoiceRecognition } from './types';

const RECOGNITION_TIMEOUT_MS = 10_000;
const END_OF_PHRASE_SILENCE_MS = 1500;

// Android: ERROR_SPEECH_TIMEOUT, ERROR_NO_MATCH. iOS: "Retry", "No speech detected".
const NO_SPEECH_ERROR_CODES =
  Platform.OS === 'android' ? ['6', '7'] : ['203', '1110'];

const ANDROID_OPTIONS = {
  EXTRA_PARTIAL_RESULTS: false,
  REQUEST_PERMISSIONS_AUTO: false,
};

// Both platforms format the message as "<code>/<description>".
function isNoSpeechError({ error }: SpeechErrorEvent): boolean {
  return NO_SPEECH_ERROR_CODES.some(code =>
    error?.message?.startsWith(`${code}/`)
  );
}

async function listenForPhrase(
  locale: Locale,
  signal: AbortSignal
): Promise<string[]> {
  let recognitionTimer: ReturnType<typeof setTimeout> | undefined;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<string[]>((resolve, reject) => {
      let transcriptions: string[] = [];
      const endPhrase = () => resolve(transcriptions);
      recognitionTimer = setTimeout(endPhrase, RECOGNITION_TIMEOUT_MS);
      signal.addEventListener('abort', () => resolve([]));

      if (Platform.OS === 'android') {
        Voice.onSpeechResults = ({ value = [] }) => resolve(value);
      } else {
        // iOS streams results and never detects the end of a phrase.
        Voice.onSpeechPartialResults = ({ value = [] }) => {
          transcriptions = value;
          clearTimeout(silenceTimer);
          silenceTimer = setTimeout(endPhrase, END_OF_PHRASE_SILENCE_MS);
        };
      }
      Voice.onSpeechError = event =>
        isNoSpeechError(event)
          ? endPhrase()
          : reject(new Error(`Recognition failed: ${event.error?.message}`));
      Voice.start(SPEECH_LANGUAGE_TAGS[locale], ANDROID_OPTIONS).catch(reject);
    });
  } finally {
    clearTimeout(recognitionTimer);
    clearTimeout(silenceTimer);
    // Releases the microphone. The next start() also needs it to bind new handlers.
    await Voice.destroy();
  }
}

export function createVoiceRecognition(): VoiceRecognition {
  const enqueueOperation = createSerialQueue();
  let abortController = new AbortController();

  return {
    recognizePhrase(locale) {
      abortController.abort();
      abortController = new AbortController();
      const { signal } = abortController;
      return enqueueOperation(async () => {
        if (!(await Voice.isAvailable())) {
          throw new Error('Speech recognition is unavailable on this device');
        }
        return signal.aborted ? [] : listenForPhrase(locale, signal);
      });
    },

    async cancelRecognition() {
      abortController.abort();
    },
  };
}

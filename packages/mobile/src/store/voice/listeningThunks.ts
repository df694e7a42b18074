// Listens for one voice command, and answers it aloud and on the screen.

import { parseVoiceCommand } from '../../helpers/voiceCommands/parseVoiceCommand';
import {
  selectLocale,
  selectTranslator,
} from '../preferences/preferenceSelectors';
import type { AppThunk } from '../types';
import { runVoiceCommand } from './commandThunks';
import { speakText } from './speechThunks';
import {
  listeningChanged,
  replyChanged,
  selectIsListening,
} from './voiceSlice';

export function listenForCommand(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const locale = selectLocale(getState());
    const t = selectTranslator(getState());

    await device.speech.stopSpeaking();
    dispatch(listeningChanged(true));
    const transcriptions = await device.voiceRecognition
      .recognizePhrase(locale)
      .catch(() => null);
    const wasCancelled = !selectIsListening(getState());
    if (wasCancelled) {
      return;
    }
    dispatch(listeningChanged(false));

    const command = transcriptions && parseVoiceCommand(transcriptions, locale);
    const reply = command
      ? await dispatch(runVoiceCommand(command))
      : t(transcriptions ? 'voice.unrecognized' : 'voice.unavailable');
    dispatch(speakText(reply));
    dispatch(replyChanged(reply));
  };
}

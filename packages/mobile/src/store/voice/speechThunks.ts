// Speaks in the user's language, and never while the microphone is listening.

import { removeIsolates } from '../../helpers/formatting/bidirectionalText';
import {
  selectLocale,
  selectSettings,
} from '../preferences/preferenceSelectors';
import type { AppThunk } from '../types';
import { listeningChanged, selectIsListening } from './voiceSlice';

export function cancelListening(): AppThunk {
  return (dispatch, getState, { device }) => {
    if (selectIsListening(getState())) {
      dispatch(listeningChanged(false));
      device.voiceRecognition.cancelRecognition();
    }
  };
}

export function speakText(text: string): AppThunk {
  return (dispatch, getState, { device }) => {
    // The recogniser would take "Crash reported ahead" for a command.
    dispatch(cancelListening());
    device.speech.speakText(removeIsolates(text), selectLocale(getState()));
  };
}

/** Speaks only while voice alerts are on. */
export function speakGuidance(text: string): AppThunk {
  return (dispatch, getState) => {
    if (selectSettings(getState())?.voiceAlerts !== false) {
      dispatch(speakText(text));
    }
  };
}

// Releases the speaker and the microphone on sign-out.

import type { ListenerContext } from '../listenerContext';
import { signedOut } from '../session/sessionSlice';

export function startVoiceListeners({
  device,
  onAction,
}: ListenerContext): void {
  onAction(signedOut.match, () =>
    Promise.all([
      device.speech.stopSpeaking(),
      device.voiceRecognition.cancelRecognition(),
    ])
  );
}

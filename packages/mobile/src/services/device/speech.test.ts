import { NativeModules } from 'react-native';
import { createSpeech } from './speech';

const { TextToSpeech } = NativeModules;
const crashReporter = { recordError: jest.fn() };
const speech = createSpeech(crashReporter);

function recordNativeCalls() {
  const calls = [];
  TextToSpeech.setDefaultLanguage.mockImplementation(tag => calls.push(tag));
  TextToSpeech.speak.mockImplementation(text => calls.push(text));
  TextToSpeech.stop.mockImplementation(() => calls.push('stop'));
  return calls;
}

test('speaks each text in its own language, in order', async () => {
  const calls = recordNativeCalls();

  await Promise.all([
    speech.speakText('Turn left', 'en'),
    speech.speakText('Tournez', 'fr'),
  ]);

  expect(calls).toEqual(['en-US', 'Turn left', 'fr-FR', 'Tournez']);
});

test('a stop does not overtake an earlier text', async () => {
  const calls = recordNativeCalls();

  await Promise.all([
    speech.speakText('Turn left', 'en'),
    speech.stopSpeaking(),
  ]);

  expect(calls).toEqual(['en-US', 'Turn left', 'stop']);
});

test('skips a text whose voice is missing, and speaks the next', async () => {
  const calls = recordNativeCalls();
  TextToSpeech.setDefaultLanguage.mockRejectedValueOnce(
    new Error('Language data is missing')
  );

  await speech.speakText('انعطف', 'ar');
  await speech.speakText('Turn left', 'en');

  expect(calls).toEqual(['en-US', 'Turn left']);
});

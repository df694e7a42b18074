import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createVoiceRecognition } from './voiceRecognition';

const { Voice } = NativeModules;
const recognition = createVoiceRecognition();

jest.useFakeTimers();

async function startRecognition() {
  const result = recognition.recognizePhrase('en');
  await jest.advanceTimersByTimeAsync(0);
  return { result };
}

async function emitPhrase(transcriptions: string[]) {
  const eventName = Platform.select({
    android: 'onSpeechResults',
    ios: 'onSpeechPartialResults',
  });
  DeviceEventEmitter.emit(eventName, { value: transcriptions });
  await jest.advanceTimersByTimeAsync(1500);
}

function emitError(message: string) {
  DeviceEventEmitter.emit('onSpeechError', { error: { message } });
}

beforeEach(() => jest.clearAllMocks());

test('resolves to the complete phrase, not a partial one', async () => {
  const { result } = await startRecognition();

  DeviceEventEmitter.emit('onSpeechPartialResults', { value: ['report'] });
  await jest.advanceTimersByTimeAsync(1000);
  await emitPhrase(['report crash', 'report cash']);

  expect(await result).toEqual(['report crash', 'report cash']);
});

test('releases the microphone after a phrase', async () => {
  await startRecognition();

  await emitPhrase(['how long']);

  expect(Voice.destroySpeech).toHaveBeenCalledTimes(1);
});

test('resolves to no transcription when no speech is detected', async () => {
  const { result } = await startRecognition();

  emitError(
    Platform.select({ android: '7/No match', ios: '1110/No speech detected' })
  );

  expect(await result).toEqual([]);
});

test('stops listening after 10 seconds', async () => {
  const { result } = await startRecognition();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual([]);
});

test('resolves to no transcription after cancellation', async () => {
  const { result } = await startRecognition();

  await recognition.cancelRecognition();

  expect(await result).toEqual([]);
});

test('a second recognition replaces the first', async () => {
  const first = await startRecognition();
  const second = await startRecognition();

  await emitPhrase(['how long']);

  expect([await first.result, await second.result]).toEqual([[], ['how long']]);
});

test('rejects on a recogniser error', async () => {
  const { result } = await startRecognition();

  emitError('2/Network error');

  await expect(result).rejects.toThrow('Network error');
});

test('rejects on a device without a recogniser', async () => {
  Voice.isSpeechAvailable.mockImplementationOnce(callback => callback(false));

  await expect(recognition.recognizePhrase('en')).rejects.toThrow(
    'unavailable'
  );
});

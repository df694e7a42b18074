// The library's own JavaScript, over a mock of its native module.

const { NativeModules } = require('react-native');

NativeModules.Voice = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  isSpeechAvailable: jest.fn(callback => callback(true)),
  startSpeech: jest.fn((...parameters) => parameters.at(-1)(false)),
  destroySpeech: jest.fn(callback => callback(false)),
};

module.exports = jest.requireActual('@react-native-voice/voice');

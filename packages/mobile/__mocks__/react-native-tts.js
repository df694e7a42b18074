// The library's own JavaScript, over a mock of its native module.

const { NativeModules } = require('react-native');

NativeModules.TextToSpeech = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getInitStatus: jest.fn(),
  setDefaultLanguage: jest.fn(),
  setDucking: jest.fn(),
  setIgnoreSilentSwitch: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
};

module.exports = jest.requireActual('react-native-tts');

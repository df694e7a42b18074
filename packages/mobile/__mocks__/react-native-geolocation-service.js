// The library's own JavaScript, over a mock of its native module.

const { NativeModules } = require('react-native');

NativeModules.RNFusedLocation = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentPosition: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
};

module.exports = jest.requireActual('react-native-geolocation-service');

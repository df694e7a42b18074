// The library's own JavaScript, over an empty native module.

const { NativeModules } = require('react-native');

NativeModules.RNMapsAirModule = {};

module.exports = jest.requireActual('react-native-maps');

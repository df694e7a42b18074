// The library's own JavaScript, over a mock of its native module that holds one item.

const { NativeModules } = require('react-native');

let credentials = false;

NativeModules.RNKeychainManager = {
  getGenericPasswordForOptions: jest.fn(async () => credentials),
  setGenericPasswordForOptions: jest.fn(
    async (_options, username, password) => {
      credentials = { username, password };
    }
  ),
  resetGenericPasswordForOptions: jest.fn(async () => {
    credentials = false;
  }),
};

module.exports = jest.requireActual('react-native-keychain');

// The mock that the library publishes.

module.exports = require('react-native-restart/src/__mocks__/react-native-restart');

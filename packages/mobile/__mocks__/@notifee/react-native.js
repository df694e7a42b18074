// The mock that the library publishes.

module.exports = require('@notifee/react-native/jest-mock');

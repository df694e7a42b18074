// The mock that the library publishes.

module.exports = require('@react-native-community/netinfo/jest/netinfo-mock');

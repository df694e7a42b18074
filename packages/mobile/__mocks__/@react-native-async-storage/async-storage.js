// The mock that the library publishes.

module.exports = require('@react-native-async-storage/async-storage/jest');

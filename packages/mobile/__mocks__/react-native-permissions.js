// The mock that the library publishes.

module.exports = require('react-native-permissions/mock');

// The mock that the library publishes.

module.exports = require('react-native-localize/mock/jest');

// The library's own JavaScript, over empty native modules.

const { NativeModules } = require('react-native');

NativeModules.RNCDatePicker = {};
NativeModules.RNCTimePicker = {};
NativeModules.RNCMaterialDatePicker = {};
NativeModules.RNCMaterialTimePicker = {};

module.exports = jest.requireActual('@react-native-community/datetimepicker');

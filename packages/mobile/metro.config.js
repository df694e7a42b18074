// Metro configuration for the phone bundles.

const path = require('path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.resolve(__dirname, '../../node_modules')],
  // Babel inlines the address, so a cached transform is valid only for one value.
  cacheVersion: process.env.SAWA_API_URL ?? '',
});

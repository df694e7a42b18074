// Metro registers image assets in React Native's registry; react-native-web's Image reads its own.

Object.assign(
  require('@react-native/assets-registry/registry'),
  require('react-native-web/dist/cjs/modules/AssetRegistry')
);

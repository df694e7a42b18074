// Autolinking overrides.

const fs = require('fs');
const path = require('path');

const hasFirebaseConfiguration = fs.existsSync(
  path.join(__dirname, 'ios/GoogleService-Info.plist')
);

// Crashlytics' symbol upload phase fails the iOS build when that file is missing.
const withoutSymbolUpload = {
  '@react-native-firebase/crashlytics': {
    platforms: { ios: { scriptPhases: [] } },
  },
};

module.exports = {
  dependencies: hasFirebaseConfiguration ? {} : withoutSymbolUpload,
};

// Metro for development: the phone bundles, plus the web platform and the
// static files of the browser preview.

const { mergeConfig } = require('@react-native/metro-config');

const phoneConfig = require('../metro.config');
const { createFileMiddleware, STATIC_FILES } = require('./staticFiles');

const serveStaticFile = createFileMiddleware(STATIC_FILES);

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['android', 'ios', 'web'],
    resolveRequest(context, moduleName, platform) {
      if (platform !== 'web') {
        return context.resolveRequest(context, moduleName, platform);
      }
      return context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform
      );
    },
  },
  server: {
    enhanceMiddleware: metroMiddleware => (request, response, next) =>
      serveStaticFile(request, response, () =>
        metroMiddleware(request, response, next)
      ),
  },
  transformer: {
    // The default is an absolute path, which gives each checkout its own cache.
    asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
  },
});

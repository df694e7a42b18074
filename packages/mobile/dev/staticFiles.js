// The preview's files that Metro does not bundle, by URL path.

const path = require('path');
const send = require('send');

const PUBLIC_DIRECTORY = path.join(__dirname, 'public');

const STATIC_FILES = {
  '/preview': path.join(PUBLIC_DIRECTORY, 'panel.html'),
  '/preview/panel.css': path.join(PUBLIC_DIRECTORY, 'panel.css'),
  '/preview/phone': path.join(PUBLIC_DIRECTORY, 'phone.html'),
  '/preview/phone.css': path.join(PUBLIC_DIRECTORY, 'phone.css'),
  '/preview/system.css': path.join(PUBLIC_DIRECTORY, 'system.css'),
  // Babel takes minutes to transform MapLibre, so the page loads it as a script.
  '/preview/maplibre-gl.js': require.resolve('maplibre-gl/dist/maplibre-gl.js'),
  '/preview/maplibre-gl.css':
    require.resolve('maplibre-gl/dist/maplibre-gl.css'),
};

function createFileMiddleware(filesByUrlPath) {
  return (request, response, next) => {
    const filePath = filesByUrlPath[request.url.split('?')[0]];
    if (filePath) {
      const root = path.dirname(filePath);
      send(request, path.basename(filePath), { root }).pipe(response);
    } else {
      next();
    }
  };
}

module.exports = { createFileMiddleware, STATIC_FILES };

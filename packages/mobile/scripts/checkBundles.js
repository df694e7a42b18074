// The release checks that need no native SDK: autolinking, codegen, and both
// bundles through Metro and Hermes. Prints the bundle sizes.

const assert = require('assert/strict');
const { execFileSync } = require('child_process');
const fs = require('fs');
const path = require('path');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const API_URL = 'https://api.sawa.example';

const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);

const DEVELOPMENT_SOURCE_PATTERN =
  /packages\/mobile\/(dev|e2e|__mocks__)\/|node_modules\/(react-native-web|react-dom|maplibre-gl)\//;

function runCommand(executablePath, commandArguments) {
  return execFileSync(executablePath, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, SAWA_API_URL: API_URL },
    encoding: 'utf8',
  });
}

function runReactNative(...commandArguments) {
  return runCommand('npx', ['react-native', ...commandArguments]);
}

function checkAutolinking() {
  const libraries = Object.values(
    JSON.parse(runReactNative('config')).dependencies
  );
  for (const { name, platforms } of libraries) {
    assert(
      platforms.android && platforms.ios,
      `${name} is not linked on both platforms`
    );
  }
  console.log(`Autolinking: ${libraries.length} native libraries`);
}

function formatFileSize(filePath) {
  return `${(fs.statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  // A Hermes release build does not minify.
  runReactNative(
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform, 'assets')}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`
  );
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const developmentSource = sources.find(source =>
    DEVELOPMENT_SOURCE_PATTERN.test(source)
  );
  assert(
    !developmentSource,
    `The ${platform} bundle contains ${developmentSource}`
  );
  assert(
    fs.readFileSync(bundlePath, 'utf8').includes(API_URL),
    `The ${platform} bundle does not contain the value of SAWA_API_URL`
  );

  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${sources.length} modules, ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of Hermes bytecode`
  );
}

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkAutolinking();
runReactNative(
  'codegen',
  `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`
);
checkBundle('ios');
checkBundle('android');

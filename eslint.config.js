// Lint rules for all JavaScript and TypeScript, including the direction of imports.

const js = require('@eslint/js');
const prettier = require('eslint-config-prettier');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const SOURCE_DIRECTORY = 'packages/mobile/src';

// A layer imports only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'store',
  'services',
  'helpers',
  'config',
];

const NATIVE_DEVICE_LIBRARIES = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-firebase/*',
    '@react-native-voice/*',
    '@sayem314/react-native-keep-awake',
    'react-native-geolocation-service',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-maps',
    'react-native-permissions',
    'react-native-restart',
    'react-native-tts',
  ],
  message: 'Only services/device imports a native device library.',
};

const DEVELOPMENT_CODE = {
  regex: '^[./]+/(dev|e2e)/',
  message: 'Production code does not import development code.',
};

// A browser draws such text, and React Native reports an error.
const TEXT_OUTSIDE_TEXT_COMPONENT = {
  selector:
    'JSXElement[openingElement.name.name!=/Text$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
  message: 'A string is rendered only inside a text component.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`${SOURCE_DIRECTORY}/${directory}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, ...patterns] },
      ],
    },
  };
}

function buildLayerPattern(layer) {
  const higherLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  return {
    regex: `^(\\.\\./)+(${higherLayers.join('|')})/`,
    allowTypeImports: true,
    message: `Imports run one way: ${LAYERS.join(' > ')}.`,
  };
}

module.exports = defineConfig(
  globalIgnores([
    'packages/server',
    'packages/mobile/{android,ios,build,test-results}',
  ]),
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [
      typescript.configs.strict,
      react.configs.flat.recommended,
      react.configs.flat['jsx-runtime'],
    ],
    plugins: { 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // RTK Query's types take `void` for a missing argument or result.
      '@typescript-eslint/no-invalid-void-type': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      eqeqeq: ['error', 'smart'],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['packages/mobile/{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    // Playwright reads a fixture's dependencies from its object pattern, even an empty one.
    files: ['packages/mobile/e2e/**'],
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: [`${SOURCE_DIRECTORY}/**/*.tsx`],
    rules: { 'no-restricted-syntax': ['error', TEXT_OUTSIDE_TEXT_COMPONENT] },
  },
  restrictImports('*', [NATIVE_DEVICE_LIBRARIES]),
  LAYERS.slice(1).map(layer =>
    restrictImports(layer, [NATIVE_DEVICE_LIBRARIES, buildLayerPattern(layer)])
  ),
  restrictImports('services/device', [buildLayerPattern('services')]),
  prettier
);

import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';
import shims from './dev/preview/shimList.cjs';
import aliases from './tools/aliases.js';

// In each of these lists, a folder may import from its own line and from the lines above it.
const APP_LAYERS = [
  ['i18n', 'theme', 'config', 'assets'],
  ['api', 'store', 'device'],
  'services',
  'hooks',
  'components',
  'screens',
  'navigation',
];
const SCREENS = [
  'auth',
  'reminders',
  'documents',
  'prescriptions',
  'doctors',
  'appointments',
  'booking',
  'chat',
  'call',
  'record',
  'profile',
  'home',
  'update',
];
const SERVER_AREAS = [
  'platform',
  'gateways',
  'notices',
  'accounts',
  'directory',
  'promos',
  'tasks',
  'appointments',
  'calendar',
  'payments',
  'support',
  'documents',
  'portraits',
  'prescriptions',
  'chat',
  'calls',
  'booking',
  'consultation',
  'record',
];

/** A folder that is in no line can be imported by none. */
function oneWay(root, lines) {
  const inRoot = folders => folders.flat().map(folder => `./${root}/${folder}`);
  return lines.map((line, index) => ({
    target: inRoot([line]),
    from: `./${root}`,
    except: lines
      .slice(0, index + 1)
      .flat()
      .map(folder => `./${folder}`),
  }));
}

const ZONES = [
  ...oneWay('src', APP_LAYERS),
  ...oneWay('src/screens', SCREENS),
  ...oneWay('server/src', SERVER_AREAS),
  {
    target: ['./src', './index.js', './server', './packages'],
    from: ['./dev', './e2e', './bench'],
  },
  { target: ['./server', './packages'], from: './src' },
  { target: ['./src', './packages'], from: './server' },
];

// All that Hermes and React Native offer beyond the language. Any other global is an error.
const PHONE_GLOBALS = Object.fromEntries(
  [
    '__DEV__',
    'AbortController',
    'ErrorUtils',
    'WebSocket',
    'atob',
    'btoa',
    'clearInterval',
    'clearTimeout',
    'console',
    'performance',
    'require',
    'requestAnimationFrame',
    'setInterval',
    'setTimeout',
  ].map(name => [name, 'readonly']),
);
const MISSING_ON_HERMES = [
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map(property => ({
    object: 'Intl',
    property,
  })),
  ...['toSorted', 'groupBy', 'withResolvers'].map(property => ({ property })),
];

const NATIVE_LIBRARIES = Object.keys(shims)
  .filter(name => name !== 'react-native-safe-area-context')
  .map(name => ({ name, message: 'Use it through src/device.' }));
const RAW_TEXT = {
  name: 'react-native',
  importNames: ['Text', 'Alert'],
  message: 'Use the UI kit.',
};

export default [
  { ignores: ['android', 'ios', 'build', '.data', 'test-results', 'screenshots', 'vendor'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    plugins: { 'import-x': importX, react, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      react: { version: 'detect' },
      'import-x/extensions': ['.js', '.jsx', '.mjs'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({
          extensions: ['.js', '.jsx', '.json', '.ts'],
          alias: Object.fromEntries(
            Object.entries(aliases).map(([name, folder]) => [name, [folder]]),
          ),
        }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': ['error', { ignore: ['^@env$'] }],
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    ignores: ['**/*.test.js'],
    rules: { 'import-x/no-restricted-paths': ['error', { zones: ZONES }] },
  },
  { ignores: ['src/**', 'index.js', 'packages/**'], languageOptions: { globals: globals.node } },
  { files: ['{dev/preview,e2e,bench}/**'], languageOptions: { globals: globals.browser } },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['src/**/*.js', 'packages/**/*.js'],
    ignores: ['**/*.test.js'],
    plugins: { 'react-native': reactNative },
    languageOptions: { globals: PHONE_GLOBALS },
    rules: {
      'no-restricted-imports': ['error', RAW_TEXT, ...NATIVE_LIBRARIES],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'react-native/no-color-literals': 'error',
      'react-native/no-raw-text': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['src/device/**', 'src/components/ui/Text.js'],
    rules: { 'no-restricted-imports': 'off' },
  },
];

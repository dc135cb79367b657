const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const aliases = require('./tools/aliases');
const { API_URL = '', PUSH_GATEWAY = '' } = require('./tools/appSettings');

const RESOLVED_WITH = {
  // Its "react-native" field leads Metro away from the package's exports.
  'intl-pluralrules/factory': { mainFields: ['main'] },
};

// The first screen loads these anyway, and one require for a file is shorter than one at each use.
const ALWAYS_LOADED = [
  'react',
  'react/jsx-runtime',
  'react/jsx-dev-runtime',
  'react-native',
  aliases['@theme'],
  `${aliases['@components']}/ui`,
];

function resolveRequest(context, name, platform) {
  // Expo's entry replaces fetch and URL, and expects Expo's dev server.
  const target = name === 'expo' ? require.resolve('./src/device/expo') : name;
  return context.resolveRequest({ ...context, ...RESOLVED_WITH[name] }, target, platform);
}

async function getTransformOptions(entryFiles, { dev }) {
  if (!dev && !(API_URL.startsWith('https://') && URL.canParse(API_URL))) {
    throw new Error('A release needs API_URL to be an https address, in .env or the environment.');
  }
  return {
    transform: {
      experimentalImportSupport: true,
      inlineRequires: true,
      nonInlinedRequires: ALWAYS_LOADED,
    },
  };
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes both settings into the code that Metro caches.
  cacheVersion: `${API_URL} ${PUSH_GATEWAY}`,
  resolver: { resolveRequest },
  transformer: { getTransformOptions },
});

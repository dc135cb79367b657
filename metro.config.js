const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { API_URL = '', PUSH_GATEWAY = '' } = require('./tools/appSettings');

const RESOLVED_WITH = {
  // We import it and its yup resolver requires it, which would bundle both of its builds.
  'react-hook-form': { isESMImport: false },
  // Its "react-native" field leads Metro away from the package's exports.
  'intl-pluralrules/factory': { mainFields: ['main'] },
};

function resolveRequest(context, name, platform) {
  // Expo's entry replaces fetch and URL, and expects Expo's dev server.
  const target = name === 'expo' ? require.resolve('./src/device/expo') : name;
  return context.resolveRequest({ ...context, ...RESOLVED_WITH[name] }, target, platform);
}

async function getTransformOptions(entryFiles, { dev }) {
  if (!dev && !(API_URL.startsWith('https://') && URL.canParse(API_URL))) {
    throw new Error('A release needs API_URL to be an https address, in .env or the environment.');
  }
  return { transform: { experimentalImportSupport: true, inlineRequires: true } };
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes both settings into the code that Metro caches.
  cacheVersion: `${API_URL} ${PUSH_GATEWAY}`,
  resolver: { resolveRequest },
  transformer: { getTransformOptions },
});

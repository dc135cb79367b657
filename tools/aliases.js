const { resolve } = require('node:path');
const { PUSH_GATEWAY } = require('./appSettings');

const FOLDERS = [
  'api',
  'assets',
  'components',
  'config',
  'device',
  'hooks',
  'i18n',
  'navigation',
  'screens',
  'services',
  'store',
  'theme',
];

const fromRoot = path => resolve(__dirname, '..', path);

/** The one list of import aliases, for Babel, Vite, Vitest and ESLint. */
module.exports = {
  ...Object.fromEntries(FOLDERS.map(folder => [`@${folder}`, fromRoot(`src/${folder}`)])),
  '@push-gateway': fromRoot(PUSH_GATEWAY || 'src/device/PushGateway.js'),
};

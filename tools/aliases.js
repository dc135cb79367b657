const { join } = require('node:path');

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

/** The one list of import aliases, for Babel, Vite, Vitest and ESLint. */
module.exports = Object.fromEntries(
  FOLDERS.map(folder => [`@${folder}`, join(__dirname, '..', 'src', folder)]),
);

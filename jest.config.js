const shims = require('./dev/preview/shimList.cjs');

// The app's tests meet the same stand-ins for native libraries as the preview does.
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.js'],
  moduleNameMapper: Object.fromEntries(
    Object.entries(shims).map(([name, file]) => [`^${name}$`, file]),
  ),
  transform: { '\\.(js|jsx|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@noble|@stablelib|expo|p-limit|yocto-queue))',
  ],
  testTimeout: 30_000,
};

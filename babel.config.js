const aliases = require('./tools/aliases');

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module:react-native-dotenv', { allowlist: ['API_URL'] }],
    ['module-resolver', { alias: aliases }],
    './tools/inlineIcons',
    ...(api.env('production')
      ? [['transform-remove-console', { exclude: ['error', 'warn'] }]]
      : []),
  ],
});

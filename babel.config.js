const runtime = require('@babel/runtime/package.json');
const aliases = require('./tools/aliases');

// Hermes runs classes as they are written, and Metro's own imports are shorter than Babel's.
// Async functions must stay transformed: this Hermes miscompiles some async arrow functions.
const FOR_HERMES = {
  unstable_transformProfile: 'hermes-stable',
  customTransformOptions: { unstable_preserveClassPrivate: true },
  disableImportExportTransform: true,
};

module.exports = api => ({
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        // Without the version, Babel copies its newer helpers into every file.
        enableBabelRuntime: runtime.version,
        ...(api.caller(caller => caller?.name === 'metro') && FOR_HERMES),
      },
    ],
  ],
  plugins: api.env('production')
    ? [['transform-remove-console', { exclude: ['error', 'warn'] }]]
    : [],
  overrides: [
    { include: file => /node_modules[/\\]expo/.test(file), plugins: ['./tools/inlineExpoOs'] },
    {
      exclude: file => /node_modules/.test(file),
      plugins: [
        ['module:react-native-dotenv', { allowlist: ['API_URL'] }],
        ['module-resolver', { alias: aliases }],
        './tools/inlineIcons',
      ],
    },
  ],
});

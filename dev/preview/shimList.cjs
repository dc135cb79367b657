const { readdirSync } = require('node:fs');
const { join, sep } = require('node:path');

const FOLDER = join(__dirname, 'shims');

/** Each file of shims/ stands in for the package that its path names: `{ package: file }`. */
module.exports = Object.fromEntries(
  readdirSync(FOLDER, { recursive: true })
    .filter(file => /\.jsx?$/.test(file))
    .map(file => [file.replace(/\.jsx?$/, '').replaceAll(sep, '/'), join(FOLDER, file)]),
);

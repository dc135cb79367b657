const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');

const FILE = join(__dirname, '..', '.env');

/** The app's build settings: the environment first, then .env. */
module.exports = { ...(existsSync(FILE) && parseEnv(readFileSync(FILE, 'utf8'))), ...process.env };

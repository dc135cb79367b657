import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { Refusal } from '@nogoya/rules';
import { readSettings } from '../platform/settings.js';
import audit from './audit.js';
import check from './check.js';
import credential from './credential.js';
import importFiles from './import.js';
import migrate from './migrate.js';
import rekey from './rekey.js';
import { parseSettingsFile } from './settingsFile.js';
import start from './start.js';

/** A command is `{ usage, options, run(settings, values, positionals) }`. */
const COMMANDS = { start, migrate, check, credential, audit, import: importFiles, rekey };

const HELP = `Usage: nogoya-server [--settings FILE] COMMAND

${Object.values(COMMANDS)
  .flatMap(({ usage }) => Object.entries(usage))
  .map(([form, meaning]) => `  ${form}\n      ${meaning}`)
  .join('\n')}

Settings come from the environment, then from FILE.`;

const COMMON_OPTIONS = { settings: { type: 'string' }, help: { type: 'boolean', short: 'h' } };

async function dispatch(args) {
  const {
    values: { help },
    positionals: [name],
  } = parseArgs({ args, options: COMMON_OPTIONS, strict: false });
  if (help) return console.log(HELP);
  if (!Object.hasOwn(COMMANDS, name)) throw new Error(HELP);

  const { options, run } = COMMANDS[name];
  const { values, positionals } = parseArgs({
    args,
    options: { ...COMMON_OPTIONS, ...options },
    allowPositionals: true,
  });
  const inFile = values.settings && parseSettingsFile(await readFile(values.settings, 'utf8'));
  await run(readSettings({ ...inFile, ...process.env }), values, positionals.slice(1));
}

export const runCommand = args =>
  dispatch(args).catch(error => {
    console.error(error instanceof Refusal ? error.messageIn('en') : error.message || error.code);
    process.exit(1);
  });

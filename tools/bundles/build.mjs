import { execFile } from 'node:child_process';
import { mkdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(import.meta.dirname, '../..');
export const RELEASE_URL = 'https://api.nogoya.example';

export const HERMESC_FOLDER = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[
  process.platform
];
const HERMESC = join(ROOT, 'node_modules/hermes-compiler/hermesc', HERMESC_FOLDER, 'hermesc');

const PATIENCE_MS = 600_000;

export const run = (program, args, env) =>
  promisify(execFile)(program, args, {
    cwd: ROOT,
    timeout: PATIENCE_MS,
    env: { ...process.env, ...env },
  });

/** Bundles the app into build/bundles with the command that Gradle and Xcode run. */
export async function buildBundle(
  platform,
  { apiUrl = RELEASE_URL, name = platform, dev = false } = {},
) {
  const folder = join(ROOT, 'build/bundles', name);
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  const file = join(folder, 'index.bundle');
  const assets = join(folder, 'assets');
  const options = {
    platform,
    dev,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': file,
    'sourcemap-output': `${file}.map`,
    'assets-dest': assets,
  };
  const args = Object.entries(options).map(([option, value]) => `--${option}=${value}`);
  await run(process.execPath, ['node_modules/react-native/cli.js', 'bundle', ...args], {
    API_URL: apiUrl,
  });
  return {
    platform,
    file,
    assets,
    code: await readFile(file, 'utf8'),
    map: JSON.parse(await readFile(`${file}.map`, 'utf8')),
  };
}

/** Compiles with the flags that Gradle gives, and gives the path of the bytecode. */
export async function compile({ file }, hermesc = HERMESC) {
  const gradle = await readFile(join(ROOT, 'android/app/build.gradle'), 'utf8');
  const flags = JSON.parse(gradle.match(/hermesFlags = (.*)/)[1]);
  const bytecode = `${file}.hbc`;
  await run(hermesc, ['-w', '-emit-binary', ...flags, '-out', bytecode, file]);
  return bytecode;
}

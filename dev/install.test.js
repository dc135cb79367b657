import { execFile, spawnSync } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';

const NPM = `#!/bin/sh
echo "$1" >> calls && sleep 1
mkdir -p node_modules && cp package-lock.json node_modules/.package-lock.json`;

it('installs once for servers that start together, even after an install that was killed', async () => {
  const root = await mkdtemp(join(tmpdir(), 'nogoya-install-'));
  onTestFinished(() => rm(root, { recursive: true }));
  const script = join(root, 'dev/install.mjs');
  await cp(join(import.meta.dirname, 'install.js'), script);
  await writeFile(join(root, 'package-lock.json'), '{ "packages": { "pg": { "version": "8" } } }');
  await writeFile(join(root, 'npm'), NPM, { mode: 0o755 });
  await writeFile(join(root, '.installing'), String(spawnSync('true').pid));

  const env = { PATH: `${root}:${process.env.PATH}` };
  await Promise.all([1, 2, 3].map(() => promisify(execFile)(process.execPath, [script], { env })));
  expect(await readFile(join(root, 'calls'), 'utf8')).toBe('ci\n');
});

// npm bundles only what is in this package's own node_modules, and the workspace keeps it above.
import { mkdirSync, readFileSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { dirname, join } from 'node:path';

for (const name of JSON.parse(readFileSync('package.json')).bundleDependencies) {
  const link = join('node_modules', name);
  mkdirSync(dirname(link), { recursive: true });
  rmSync(link, { force: true });
  if (!process.argv.includes('--undo'))
    symlinkSync(realpathSync(join('..', link)), link, 'junction');
}

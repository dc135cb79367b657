import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { transform } from '@swc/core';
import { modulesOf, RIGHT_RESULTS } from './boot.mjs';
import { compile, HERMESC_FOLDER, run } from './build.mjs';

// The last Hermes that its makers published as a program. It has no classes, block scopes or Intl.
const ENGINE = fileURLToPath(
  new URL(HERMESC_FOLDER, import.meta.resolve('hermes-engine-cli/package.json')),
);

const lower = (code, options) =>
  transform(code, { isModule: false, jsc: { target: 'es5' }, ...options });

/** One of this folder's modules, as an expression that sees `scope` in place of those globals. */
async function inline(url, scope) {
  const source = await readFile(new URL(url), 'utf8');
  const { code } = await lower(source, {
    isModule: true,
    module: { type: 'commonjs', strictMode: false },
  });
  return `(function (exports, { setTimeout, clearTimeout, setInterval, queueMicrotask, performance }) {
    ${code}; return exports;
  })({}, ${scope})`;
}

async function hostFor({ platform, map }) {
  const options = { platform, hasFirebase: true };
  const { code } = await lower(`var finishTrial = (() => {
    const host = ${await inline(import.meta.resolve('./hermesHost.mjs'), '{ setTimeout }')}.createHost();
    const native = ${await inline(import.meta.resolve('./nativeLayer.mjs'), 'host')}.createNativeLayer(${JSON.stringify(options)});
    const { runTrial } = ${await inline(import.meta.resolve('./trial.mjs'), 'host')};
    const { HermesInternal, ...globals } = native.globals;
    Object.assign(globalThis, globals, { Intl: host.Intl });
    return () => runTrial(globalThis, native, ${JSON.stringify(modulesOf(map, options))})
      .catch(error => ({ results: error.stack }))
      .then(outcome => print(JSON.stringify(outcome)))
      .then(native.stopTimers);
  })();`);
  return code;
}

/** Turns a stack of the bytecode back into names, with the tools that a release's crash needs. */
async function symbolicate(stack, maps) {
  const script = 'node_modules/react-native/scripts/compose-source-maps.js';
  let composed = maps[0];
  for (const map of maps.slice(1)) {
    await run(process.execPath, [script, composed, map, '-o', `${map}.composed`]);
    composed = `${map}.composed`;
  }
  const running = run('npx', ['--no', 'metro-symbolicate', composed]);
  running.child.stdin.end(stack);
  return (await running).stdout;
}

/** Runs the release bundle as bytecode on a real Hermes, over the pretend native layer. */
export async function bootOnHermes(bundle) {
  const file = `${bundle.file}.lowered`;
  const lowered = await lower(bundle.code, { sourceMaps: true, inputSourceMap: false });
  const host = await hostFor(bundle);
  const map = JSON.parse(lowered.map);
  map.mappings = ';'.repeat(host.split('\n').length) + map.mappings;
  await writeFile(file, `${host}\n${lowered.code}\nfinishTrial();`);
  await writeFile(`${file}.map`, JSON.stringify(map));

  const bytecode = await compile({ file }, join(ENGINE, 'hermesc'));
  const { results, stack } = JSON.parse(
    (await run(join(ENGINE, 'hermes'), ['-Xmicrotask-queue', bytecode])).stdout,
  );
  assert.deepEqual(results, RIGHT_RESULTS);

  assert.doesNotMatch(stack, /readFullName/);
  const maps = [bundle.file, file, bytecode].map(path => `${path}.map`);
  assert.match(await symbolicate(stack, maps), /input\/person\.js:\d+:readFullName/);
}

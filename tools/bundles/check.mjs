import assert from 'node:assert/strict';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, relative } from 'node:path';
import { boot } from './boot.mjs';
import { bootOnHermes } from './bootOnHermes.mjs';
import { buildBundle, compile, ROOT, run } from './build.mjs';
import { findUnsupported } from './hermes.mjs';

const NOT_SHIPPED = /^(dev|server|tools|e2e|bench)\/|\.test\.js$/;
const ONE_COPY = ['axios', 'i18next', 'react-hook-form', 'yup'];

const manifestOf = folder => JSON.parse(readFileSync(join(ROOT, folder, 'package.json'), 'utf8'));

async function check(name, work) {
  try {
    await work();
    console.log(`ok   ${name}`);
  } catch (error) {
    console.error(`FAIL ${name}\n${error.stack}`);
    process.exitCode = 1;
  }
}

async function generateCode() {
  const output = join(ROOT, 'build/bundles/codegen');
  rmSync(output, { recursive: true, force: true });
  const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  await run(process.execPath, [script, '-p', ROOT, '-t', 'all', '-o', output, '-f']);

  const written = readdirSync(output, { recursive: true }).join('\n');
  const specs = Object.keys(manifestOf('.').devDependencies).flatMap(
    name => manifestOf(`node_modules/${name}`).codegenConfig ?? [],
  );
  assert.deepEqual(
    specs.filter(spec => spec.name && !spec.includesGeneratedCode && !written.includes(spec.name)),
    [],
  );
}

function checkContents({ map }) {
  const files = map.sources.map(source => relative(ROOT, source));
  assert.deepEqual(
    files.filter(file => NOT_SHIPPED.test(file)),
    [],
  );

  const filesOf = name => files.flatMap(file => file.split(`node_modules/${name}/`)[1] ?? []);
  for (const name of ONE_COPY) assert.equal(filesOf(name).length, 1, `copies of ${name}`);
  assert.deepEqual(filesOf('moment').sort(), ['locale/fr.js', 'moment.js']);
  assert.deepEqual(filesOf('expo'), []);
}

async function checkBundle(bundle) {
  const { platform } = bundle;
  await check(`${platform}: holds nothing from dev/, and no library twice`, () =>
    checkContents(bundle),
  );
  await check(`${platform}: uses nothing that Hermes and React Native lack`, () => {
    assert.deepEqual(findUnsupported(bundle), []);
  });
  for (const hasFirebase of [false, true]) {
    await check(`${platform}: starts ${hasFirebase ? 'with' : 'without'} Firebase`, () =>
      boot(bundle, { hasFirebase }),
    );
  }
}

const underWay = [
  check('codegen resolves', generateCode),
  check('a release without an https API_URL does not build', async () => {
    for (const apiUrl of ['', 'http://api.nogoya.example']) {
      await assert.rejects(buildBundle('android', { apiUrl, name: 'refused' }), /needs API_URL/);
    }
  }),
];
for (const platform of ['android', 'ios']) {
  const bundle = await buildBundle(platform);
  underWay.push(check(`${platform}: compiles with hermesc`, () => compile(bundle)));
  if (platform === 'android')
    underWay.push(
      check('android: starts on Hermes, and its stacks can be read', () => bootOnHermes(bundle)),
    );
  await checkBundle(bundle);
}
await check('the debug bundle builds', () =>
  buildBundle('android', { apiUrl: '', name: 'debug', dev: true }),
);
await Promise.all(underWay);

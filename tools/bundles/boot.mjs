import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';
import { RELEASE_URL } from './build.mjs';
import { NOT_IN_HERMES } from './hermes.mjs';
import { createNativeLayer } from './nativeLayer.mjs';

const PATIENCE_MS = 60_000;

async function until(isDone, { errors }, what) {
  const deadline = Date.now() + PATIENCE_MS;
  do {
    assert(Date.now() < deadline, `Gave up waiting for ${what}`);
    await sleep(20);
    assert.deepEqual(errors, []);
  } while (!isDone());
}

/** What depends on which build of a library Metro chose, or on a polyfill. */
async function tryLibraries(exported) {
  assert.equal(exported('SERVER_URL'), RELEASE_URL);
  const inLanguage = async language => {
    await exported('LANGUAGE_NAMES', 'i18n').changeLanguage(language);
    const days = [1, 2].map(count => exported('formatSpan')(count * exported('DAY')));
    return [exported('formatDate')('2027-08-09'), ...days].join(', ').replaceAll('\u00a0', ' ');
  };
  assert.equal(await inLanguage('en'), '9 August 2027, 1 day, 2 days');
  assert.equal(await inLanguage('fr'), '9 août 2027, 1 jour, 2 jours');
  assert.equal(exported('readFullName')('Nɔgɔya Koné'), 'Nɔgɔya Koné');
  assert.throws(() => exported('readFullName')('Awa 2'), exported('Refusal'));
  assert.equal(exported('countCharacters')('👩🏾‍⚕️é'), 2);
  assert.equal(exported('drawQr')(RELEASE_URL).viewBox, '0 0 33 33');

  const vault = await exported('openVault')('patient');
  await vault.set('notes', 'Fièvre 🤒');
  assert.equal(await vault.get('notes'), 'Fièvre 🤒');
}

/**
 * Runs a release bundle on Node's engine, cut down to Hermes's globals. It must draw Welcome,
 * load every module, and keep an error's text from the real Crashlytics library.
 */
export async function boot({ code, file, map, platform }, { hasFirebase }) {
  const native = createNativeLayer({ platform, hasFirebase });
  const phone = createContext({ TextEncoder, atob, btoa, console: undefined, ...native.globals });
  try {
    runInContext(NOT_IN_HERMES.map(name => `delete globalThis.${name};`).join(''), phone);
    runInContext(code, phone, { filename: file });
    phone.RN$AppRegistry.runApplication('Nogoya', { rootTag: 1, initialProps: {}, fabric: true });
    await until(
      () => native.texts.some(text => /mon numéro|my (phone )?number/.test(text)),
      native,
      'Welcome',
    );

    // Metro numbers the modules in the order of the map, from the entry file on.
    const sources = map.sources.slice(
      map.sources.findIndex(source => /^(?!.*node_modules).*index\.js$/.test(source)),
    );
    const ours = sources.flatMap((source, id) => {
      if (!hasFirebase && source.includes('@react-native-firebase')) return [];
      const exports = phone.__r(id);
      return source.includes('node_modules') ? [] : [exports];
    });
    assert.deepEqual(native.errors, []);
    await tryLibraries((name, sibling = name) => ours.find(exports => name in exports)[sibling]);
    await until(() => true, native);

    if (!hasFirebase) return;
    runInContext('ErrorUtils.reportFatalError(new RangeError("Awa a de la fièvre"))', phone);
    await until(() => native.crashes.length === 2, { errors: [] }, 'a report and a native crash');
    assert.equal(native.crashes[0].message, 'RangeError');
    assert.doesNotMatch(JSON.stringify([native.crashes, native.errors]), /fièvre/);
  } finally {
    native.stopTimers();
  }
}

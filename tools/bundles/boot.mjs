import assert from 'node:assert/strict';
import { createContext, runInContext } from 'node:vm';
import { RELEASE_URL } from './build.mjs';
import { NOT_IN_HERMES } from './hermes.mjs';
import { createNativeLayer } from './nativeLayer.mjs';
import { runTrial, until } from './trial.mjs';

export const RIGHT_RESULTS = {
  serverUrl: RELEASE_URL,
  dates: ['9 August 2027, 1 day, 2 days', '9 août 2027, 1 jour, 2 jours'],
  name: 'Nɔgɔya Koné',
  isRefused: true,
  characters: 2,
  qr: '0 0 33 33',
  notes: 'Fièvre 🤒',
};

/** Metro numbers the modules in the order of the map, from the entry file on. */
export const modulesOf = ({ sources }, { hasFirebase }) =>
  sources
    .slice(sources.findIndex(source => /^(?!.*node_modules).*index\.js$/.test(source)))
    .map((source, id) => ({ id, source, isOurs: !source.includes('node_modules') }))
    .filter(({ source }) => hasFirebase || !source.includes('@react-native-firebase'));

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
    const { results } = await runTrial(phone, native, modulesOf(map, { hasFirebase }));
    assert.deepEqual(results, RIGHT_RESULTS);

    if (!hasFirebase) return;
    runInContext('ErrorUtils.reportFatalError(new RangeError("Awa a de la fièvre"))', phone);
    await until(() => native.crashes.length === 2, { errors: [] }, 'a report and a native crash');
    assert.equal(native.crashes[0].message, 'RangeError');
    assert.doesNotMatch(JSON.stringify([native.crashes, native.errors]), /fièvre/);
  } finally {
    native.stopTimers();
  }
}

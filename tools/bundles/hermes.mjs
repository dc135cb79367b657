import { SourceMap } from 'node:module';
import { Linter } from 'eslint';
import globals from 'globals';

const words = text => text.trim().split(/\s+/);

/** What Node has of the language, and Hermes may not. */
export const NOT_IN_HERMES = words(`
  Atomics FinalizationRegistry SharedArrayBuffer WebAssembly Array.prototype.toSorted
  Intl.DisplayNames Intl.ListFormat Intl.Locale Intl.PluralRules Intl.RelativeTimeFormat Intl.Segmenter
`);

const FROM_HERMES = words('HermesInternal Intl TextEncoder atob btoa');
const FROM_METRO = words('__d __r __DEV__ __METRO_GLOBAL_PREFIX__');
const FROM_REACT_NATIVE = words(`
  AbortController AbortSignal Blob ErrorUtils File FileReader FormData Headers HTMLElement Request
  Response RN$Bridgeless URL URLSearchParams WebSocket XMLHttpRequest cancelAnimationFrame
  cancelIdleCallback clearImmediate clearInterval clearTimeout console fetch global
  nativeFabricUIManager nativePerformanceNow navigator performance process queueMicrotask
  regeneratorRuntime requestAnimationFrame requestIdleCallback self setImmediate setInterval
  setTimeout window
`);
const OFFERED = new Set([
  ...Object.keys(globals.es2021).filter(name => !NOT_IN_HERMES.includes(name)),
  ...FROM_HERMES,
  ...FROM_METRO,
  ...FROM_REACT_NATIVE,
  // From src/i18n/pluralRules.js
  'Intl.PluralRules',
]);

// Uses with no `typeof` in their file, each read in its library's source.
const HARMLESS = {
  '@noble/ciphers: crypto': 'react-native-get-random-values supplies getRandomValues',
  '@noble/ciphers: TextDecoder': 'only in bytesToUtf8, which the app does not call',
  '@react-navigation/native: REACT_NAVIGATION_DEVTOOLS': 'it defines this itself',
  'axios: ReadableStream': 'only in its fetch adapter',
  'crypto-js: crypto': 'read after a test, and react-native-pdf only hashes with it',
  'debug: localStorage': 'inside a try',
  'i18next: Intl.ListFormat': 'only in a format that no string uses',
  'i18next: Intl.Locale': 'inside a try',
  'i18next: Intl.RelativeTimeFormat': 'only in a format that no string uses',
  'react-hook-form: HTMLFormElement': 'only in a browser',
  'react-native: document': 'only in a browser',
  'react-native: VirtualViewMode': 'only in VirtualView, which the app does not draw',
  'react-native: VirtualViewRenderState': 'only in VirtualView',
  'zustand: localStorage': 'only as the default of a store that names no storage',
};

// This Hermes compiles both without a word, and wrongly.
const MISCOMPILED = {
  'TryStatement > .finalizer :matches(ClassDeclaration, ClassExpression)': 'a class in a finally',
  'Property[kind=/^[gs]et$/] Super': 'super in an accessor of an object',
};

const GLOBAL_OBJECTS = words('global globalThis self window');

export const packageOf = source => source.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1];

const ruleThatCalls = note => ({
  create: ({ sourceCode }) => ({
    ...Object.fromEntries(
      Object.entries(MISCOMPILED).map(([selector, name]) => [selector, node => note(node, name)]),
    ),
    'MemberExpression[computed=false]'(node) {
      const [owner, name] = [node.object.name, node.property.name];
      if (GLOBAL_OBJECTS.includes(owner) && Object.hasOwn(globals.node, name)) note(node, name);
      for (const path of [`${owner}.${name}`, `Array.prototype.${name}`]) {
        if (NOT_IN_HERMES.includes(path)) note(node, path);
      }
    },
    'MemberExpression[property.name=EXPO_OS]': node => note(node, 'process.env.EXPO_OS'),
    'Program:exit'() {
      for (const { identifier } of sourceCode.scopeManager.globalScope.through)
        note(identifier, identifier.name);
    },
  }),
});

/** What a bundle uses and a phone lacks, as "owner: name". A library's file may test for it first. */
export function findUnsupported({ code, map }) {
  const sourceMap = new SourceMap(map);
  const uses = [];
  const tested = new Set();

  function note({ loc, parent }, name) {
    if (OFFERED.has(name)) return;
    const source = sourceMap.findEntry(loc.start.line - 1, loc.start.column).originalSource ?? '';
    if (parent.operator === 'typeof' && packageOf(source)) tested.add(source + name);
    else uses.push({ source, name });
  }

  const [failure] = new Linter().verify(
    code,
    {
      languageOptions: { sourceType: 'script' },
      plugins: { phone: { rules: { uses: ruleThatCalls(note) } } },
      rules: { 'phone/uses': 'error' },
    },
    { allowInlineConfig: false },
  );
  if (failure) throw new Error(failure.message);

  const found = uses
    .filter(({ source, name }) => !tested.has(source + name))
    .map(({ source, name }) => `${packageOf(source) ?? source}: ${name}`);
  return [...new Set(found)].filter(use => !HARMLESS[use]);
}

import { expect, it } from 'vitest';
import { findUnsupported } from './hermes.mjs';

const scan = (code, source = 'node_modules/@some/library/index.js') =>
  findUnsupported({ code, map: { version: 3, sources: [source], names: [], mappings: 'AAAA' } });

it.each([
  ['crypto.randomUUID()', 'crypto'],
  ['new Intl.Segmenter()', 'Intl.Segmenter'],
  ['new TextDecoder()', 'TextDecoder'],
  ['globalThis.structuredClone({})', 'structuredClone'],
  ['/* global Buffer */ Buffer.from("a")', 'Buffer'],
  ['[].toSorted()', 'Array.prototype.toSorted'],
  ['try {} finally { class A {} }', 'a class in a finally'],
  ['({ get a() { return super.a; } })', 'super in an accessor of an object'],
])('finds that a phone cannot run %s', (code, name) => {
  expect(scan(code)).toEqual([`@some/library: ${name}`]);
});

it('passes a local name, and what React Native offers', () => {
  expect(scan('(function (Buffer) { Buffer.from(new WebSocket()); })')).toEqual([]);
});

it('lets a library test for a global, and not the app', () => {
  const code = 'typeof Buffer === "function" && Buffer.from("a")';
  expect(scan(code)).toEqual([]);
  expect(scan(code, 'src/App.js')).toEqual(['src/App.js: Buffer']);
});

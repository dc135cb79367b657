import { MINUTE } from '@nogoya/rules';
import { expect, it } from 'vitest';
import { isSignedByWave, signForWave } from './wave.js';

const SECRET = 'example-secret';
const SIGNED_AT = 2_000_000_000_000;
const BODY = '{"id": "EV_1", "type": "checkout.session.completed", "data": {"id": "cos-1"}}';
const DIGEST = 'c765caf04e8783aa46036e3f9e845253eefe100f63f484592bdff16eddcd3e63';
const HEADER = `t=2000000000,v1=${DIGEST}`;

it('signs and accepts the known vector', () => {
  expect(signForWave(SECRET, BODY, SIGNED_AT)).toBe(HEADER);
  expect(isSignedByWave(SECRET, BODY, SIGNED_AT + 5 * MINUTE, HEADER)).toBe(true);
});

it('accepts any matching digest while a secret is being replaced', () => {
  expect(isSignedByWave(SECRET, BODY, SIGNED_AT, `t=2000000000,v1=00,v1=${DIGEST}`)).toBe(true);
});

it.each([
  ['an old signature', BODY, SIGNED_AT + 5 * MINUTE + 1, HEADER],
  ['a body written again', JSON.stringify(JSON.parse(BODY)), SIGNED_AT, HEADER],
  ['another time', BODY, SIGNED_AT, `t=2000000001,v1=${DIGEST}`],
  ['no time', BODY, SIGNED_AT, `v1=${DIGEST}`],
  ['no digest', BODY, SIGNED_AT, 't=2000000000,v1'],
  ['no header', BODY, SIGNED_AT, undefined],
])('refuses %s', (name, body, now, header) => {
  expect(isSignedByWave(SECRET, body, now, header)).toBe(false);
});

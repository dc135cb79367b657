import { MINUTE } from '@nogoya/rules';
import { ok } from './bookings.js';

/** Has a sign-in code sent to an address, and gives `{ to, code }` for the routes under /auth. */
export async function codeFor(world, to) {
  await world.advance(MINUTE);
  await ok(world.anonymous.post('/auth/code', { to }));
  return { to, code: (await world.inbox(to))[0].text };
}

/** Gives the tokens, or the refusal. */
export const signInAs = async (world, to, answers) =>
  (await world.anonymous.post('/auth/session', { ...(await codeFor(world, to)), ...answers })).body;

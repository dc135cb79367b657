import { readPin } from '@nogoya/rules';
import { fields, nullable, text } from '../../platform/input/shapes.js';
import { counting } from '../counting.js';
import { lockOwnProfile, PATIENT, toPatient } from '../patient.js';
import { pinRefusal, storePin } from './pin.js';
import { askForReset, cancelReset } from './reset.js';

/** `change(tx, patient, body)` gives the account's row, or a refusal that counts. */
const pinRoute = ({ change, ...described }) => ({
  ...described,
  access: ['patient'],
  response: PATIENT,
  handle: async (ctx, { body }) =>
    toPatient(await counting(ctx, async tx => change(tx, await lockOwnProfile(tx), body))),
});

export default [
  pinRoute({
    method: 'PUT',
    url: '/me/pin',
    summary: 'Sets the PIN that sign-in then asks for, or with null removes it',
    body: fields({ pin: nullable(text) }, { currentPin: nullable(text) }),
    async change(tx, patient, body) {
      const pin = body.pin === null ? null : readPin(body.pin);
      return (await pinRefusal(tx, patient, body.currentPin)) ?? storePin(tx, patient, pin);
    },
  }),

  pinRoute({
    method: 'POST',
    url: '/me/pin/check',
    summary: 'Checks the PIN, for a phone that was signed in before it was chosen',
    body: fields({ pin: text }),
    change: async (tx, patient, { pin }) =>
      (await pinRefusal(tx, patient, pin)) ?? lockOwnProfile(tx),
  }),

  pinRoute({
    method: 'POST',
    url: '/me/pin/reset',
    summary: 'Asks for a forgotten PIN to be erased in 72 hours, which ends every session',
    change: askForReset,
  }),

  pinRoute({
    method: 'DELETE',
    url: '/me/pin/reset',
    summary: 'Cancels the reset, once the phone has been unlocked with the right PIN',
    description: 'It takes no PIN, so that somebody else’s wrong tries cannot hold it off.',
    change: cancelReset,
  }),
];

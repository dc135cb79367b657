import { MINUTE, shift } from '@nogoya/rules';

export default {
  name: 'forget lapsed codes and sessions',
  everyMs: 10 * MINUTE,

  async run({ db, now }) {
    // The extra minute keeps the resend delay of a code that was repeated just before it expired.
    await db.deleteFrom('signInCodes').where('expiresAt', '<=', shift(now, -MINUTE)).execute();
    await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
  },
};

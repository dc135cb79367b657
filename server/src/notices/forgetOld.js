import { DAY, HOUR, shift } from '@nogoya/rules';

const KEPT_AFTER_EXPIRY_MS = 30 * DAY;
const KEPT_AFTER_WITHDRAWAL_MS = DAY;

export default {
  name: 'forget old notices',
  everyMs: 6 * HOUR,
  async run({ db, now }) {
    await db
      .deleteFrom('notices')
      .where('expiresAt', '<', shift(now, -KEPT_AFTER_WITHDRAWAL_MS))
      .where(eb =>
        eb('expiresAt', '<', shift(now, -KEPT_AFTER_EXPIRY_MS)).or('isWithdrawn', '=', true),
      )
      .execute();
    await db
      .deleteFrom('pushBatches')
      .where('acceptedAt', '<', shift(now, -KEPT_AFTER_EXPIRY_MS))
      .execute();
  },
};

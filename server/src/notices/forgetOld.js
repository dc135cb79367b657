import { DAY, HOUR, shift } from '@nogoya/rules';

const KEPT_AFTER_EXPIRY_MS = 30 * DAY;

export default {
  name: 'forget old notices',
  everyMs: 6 * HOUR,
  run: ({ db, now }) =>
    db.deleteFrom('notices').where('expiresAt', '<', shift(now, -KEPT_AFTER_EXPIRY_MS)).execute(),
};

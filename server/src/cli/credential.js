import { DAY, dayOf, shift } from '@nogoya/rules';
import { issueCredential, liveCredentials, revokeCredential } from '../accounts/credentials.js';
import { toCsv } from '../platform/toCsv.js';
import { withContext } from './parts.js';

const MOST_DAYS = 366;
const RENEW_WITHIN_MS = 14 * DAY;

function readDays(typed) {
  if (typed === undefined) return undefined;
  if (/^[1-9]\d*$/.test(typed) && typed <= MOST_DAYS) return Number(typed);
  throw new Error(`--days must be a whole number from 1 to ${MOST_DAYS}.`);
}

async function holderOf({ db }, { doctor: licenceNo, staff }) {
  if (!licenceNo === !staff) throw new Error('Give either --doctor LICENCE or --staff NAME.');
  if (staff) return { role: 'staff', holder: staff };
  const doctor = await db
    .selectFrom('doctors')
    .selectAll()
    .where(eb => eb.and({ licenceNo, active: true }))
    .executeTakeFirstOrThrow(
      () => new Error(`No active doctor has the licence number "${licenceNo}".`),
    );
  return { role: 'doctor', doctorId: doctor.id, holder: doctor.fullName };
}

async function renewDoctors(tx, days) {
  const covered = liveCredentials(tx.with({ now: shift(tx.now, RENEW_WITHIN_MS) }))
    .select('doctorId')
    .where('role', '=', 'doctor');
  const doctors = await tx.db
    .selectFrom('doctors')
    .select(['id as doctorId', 'licenceNo', 'fullName as holder'])
    .where('active', '=', true)
    .where('id', 'not in', covered)
    .orderBy('fullName')
    .execute();
  const issued = [];
  for (const doctor of doctors)
    issued.push({ ...doctor, ...(await issueCredential(tx, { ...doctor, role: 'doctor', days })) });
  return issued;
}

const ACTIONS = {
  async issue(ctx, options) {
    const terms = { ...(await holderOf(ctx, options)), days: readDays(options.days) };
    const { id, token, expiresAt } = await issueCredential(ctx, terms);
    console.error(
      `Credential ${id} for ${terms.holder}, until ${dayOf(expiresAt)}. Its token is shown this once:`,
    );
    console.log(token);
  },

  async 'renew-doctors'(ctx, options) {
    const issued = await ctx.transaction(tx => renewDoctors(tx, readDays(options.days)));
    process.stdout.write(toCsv(issued, ['licenceNo', 'holder', 'expiresAt', 'token']));
  },

  async revoke(ctx, options, id) {
    if (!/^[0-9a-f-]{36}$/.test(id)) throw new Error('Give the id that `credential list` shows.');
    await revokeCredential(ctx, id);
    console.log('Revoked.');
  },

  async list(ctx) {
    const live = await liveCredentials(ctx).selectAll().orderBy('holder').execute();
    for (const { id, role, createdAt, holder, expiresAt } of live)
      console.log(
        [id, role, createdAt.toISOString(), holder, `until ${dayOf(expiresAt)}`].join('\t'),
      );
  },
};

export default {
  usage: {
    'credential issue (--doctor LICENCE | --staff NAME) [--days 90]':
      'Prints a new bearer token for one person',
    'credential renew-doctors [--days 90]':
      'Prints, as CSV, a new token for each active doctor with none that lasts 14 more days',
    'credential list': 'Lists the credentials that work',
    'credential revoke ID': 'Ends one at once',
  },
  options: { doctor: { type: 'string' }, staff: { type: 'string' }, days: { type: 'string' } },

  async run(settings, options, [action, id]) {
    if (!Object.hasOwn(ACTIONS, action))
      throw new Error('Say `credential issue`, `renew-doctors`, `list` or `revoke`.');
    await withContext(settings, ctx => ACTIONS[action](ctx, options, id));
  },
};

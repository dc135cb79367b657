import { issueCredential, revokeCredential } from '../accounts/credentials.js';
import { withContext } from './parts.js';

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

const ACTIONS = {
  async issue(ctx, options) {
    const holder = await holderOf(ctx, options);
    const { id, token } = await issueCredential(ctx, holder);
    console.error(`Credential ${id} for ${holder.holder}. Its token is shown this once:`);
    console.log(token);
  },

  async revoke(ctx, options, id) {
    if (!/^[0-9a-f-]{36}$/.test(id)) throw new Error('Give the id that `credential list` shows.');
    await revokeCredential(ctx, id);
    console.log('Revoked.');
  },

  async list({ db }) {
    const live = await db
      .selectFrom('credentials')
      .selectAll()
      .where('revokedAt', 'is', null)
      .orderBy('holder')
      .execute();
    for (const { id, role, createdAt, holder } of live)
      console.log([id, role, createdAt.toISOString(), holder].join('\t'));
  },
};

export default {
  usage: {
    'credential issue (--doctor LICENCE | --staff NAME)':
      'Prints a new bearer token for one person',
    'credential list': 'Lists the credentials that work',
    'credential revoke ID': 'Ends one at once',
  },
  options: { doctor: { type: 'string' }, staff: { type: 'string' } },

  async run(settings, options, [action, id]) {
    if (!Object.hasOwn(ACTIONS, action))
      throw new Error('Say `credential issue`, `list` or `revoke`.');
    await withContext(settings, ctx => ACTIONS[action](ctx, options, id));
  },
};

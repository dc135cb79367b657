import { createHash, randomBytes } from 'node:crypto';
import { DAY, shift } from '@nogoya/rules';
import { notFound } from '../platform/refusals.js';
import { sessionChannel } from '../platform/socket/channels.js';

const PREFIX = 'ngy_';
const USUAL_DAYS = 90;

const hashOf = token => createHash('sha256').update(token).digest('base64url');

export const isCredential = token => token.startsWith(PREFIX);

/** Gives one doctor or staff member their own bearer token. Only its hash is kept. */
export async function issueCredential({ db, now }, { role, doctorId, holder, days = USUAL_DAYS }) {
  const expiresAt = shift(now, days * DAY);
  const token = PREFIX + randomBytes(32).toString('base64url');
  const { id } = await db
    .insertInto('credentials')
    .values({ role, doctorId, holder, tokenHash: hashOf(token), createdAt: now, expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, token, expiresAt };
}

export async function revokeCredential(ctx, id) {
  await ctx.db
    .updateTable('credentials')
    .set({ revokedAt: ctx.now })
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound());
  ctx.publish(sessionChannel(id), {});
}

export const liveCredentials = ({ db, now }) =>
  db.selectFrom('credentials').where('revokedAt', 'is', null).where('expiresAt', '>', now);

export async function findCredentialHolder(ctx, token) {
  const credential = await liveCredentials(ctx)
    .select(['id', 'role', 'doctorId', 'expiresAt'])
    .where('tokenHash', '=', hashOf(token))
    .executeTakeFirst();
  return (
    credential && {
      role: credential.role,
      id: credential.doctorId ?? credential.id,
      sessionId: credential.id,
      expiresAt: credential.expiresAt,
    }
  );
}

export const credentialsEnding = {
  name: 'credentials_ending',
  help: 'People whose last credential expires within a week',
  async read(ctx) {
    const people = await liveCredentials(ctx)
      .select(eb => eb.fn.coalesce(eb.cast('doctorId', 'text'), 'holder').as('person'))
      .groupBy('person')
      .having(eb => eb.fn.max('expiresAt'), '<', shift(ctx.now, 7 * DAY))
      .execute();
    return people.length;
  },
};

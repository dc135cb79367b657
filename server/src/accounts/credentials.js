import { createHash, randomBytes } from 'node:crypto';
import { notFound } from '../platform/refusals.js';
import { sessionChannel } from '../platform/socket/channels.js';

const PREFIX = 'ngy_';

const hashOf = token => createHash('sha256').update(token).digest('base64url');

export const isCredential = token => token.startsWith(PREFIX);

/** Gives one doctor or staff member their own bearer token. Only its hash is kept. */
export async function issueCredential({ db, now }, { role, doctorId, holder }) {
  const token = PREFIX + randomBytes(32).toString('base64url');
  const { id } = await db
    .insertInto('credentials')
    .values({ role, doctorId, holder, tokenHash: hashOf(token), createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, token };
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

export async function findCredentialHolder({ db }, token) {
  const credential = await db
    .selectFrom('credentials')
    .select(['id', 'role', 'doctorId'])
    .where('tokenHash', '=', hashOf(token))
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  return (
    credential && {
      role: credential.role,
      id: credential.doctorId ?? credential.id,
      sessionId: credential.id,
    }
  );
}

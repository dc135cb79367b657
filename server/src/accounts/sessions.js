import { randomBytes } from 'node:crypto';
import { DAY, MINUTE, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { sharedLookup } from '../platform/database/sharedLookup.js';
import { instant, record, text, uuid } from '../platform/input/shapes.js';
import { signedOut } from '../platform/refusals.js';
import { sessionChannel } from '../platform/socket/channels.js';

const ACCESS_TOKEN_MS = 15 * MINUTE;
const REFRESH_TOKEN_MS = 90 * DAY;
const REFRESH_TOKEN = /^([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.(\d{1,9})\.([\w-]+)$/;

export const TOKENS = record({
  accessToken: text,
  accessExpiresAt: instant,
  refreshToken: text,
  patientId: uuid,
});

const refreshClaim = ({ id, salt }, generation) => `${id} ${salt} ${generation}`;

export function tokensFor({ keys, now }, session) {
  const { id, patientId, generation } = session;
  const accessExpiresAt = shift(now, ACCESS_TOKEN_MS);
  const claim = [patientId, id, generation, accessExpiresAt.getTime()].join('~');
  const signature = keys.sign('refresh token', refreshClaim(session, generation));
  return {
    accessToken: `${claim}.${keys.sign('access token', claim)}`,
    accessExpiresAt,
    refreshToken: `${id}.${generation}.${signature}`,
    patientId,
  };
}

export const openSession = ({ db, now }, patientId, deviceName) =>
  db
    .insertInto('sessions')
    .values({
      patientId,
      deviceName,
      salt: randomBytes(16).toString('base64url'),
      createdAt: now,
      expiresAt: shift(now, REFRESH_TOKEN_MS),
    })
    .returningAll()
    .executeTakeFirstOrThrow();

/**
 * A refresh token always leads to the same successor, and works until that successor is used.
 * So an answer lost on the way, or two answers that cross, sign nobody out.
 */
export function renewSession(ctx, refreshToken) {
  const [, id, used, signature] = refreshToken.match(REFRESH_TOKEN) ?? [];
  if (!id) throw signedOut();

  return ctx.transaction(async ({ db, keys, now }) => {
    const successor = Number(used) + 1;
    const session = await db
      .selectFrom('sessions')
      .selectAll()
      .where('id', '=', id)
      .where('generation', '<=', successor)
      .where('expiresAt', '>', now)
      .forUpdate()
      .executeTakeFirst();
    if (!session || !keys.verify('refresh token', refreshClaim(session, used), signature))
      throw signedOut();

    return db
      .updateTable('sessions')
      .set({ generation: successor, expiresAt: shift(now, REFRESH_TOKEN_MS) })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

const findSession = sharedLookup(
  { types: { sessionId: 'uuid' }, maxBatchSize: 500 },
  ({ sessionId }) => sql`select from sessions where id = ${sessionId}`,
);

export async function findSessionHolder(ctx, accessToken) {
  const dot = accessToken.indexOf('.');
  const claim = accessToken.slice(0, dot);
  if (!ctx.keys.verify('access token', claim, accessToken.slice(dot + 1))) return null;

  const [id, sessionId, , expiry] = claim.split('~');
  const expiresAt = new Date(Number(expiry));
  const isLive = expiresAt > ctx.now && (await findSession(ctx, { sessionId }));
  return isLive ? { role: 'patient', id, sessionId, expiresAt } : null;
}

/** Ends a patient's sessions, or `only` one, or all `except` one, and closes their sockets. */
export async function endSessions(ctx, patientId, { only, except } = {}) {
  const ended = await ctx.db
    .deleteFrom('sessions')
    .where('patientId', '=', patientId)
    .$if(Boolean(only), query => query.where('id', '=', only))
    .$if(Boolean(except), query => query.where('id', '<>', except))
    .returning('id')
    .execute();
  for (const { id } of ended) ctx.publish(sessionChannel(id), {});
  return ended.length;
}

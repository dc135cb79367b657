import { SECOND, wordNotice } from '@nogoya/rules';
import { sql } from 'kysely';
import { GatewayError } from '../gateways/GatewayError.js';
import { isoText } from '../platform/database/postgres.js';
import { onDueRows } from '../platform/jobs/dueRows.js';
import { nextTryByCount } from '../platform/jobs/nextTry.js';
import { patientChannel } from '../platform/socket/channels.js';
import { isCurrent } from './queue.js';

const LANES = 3;
const PUSH_TIMEOUT_MS = 8 * SECOND;

/** Those of a batch's notices that a phone should show or take back, as the gateway takes them. */
async function messagesOf({ db, now }, batchId) {
  // A thousand rows are read much faster as one piece of JSON.
  const { rows } = await sql`select coalesce(json_agg(due), '[]') as notices from (
    select notices.id, kind, patient_id as "patientId", appointment_id as "appointmentId", details,
      is_withdrawn as "isWithdrawn", language,
      ${isoText('sendAt')} as "sendAt", ${isoText('expiresAt')} as "expiresAt",
      array(
        select push_token from sessions where patient_id = patients.id and push_token is not null
      ) as tokens
    from notices join patients on patients.id = patient_id
    where notices.id = any((select notice_ids from push_batches where id = ${batchId})::uuid[])
      and deleted_at is null and (is_withdrawn or ${isCurrent(now)})
  ) as due`.execute(db);
  return rows[0].notices
    .filter(({ isWithdrawn, tokens }) => !isWithdrawn || tokens.length > 0)
    .map(({ tokens, language, ...notice }) => ({
      tokens,
      notice: notice.isWithdrawn ? notice : Object.assign(notice, wordNotice(notice, language)),
    }));
}

/** A batch's row stands for its notices until the gateway has accepted them. */
const announceDue = onDueRows({
  table: 'notices',
  batchSize: 1000,
  select: ['id', 'kind', 'patientId', 'pushBatchId', isCurrent(sql.ref('takenAt')).as('isCurrent')],
  due: (notices, now) =>
    notices.where('takenAt', 'is', null).where('sendAt', '<=', now).orderBy('sendAt'),
  claim: now => ({ takenAt: now, pushBatchId: sql`(select nextval('push_batches_id_seq'))` }),
  settle(tx, notices) {
    for (const { id, kind, patientId } of notices.filter(notice => notice.isCurrent))
      tx.publish(patientChannel(patientId), { type: 'notice', id, kind });
    const batch = {
      id: notices[0].pushBatchId,
      noticeIds: notices.map(({ id }) => id),
      retryAt: tx.now,
    };
    return tx.push && tx.db.insertInto('pushBatches').values(batch).execute();
  },
});

async function handOver(ctx, [{ id }]) {
  const messages = await messagesOf(ctx, id);
  let timer;
  const tooSlow = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new GatewayError('push_timeout')), PUSH_TIMEOUT_MS);
  });
  try {
    if (messages.length > 0) await Promise.race([ctx.push.send(messages), tooSlow]);
  } catch (err) {
    ctx.log.warn({ err }, 'push batch will be tried again');
    return false;
  } finally {
    clearTimeout(timer);
  }
  await ctx.db
    .updateTable('pushBatches')
    .set({ acceptedAt: ctx.now })
    .where('id', '=', id)
    .execute();
}

const pushBatches = onDueRows({
  table: 'pushBatches',
  select: ['id'],
  due: (batches, now) =>
    batches
      .where('acceptedAt', 'is', null)
      .where('retryAt', '<=', now)
      .orderBy('tries')
      .orderBy('id'),
  claim: now => ({ tries: sql`tries + 1`, retryAt: nextTryByCount(now, 'tries') }),
  deliver: handOver,
});

/** Sends what is due on the socket and through the push gateway, at least once, with a stable id. */
export const pushDue = {
  name: 'push due notices',
  everyMs: SECOND,
  run: ctx =>
    Promise.all(
      Array.from({ length: LANES }, () =>
        announceDue(ctx).then(() => ctx.push && pushBatches(ctx)),
      ),
    ),
};

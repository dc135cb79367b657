import { SECOND, shift, wordNotice } from '@nogoya/rules';
import { sql } from 'kysely';
import { GatewayError } from '../gateways/GatewayError.js';
import { patientChannel } from '../platform/channels.js';
import { FIRST_RETRY_SECONDS, retryTime } from './retry.js';

const BATCH_SIZE = 1000;
const LANES = 3;
const PUSH_TIMEOUT_MS = 8 * SECOND;

/** What the gateway needs of the notices in `chosen`, less those that are stale or switched off. */
const deliverable = now => sql`
  select coalesce(json_agg(json_build_array(
    chosen.id, chosen.kind, chosen.patient_id, chosen.appointment_id, chosen.details,
    chosen.expires_at, patients.language,
    array(select push_token from sessions where patient_id = patients.id and push_token is not null)
  )), '[]') from chosen
  join patients on patients.id = chosen.patient_id
  where chosen.expires_at > ${now} and patients.deleted_at is null
    and (chosen.kind <> 'message' or patients.message_notices)`;

/** One statement marks a batch as taken and writes the row that stands for it until it is sent. */
const takeDue = now => sql`
  with chosen as (
    update notices set taken_at = ${now}
    where ctid = any(array(
      select ctid from notices where taken_at is null and send_at <= ${now}
      order by send_at limit ${BATCH_SIZE} for update skip locked
    ))
    returning id, kind, patient_id, appointment_id, details, expires_at
  )
  insert into push_batches (notice_ids, retry_at)
  select array_agg(id), ${shift(now, FIRST_RETRY_SECONDS * SECOND)} from chosen having count(*) > 0
  returning id, (${deliverable(now)}) as rows`;

const takeRetry = now => sql`
  with batch as (
    update push_batches set tries = tries + 1, retry_at = ${retryTime(now, 'tries')}
    where id = (select id from push_batches where retry_at <= ${now} order by retry_at limit 1 for update skip locked)
    returning id, notice_ids
  ), chosen as (select notices.* from batch join notices on notices.id = any(batch.notice_ids))
  select id, (${deliverable(now)}) as rows from batch`;

function toMessage([id, kind, patientId, appointmentId, details, expiresAt, language, tokens]) {
  const { title, body } = wordNotice({ kind, details }, language);
  return {
    tokens,
    notice: { id, kind, patientId, appointmentId, details, expiresAt, title, body },
  };
}

async function handOver({ db, push, log }, batchId, messages) {
  let timer;
  const tooSlow = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(new GatewayError('push_timeout')), PUSH_TIMEOUT_MS);
  });
  try {
    if (messages.length > 0) await Promise.race([push.send(messages), tooSlow]);
    await db.deleteFrom('pushBatches').where('id', '=', batchId).execute();
    return true;
  } catch (err) {
    log.warn({ err }, 'push batch will be tried again');
    return false;
  } finally {
    clearTimeout(timer);
  }
}

async function drain(ctx) {
  let isGatewayUp = true;
  const take = async statement => (await statement(ctx.clock.now()).execute(ctx.db)).rows[0];

  for (let batch; (batch = await take(takeDue));) {
    const messages = batch.rows.map(toMessage);
    for (const { notice } of messages) {
      ctx.publish(patientChannel(notice.patientId), {
        type: 'notice',
        id: notice.id,
        kind: notice.kind,
      });
    }
    // Once the gateway has failed, the rest go on the socket at once and wait for their retry.
    isGatewayUp &&= await handOver(ctx, batch.id, messages);
  }
  for (let batch; isGatewayUp && (batch = await take(takeRetry));) {
    isGatewayUp = await handOver(ctx, batch.id, batch.rows.map(toMessage));
  }
}

/** Sends what is due on the socket and through the push gateway, at least once, with a stable id. */
export const pushDue = {
  name: 'push due notices',
  everyMs: SECOND,
  run: ctx => Promise.all(Array.from({ length: LANES }, () => drain(ctx))),
};

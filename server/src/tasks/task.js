import { sql } from 'kysely';
import { queueNotice, withdrawNotices } from '../notices/queue.js';
import { statement } from '../platform/database/statement.js';
import { patientChannel } from '../platform/socket/channels.js';
import { NOTICE_LEAD_DAYS, noticeTimesOf } from './schedule.js';

const SAME_PEOPLE = sql`other.patient_id = tasks.patient_id and other.doctor_id = tasks.doctor_id
  and other.dependant_id is not distinct from tasks.dependant_id`;

const hasVisit = when => sql`exists (
  select from appointments other
  where ${SAME_PEOPLE} and status in ('confirmed', 'in_progress', 'completed') and ${when}
)`;

const IS_SUPERSEDED = sql`(
  select own.revoked_at is not null or exists (
    select from tasks other join prescriptions newer on newer.id = other.prescription_id
    where ${SAME_PEOPLE} and newer.issued_at > own.issued_at and newer.revoked_at is null
  ) from prescriptions own where own.id = tasks.prescription_id
)`;

/** Never stored, since the visit that meets a task may be cancelled, and a prescription revoked. */
export const IS_MET = sql`case kind
  when 'follow_up' then ${hasVisit(sql`other.starts_at > (select starts_at from appointments where id = tasks.appointment_id)`)}
  when 'renewal' then ${IS_SUPERSEDED} or ${hasVisit(
    sql`(starts_at at time zone interval '0')::date between due_on - ${sql.lit(NOTICE_LEAD_DAYS.renewal)} and due_on`,
  )}
  else false
end`;

export const announceTasks = (ctx, patientId) =>
  ctx.publish(patientChannel(patientId), { type: 'tasks' });

export const withdrawNoticeOf = (ctx, { id, kind, patientId, appointmentId }) =>
  withdrawNotices(ctx, { id: appointmentId, patientId }, [kind], { taskId: id });

async function planNoticeOf(ctx, task) {
  const { id, kind, patientId, appointmentId, dueOn, doctorId, dependantId } = task;
  const times = noticeTimesOf(task, ctx.now);
  if (!times) return;
  const details = { taskId: id, dueOn, doctorId, dependantId };
  await queueNotice(ctx, { kind, patientId, appointmentId, details, ...times });
  await noteRemindAt(ctx, id, times.sendAt);
}

const noteRemindAt = ({ db }, id, remindAt) =>
  db.updateTable('tasks').set({ remindAt }).where('id', '=', id).execute();

const selectDated = statement(({ db, now }, { patientId, doctorId }) =>
  db
    .selectFrom('tasks')
    .selectAll()
    .select(IS_MET.as('isMet'))
    .where(eb => eb.and({ patientId, doctorId, closedAs: null }))
    .where('dueOn', 'is not', null)
    .where('lapsesAt', '>', now),
);

/**
 * Gives a notice to each task with this doctor that needs one, and takes it from those that are met.
 * It follows every change to their visits or prescriptions, in the same transaction.
 */
export async function reviewTasks(ctx, { patientId, doctorId }) {
  // Of two changes made at once, the second must see the first.
  await sql`select pg_advisory_xact_lock(hashtextextended(${patientId + doctorId}, 0))`.execute(
    ctx.db,
  );
  const tasks = await selectDated(ctx, { patientId, doctorId });
  for (const task of tasks) {
    if (!task.isMet && !task.remindAt) await planNoticeOf(ctx, task);
    if (task.isMet && task.remindAt) await withdrawNoticeOf(ctx, task);
    // A notice that had not gone yet comes back if the task does.
    if (task.isMet && task.remindAt > ctx.now) await noteRemindAt(ctx, task.id, null);
  }
  if (tasks.length > 0) announceTasks(ctx, patientId);
}

export async function addTasks(ctx, { id, patientId, dependantId, doctorId }, tasks) {
  const rows = tasks.map(task => ({
    ...task,
    appointmentId: id,
    patientId,
    dependantId,
    doctorId,
  }));
  if (rows.length === 0) return;
  await ctx.db.insertInto('tasks').values(rows).execute();
  await reviewTasks(ctx, { patientId, doctorId });
}

/** Closes the task that `which` describes, if there is one, as 'done' or 'dismissed'. */
export async function closeTask(ctx, which, closedAs) {
  const task = await ctx.db
    .updateTable('tasks')
    .set({ closedAs })
    .where(eb => eb.and(which))
    .where(sql`coalesce(closed_as, 'open')`, 'not in', ['done', closedAs])
    .returningAll()
    .executeTakeFirst();
  if (!task) return;
  await withdrawNoticeOf(ctx, task);
  announceTasks(ctx, task.patientId);
}

/** For a result whose document has been deleted or withdrawn. */
export async function reopenTask(ctx, { id, patientId }) {
  await ctx.db
    .updateTable('tasks')
    .set({ closedAs: null })
    .where(eb => eb.and({ id, patientId, kind: 'result' }))
    .execute();
  announceTasks(ctx, patientId);
}

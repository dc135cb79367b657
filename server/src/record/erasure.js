import {
  canChange,
  dayFirst,
  hourOf,
  MINUTE,
  NOTICE_KINDS,
  refusal,
  shift,
  UPCOMING_STATUSES,
} from '@nogoya/rules';
import { releaseHold } from '../appointments/holds.js';
import { applyEvent } from '../appointments/transition.js';
import { removeDocuments } from '../documents/files.js';
import { withdrawNotices } from '../notices/queue.js';
import { announceTasks } from '../tasks/task.js';

const appointmentTooNear = refusal(409, 'appointment_too_near', {
  fr: ({ until }) =>
    `Un rendez-vous est en cours ou commence dans moins de 2 heures. Réessayez quand il sera terminé, le ${dayFirst(until)} vers ${hourOf(until, 'fr')}.`,
  en: ({ until }) =>
    `An appointment is in progress or under 2 hours away. Try again once it has ended, on ${dayFirst(until)} around ${hourOf(until, 'en')}.`,
});

async function closeAppointments(ctx, isTheirs) {
  const upcoming = await ctx.db
    .selectFrom('appointments')
    .selectAll()
    .where(isTheirs)
    .where('status', 'in', UPCOMING_STATUSES)
    .orderBy('startsAt')
    .forNoKeyUpdate()
    .execute();

  const blocking = upcoming.findLast(
    one => one.status !== 'pending_payment' && !canChange(one, ctx.now),
  );
  if (blocking) {
    throw appointmentTooNear({
      until: shift(Math.max(blocking.startsAt, ctx.now), blocking.durationMin * MINUTE),
    });
  }
  for (const appointment of upcoming) {
    await (appointment.status === 'confirmed'
      ? applyEvent(ctx, appointment, 'patient_cancelled')
      : releaseHold(ctx, appointment));
  }
}

/**
 * Erases the record of a whole account, `{ patientId }`, or of one `{ patientId, dependantId }`,
 * in the caller's transaction. Prescriptions, appointment dates, money and the access log stay.
 */
export async function eraseRecord(ctx, whose) {
  const { db } = ctx;
  const isTheirs = eb => eb.and(whose);
  const appointmentIds = db.selectFrom('appointments').select('id').where(isTheirs);

  await closeAppointments(ctx, isTheirs);
  // This takes the lock that a new message needs, so none slips in behind the erasure.
  await db.updateTable('appointments').set({ reason: null }).where(isTheirs).execute();
  await db
    .updateTable('problemReports')
    .set({ answer: null })
    .where('appointmentId', 'in', appointmentIds)
    .execute();
  const theirRowsOf = table => db.deleteFrom(table).where('appointmentId', 'in', appointmentIds);
  await theirRowsOf('messages').execute();
  await theirRowsOf('callStays').execute();
  await theirRowsOf('conclusions').execute();
  await theirRowsOf('tasks').where('patientId', '=', whose.patientId).execute();
  for (const { id } of await appointmentIds.execute())
    await withdrawNotices(ctx, { id, patientId: whose.patientId }, NOTICE_KINDS);
  announceTasks(ctx, whose.patientId);
  const documents = await db.selectFrom('documents').select('id').where(isTheirs).execute();
  await removeDocuments(
    ctx,
    documents.map(({ id }) => id),
  );
}

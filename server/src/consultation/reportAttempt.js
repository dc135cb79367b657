import {
  attemptDeadline,
  DAY,
  isInStartWindow,
  joinOpensAt,
  MINUTE,
  shift,
  wrongStatus,
} from '@nogoya/rules';
import { sql } from 'kysely';
import { lockOwnProfile } from '../accounts/patient.js';
import { applyEvent } from '../appointments/transition.js';
import { patientAction } from '../booking/action.js';
import { describeAppointment } from '../booking/appointmentDetail.js';
import { fields, instant } from '../platform/input/shapes.js';
import { openProblem } from './problems.js';
import { attemptOutsideWindow, attemptTooLate } from './refusals.js';

const ONE_REFUND_IN_MS = 90 * DAY;
const CLOCK_ERROR_MS = MINUTE;

const findRecentRefund = (tx, { startsAt }) =>
  tx
    .own('appointments')
    .select('id')
    .where('statusEvent', '=', 'tried_offline')
    .where('totalXof', '>', 0)
    .where('startsAt', '>', shift(startsAt, -ONE_REFUND_IN_MS))
    .executeTakeFirst();

/** Nobody can check the phone's word, so it is taken only so often. Staff judge the rest. */
async function excuse(tx, appointment) {
  if (appointment.totalXof > 0 && (await findRecentRefund(tx, appointment)))
    return openProblem(tx, appointment.id, 'connection');
  await applyEvent(tx, appointment, 'tried_offline');
  await tx.db
    .updateTable('problemReports')
    .set({ status: 'upheld', decidedAt: tx.now })
    .where(eb => eb.and({ appointmentId: appointment.id, status: 'open' }))
    .execute();
}

async function noteAttempt(tx, id, at) {
  await lockOwnProfile(tx);
  const appointment = await tx.findOwn('appointments', id, { lock: true });
  const hasOpened = shift(tx.now, CLOCK_ERROR_MS) >= joinOpensAt(appointment);
  if (!hasOpened || !isInStartWindow(appointment, at)) throw attemptOutsideWindow();
  if (tx.now > attemptDeadline(appointment)) throw attemptTooLate();
  if (!appointment.confirmedAt) throw wrongStatus({ status: appointment.status });

  await tx.db
    .updateTable('appointments')
    .set({ joinAttemptedAt: sql`least(join_attempted_at, ${at})` })
    .where('id', '=', id)
    .execute();
  if (appointment.status === 'no_show') await excuse(tx, appointment);
}

export default {
  ...patientAction('attempt'),
  summary: 'Reports that the patient tried to join or wrote, maybe with no network. Safe to repeat',
  description:
    'It refunds a no-show once in 90 days for an account. A further one becomes a reported problem.',
  body: fields({ at: instant }),

  async handle(ctx, { params: { id }, body }) {
    await ctx.transaction(tx => noteAttempt(tx, id, new Date(body.at)));
    return describeAppointment(ctx, id);
  },
};

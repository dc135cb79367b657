import { HOUR, JOIN_LATE_MS, MINUTE, shift } from '@nogoya/rules';
import { openSession, tokensFor } from '@nogoya/server/accounts/sessions.js';
import { devRoute } from '../server/devRoutes.js';
import { addPaidAppointment } from './paidAppointment.js';
import { REGULAR, seedRegularPatient } from './regularPatient.js';

const FIRST_NEW_PHONE = 2250700009002;

const findByPhone = ({ db }, phone) =>
  db
    .selectFrom('patients')
    .select('id')
    .where('signInPhone', '=', phone)
    .where('fullName', 'is not', null)
    .executeTakeFirst();

async function unusedPhone(ctx, number = FIRST_NEW_PHONE) {
  return (await findByPhone(ctx, `+${number}`)) ? unusedPhone(ctx, number + 1) : `+${number}`;
}

async function ensureVideoAppointment(ctx, patientId) {
  const booked = await ctx.db
    .selectFrom('appointments')
    .select('id')
    .where(eb => eb.and({ patientId, mode: 'video' }))
    .where('status', 'in', ['confirmed', 'in_progress'])
    .where('startsAt', '>', shift(ctx.now, -JOIN_LATE_MS))
    .executeTakeFirst();
  if (booked) return;

  // A quarter past the hour falls between two of the doctor's usual slots.
  let startsAt = new Date(Math.ceil(ctx.now / HOUR) * HOUR + 2 * HOUR + 15 * MINUTE);
  while (
    await ctx.db
      .selectFrom('slots')
      .select('id')
      .where('startsAt', '=', startsAt)
      .executeTakeFirst()
  ) {
    startsAt = shift(startsAt, HOUR);
  }
  await addPaidAppointment(ctx, {
    patientId,
    startsAt,
    doctorName: 'Fatou Diallo',
    mode: 'video',
    reason: 'Fièvre et courbatures depuis deux jours.',
  });
}

/** The test logins that the page beside the phone offers. */
export const loginRoutes = [
  devRoute({
    method: 'GET',
    url: '/dev/logins',
    handle: async ctx => ({ regular: REGULAR, newcomer: { phone: await unusedPhone(ctx) } }),
  }),

  // Signs the long-standing patient in without a code, with a video appointment to go to.
  devRoute({
    method: 'POST',
    url: '/dev/logins/regular',
    handle: ctx =>
      ctx.transaction(async tx => {
        if (!(await findByPhone(tx, REGULAR.phone))) await seedRegularPatient(tx);
        const { id } = await findByPhone(tx, REGULAR.phone);
        await ensureVideoAppointment(tx, id);
        return { ...(await tokensFor(tx, await openSession(tx, id))), hasProfile: true };
      }),
  }),
];

import { randomInt } from 'node:crypto';
import { DAY, MINUTE, shift } from '@nogoya/rules';
import { selectDoctors } from '@nogoya/server/directory/doctor.js';
import { refreshNextSlots } from '@nogoya/server/directory/slots.js';
import { scheduleReminders } from '@nogoya/server/appointments/reminders.js';
import { sql } from 'kysely';

export const insertOne = ({ db }, table, values) =>
  db.insertInto(table).values(values).returningAll().executeTakeFirstOrThrow();

/** An appointment paid by Orange Money: confirmed when it is ahead, completed when it is past. */
export async function addPaidAppointment(ctx, { doctorName, startsAt, ...fields }) {
  const doctor = await selectDoctors(ctx)
    .where('fullName', '=', doctorName)
    .executeTakeFirstOrThrow();
  const isPast = startsAt < ctx.now;
  const paidAt = isPast ? shift(startsAt, -DAY) : ctx.now;
  const when = { doctorId: doctor.id, startsAt, durationMin: 15 };

  const slot = await insertOne(ctx, 'slots', { ...when, status: 'booked' });
  const appointment = await insertOne(ctx, 'appointments', {
    ...when,
    ...fields,
    slotId: slot.id,
    priceXof: doctor.feeXof,
    totalXof: doctor.feeXof,
    createdAt: paidAt,
    heldUntil: paidAt,
    confirmedAt: paidAt,
    receiptNo: sql`nextval('receipt_numbers')`,
    ...(isPast
      ? {
          status: 'completed',
          statusEvent: 'completed',
          startedAt: startsAt,
          completedAt: shift(startsAt, 14 * MINUTE),
        }
      : { status: 'confirmed', statusEvent: 'paid' }),
  });
  await insertOne(ctx, 'payments', {
    appointmentId: appointment.id,
    hospitalId: doctor.hospitalId,
    hospitalName: doctor.hospitalName,
    provider: 'orange_money',
    amountXof: doctor.feeXof,
    providerRef: `MP${randomInt(1e9, 1e10)}`,
    status: 'succeeded',
    confirming: true,
    receivedAt: paidAt,
    createdAt: paidAt,
    updatedAt: paidAt,
  });
  await scheduleReminders(ctx, appointment);
  await refreshNextSlots(ctx, [doctor.id]);
  return appointment;
}

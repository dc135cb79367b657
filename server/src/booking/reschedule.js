import { canChange, isOverlapping, wrongStatus } from '@nogoya/rules';
import { lockOwnProfile } from '../accounts/patient.js';
import { freeLapsedSlot, lockHoldOf } from '../appointments/holds.js';
import { findOffer, refusalOf } from '../appointments/offer.js';
import { slotOverlaps, slotTaken } from '../appointments/refusals.js';
import { applyEvent } from '../appointments/transition.js';
import { takeSlot } from '../directory/slots.js';
import { fields, uuid } from '../platform/input/shapes.js';
import { patientAction } from './action.js';
import { describeAppointment } from './appointmentDetail.js';
import { slotOfAnotherDoctor, tooLateToChange } from './refusals.js';

async function move(tx, appointmentId, slotId) {
  const { id: patientId } = await lockOwnProfile(tx);
  const appointment = await tx.findOwn('appointments', appointmentId, { lock: true });
  const { status } = appointment;
  if (status !== 'confirmed') throw wrongStatus({ status });
  const offer = await findOffer(tx, { slotId, patientId, appointmentId });
  if (offer.id === appointment.slotId) return;

  if (!canChange(appointment, tx.now)) throw tooLateToChange();
  if (offer.doctorId !== appointment.doctorId) throw slotOfAnotherDoctor();
  const refusal = refusalOf(offer, tx.now);
  if (refusal) throw refusal;
  const hold = await lockHoldOf(tx, patientId);
  if (hold && isOverlapping(hold, offer)) throw slotOverlaps();

  const { startsAt, durationMin } = await takeSlot(tx.db, slotId, {
    status: 'booked',
  }).executeTakeFirstOrThrow(() => slotTaken());
  await applyEvent(tx, appointment, 'rescheduled', {
    slotId,
    startsAt,
    durationMin,
    expectedAt: null,
  });
}

export default {
  ...patientAction('reschedule'),
  summary: 'Moves an appointment to another slot of its doctor, until 2 hours before the start',
  body: fields({ slotId: uuid }),

  async handle(ctx, { params: { id }, body: { slotId } }) {
    await freeLapsedSlot(ctx, slotId);
    await ctx.transaction(tx => move(tx, id, slotId));
    return describeAppointment(ctx, id);
  },
};

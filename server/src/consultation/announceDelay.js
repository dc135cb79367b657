import { HOUR, MINUTE, shift, toMs, wrongStatus } from '@nogoya/rules';
import { announceChange, notifyPatient } from '../appointments/transition.js';
import { changeOwnAppointment } from '../booking/action.js';
import { APPOINTMENT_DETAIL } from '../booking/appointmentDetail.js';
import { byId, fields, whole } from '../platform/input/shapes.js';
import { delayAlreadyPassed, delayOutOfRange, delayTooEarly } from './refusals.js';

const MINUTES = { least: 5, most: 25 };
const LEAD_MS = 2 * HOUR;

async function delay(tx, appointment, minutes) {
  const { id, status, startsAt } = appointment;
  const expectedAt = shift(startsAt, minutes * MINUTE);
  if (minutes < MINUTES.least || minutes > MINUTES.most) throw delayOutOfRange(MINUTES);
  if (status !== 'confirmed') throw wrongStatus({ status });
  if (toMs(expectedAt) === appointment.expectedAt?.getTime()) return;
  if (tx.now < shift(startsAt, -LEAD_MS)) throw delayTooEarly();
  if (tx.now > expectedAt) throw delayAlreadyPassed();

  await tx.db.updateTable('appointments').set({ expectedAt }).where('id', '=', id).execute();
  await notifyPatient(tx, appointment, 'doctor_late', { expectedAt });
  announceChange(tx, appointment);
}

export default {
  method: 'POST',
  url: '/clinic/appointments/:id/delay',
  summary: 'Tells the patient that the doctor will be late, or changes that delay',
  description:
    'From 2 hours before the start. `minutes`, from 5 to 25, counts from the start. The join window does not move.',
  access: ['doctor'],
  params: byId,
  body: fields({ minutes: whole }),
  response: APPOINTMENT_DETAIL,
  handle: (ctx, { params, body }) =>
    changeOwnAppointment(ctx, params.id, (tx, appointment) => delay(tx, appointment, body.minutes)),
};

import { DAY, dayOf, HOUR, MINUTE, shift } from '@nogoya/rules';
import { lockAppointment } from '@nogoya/server/appointments/appointment.js';
import { scheduleReminders } from '@nogoya/server/appointments/reminders.js';
import { applyEvent, notifyPatient } from '@nogoya/server/appointments/transition.js';
import { endWaiting, startWaiting } from '@nogoya/server/calls/waiting.js';
import { ok } from '../testing/bookings.js';
import { say } from '../testing/chat.js';
import { conclude, DRUG, noticesOf, prescribe } from '../testing/history.js';

/** The treatment's notice comes this long after its prescription. */
export const PLANNED_AHEAD_MS = 21 * DAY;

/**
 * How each kind of notice is made to fall due at `dueAt`, for an appointment that starts `inMs` later.
 * `plan` runs weeks ahead and `cause` at that time. `end` takes its reason away, where something can.
 * `sms` is 'always', 'never', or by default only when no phone has reported showing it.
 */
export function noticeCauses(world, dueAt) {
  const onServer =
    work =>
    ({ id }) =>
      world.newContext().transaction(async tx => work(tx, await lockAppointment(tx, id)));
  const event = name => onServer((tx, visit) => applyEvent(tx, visit, name));
  const news = (kind, details) => onServer((tx, visit) => notifyPatient(tx, visit, kind, details));
  const arrive = onServer((tx, visit) => startWaiting(tx, visit, { rings: true }));
  const delay = ({ id, doctor }) =>
    ok(doctor.post(`/clinic/appointments/${id}/delay`, { minutes: 20 }));
  const always = (cause, more) => ({ cause, sms: 'always', ...more });

  const reminder = { plan: onServer(scheduleReminders), end: event('patient_cancelled') };
  const move = onServer((tx, visit) =>
    applyEvent(tx, visit, 'rescheduled', { startsAt: shift(dueAt, 5 * DAY) }),
  );
  const underWay = { status: 'in_progress', inMs: 0 };
  const issue = durationDays => async visit =>
    Object.assign(visit, { prescription: await prescribe(visit, [{ ...DRUG, durationDays }]) });
  const revoke = ({ doctor, prescription }) =>
    ok(doctor.post(`/clinic/prescriptions/${prescription.id}/revoke`));

  async function read({ id, patient }) {
    const socket = await patient.socket();
    socket.send({ type: 'read', appointmentId: id });
    await socket.settled();
  }

  async function open({ id, patient }) {
    const items = await noticesOf(patient);
    const ids = items.filter(notice => notice.appointmentId === id).map(notice => notice.id);
    await ok(patient.post('/notices/opened', { ids }));
  }

  return {
    h24: { ...reminder, inMs: DAY, end: move },
    min15: { ...reminder, inMs: 15 * MINUTE },
    starting: {
      ...reminder,
      inMs: 0,
      sms: 'never',
      // The join window is not open yet for one that ends unheard.
      endOnceShown: ({ id, patient }) => ok(patient.post(`/appointments/${id}/join`)),
    },
    follow_up: {
      ...underWay,
      plan: visit => conclude(visit, { followUpOn: dayOf(shift(dueAt, 3 * DAY)) }),
      end: visit => conclude(visit),
    },
    renewal: { ...underWay, inMs: -PLANNED_AHEAD_MS, plan: issue(28), end: revoke },
    doctor_late: { cause: delay, inMs: 0, end: event('started') },
    doctor_waiting: always(arrive, { inMs: 0, end: onServer(endWaiting) }),
    message: always(async visit => say(await visit.doctor.socket(), visit, 'Je suis là'), {
      inMs: 0,
      end: read,
    }),
    prescription: { ...underWay, cause: issue(7), end: revoke },
    prescription_revoked: always(revoke, { ...underWay, plan: issue(7) }),
    conclusion: { ...underWay, cause: conclude, end: open },
    slot_withdrawn: { cause: news('slot_withdrawn') },
    doctor_cancelled: always(event('doctor_cancelled')),
    doctor_absent: always(event('doctor_absent')),
    missed_each_other: always(event('missed_each_other'), { inMs: HOUR }),
    service_down: always(event('service_down'), { inMs: 2 * HOUR }),
    tried_offline: always(event('tried_offline'), { status: 'no_show' }),
    not_held: always(event('not_held'), underWay),
    patient_absent: { cause: event('patient_absent'), end: event('tried_offline'), inMs: 3 * HOUR },
    paid_late: always(news('paid_late'), { end: event('patient_cancelled') }),
    paid_too_late: always(news('paid_too_late')),
    paid_when_closed: always(news('paid_when_closed')),
    paid_twice: always(news('paid_twice')),
    paid_when_free: always(news('paid_when_free')),
    problem_decided: { cause: news('problem_decided') },
    refund_paid: always(news('refund_paid', { amountXof: 3000 })),
    phone_changed: always(news('phone_changed')),
    birth_date_changed: always(news('birth_date_changed')),
    pin_reset_asked: always(news('pin_reset_asked', { resetAt: shift(dueAt, 3 * DAY) })),
    pin_kept: always(news('pin_kept')),
    pin_reset: always(news('pin_reset')),
  };
}

import {
  DAY,
  HOUR,
  JOIN_LATE_MS,
  joinClosesAt,
  joinOpensAt,
  MINUTE,
  MODES,
  SECOND,
  shift,
} from '@nogoya/rules';
import { sql } from 'kysely';
import { applyEvent } from '../appointments/transition.js';
import { onDueRows } from '../platform/jobs/dueRows.js';

const DOCTOR_WAIT_MS = 5 * MINUTE;
const LEFT_OPEN_MS = { video: 2 * HOUR, chat: DAY };

/** What each side did from the opening of the join window until `until`. */
async function presenceOf({ db }, appointment, until) {
  const stays = await db
    .selectFrom('callStays')
    .select(['role', 'startedAt', 'endedAt'])
    .where('appointmentId', '=', appointment.id)
    .execute();
  const writers = await db
    .selectFrom('messages')
    .select('senderRole')
    .distinct()
    .where('appointmentId', '=', appointment.id)
    .where(eb => eb.between('sentAt', joinOpensAt(appointment), until))
    .execute();
  const of = role => ({
    wrote: writers.some(writer => writer.senderRole === role),
    spans: stays
      .filter(stay => stay.role === role)
      .map(stay => ({ from: stay.startedAt, to: stay.endedAt ?? until })),
  });
  return { doctor: of('doctor'), patient: of('patient') };
}

const sharedMs = (a, b) => Math.min(a.to, b.to) - Math.max(a.from, b.from);

async function judgeUnstarted(tx, appointment) {
  if (appointment.mode === 'chat') return 'doctor_absent';
  const afterStart = { from: appointment.startsAt, to: joinClosesAt(appointment) };
  const { doctor, patient } = await presenceOf(tx, appointment, afterStart.to);
  if (doctor.spans.length === 0 && !doctor.wrote) return 'doctor_absent';

  const waitedMs = doctor.spans.reduce(
    (sum, span) => sum + Math.max(0, sharedMs(span, afterStart)),
    0,
  );
  const hasPatientTried = appointment.joinAttemptedAt || patient.spans.length > 0 || patient.wrote;
  return waitedMs >= DOCTOR_WAIT_MS && !hasPatientTried ? 'patient_absent' : 'missed_each_other';
}

async function judgeLeftOpen(tx, appointment) {
  if (appointment.mode === 'chat') return 'completed';
  const { doctor, patient } = await presenceOf(tx, appointment, tx.now);
  const haveMet = doctor.spans.some(span =>
    patient.spans.some(other => sharedMs(span, other) >= 0),
  );
  return haveMet || (doctor.wrote && patient.wrote) ? 'completed' : 'not_held';
}

const judging = (judge, due) =>
  onDueRows({
    table: 'appointments',
    due,
    settle: async (tx, [appointment]) => applyEvent(tx, appointment, await judge(tx, appointment)),
  });

export const settleUnstarted = {
  name: 'settle the appointments that never started',
  everyMs: 15 * SECOND,
  run: judging(judgeUnstarted, (appointments, now) =>
    appointments
      .where('status', '=', 'confirmed')
      .where('startsAt', '<', shift(now, -JOIN_LATE_MS)),
  ),
};

export const settleLeftOpen = {
  name: 'settle the consultations left open',
  everyMs: MINUTE,
  run: judging(judgeLeftOpen, (appointments, now) =>
    appointments
      .where('status', '=', 'in_progress')
      .where(eb =>
        eb.or(
          MODES.map(mode =>
            eb('mode', '=', mode).and('startsAt', '<=', shift(now, -LEFT_OPEN_MS[mode])),
          ),
        ),
      )
      .where(
        sql`not exists(select from call_stays where appointment_id = appointments.id and ended_at is null)`,
      ),
  ),
};

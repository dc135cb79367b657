import {
  DAY,
  HOUR,
  JOIN_LATE_MS,
  joinClosesAt,
  joinOpensAt,
  MINUTE,
  SECOND,
  shift,
} from '@nogoya/rules';
import { sweep } from './sweep.js';
import { applyEvent } from './transition.js';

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
  return {
    doctor: of('doctor'),
    patient: of('patient'),
    isInCall: stays.some(stay => !stay.endedAt),
  };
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
  const { doctor, patient, isInCall } = await presenceOf(tx, appointment, tx.now);
  if (isInCall) return null;
  const haveMet = doctor.spans.some(span =>
    patient.spans.some(other => sharedMs(span, other) >= 0),
  );
  return haveMet || (doctor.wrote && patient.wrote) ? 'completed' : 'not_held';
}

const applyVerdict = judge => async (tx, appointment) => {
  const event = await judge(tx, appointment);
  if (event) await applyEvent(tx, appointment, event);
};

export const settleUnstarted = {
  name: 'settle the appointments that never started',
  everyMs: 15 * SECOND,
  run: ctx =>
    sweep(
      ctx,
      all =>
        all.where('status', '=', 'confirmed').where('startsAt', '<', shift(ctx.now, -JOIN_LATE_MS)),
      applyVerdict(judgeUnstarted),
    ),
};

export const settleLeftOpen = {
  name: 'settle the consultations left open',
  everyMs: MINUTE,
  async run(ctx) {
    for (const [mode, ms] of Object.entries(LEFT_OPEN_MS)) {
      await sweep(
        ctx,
        all =>
          all
            .where(eb => eb.and({ status: 'in_progress', mode }))
            .where('startsAt', '<=', shift(ctx.now, -ms)),
        applyVerdict(judgeLeftOpen),
      );
    }
  },
};

import { joinClosesAt, joinOpensAt, MINUTE } from '@nogoya/rules';

const DOCTOR_WAIT_MS = 5 * MINUTE;
const SOUND_MS = MINUTE;
const OUTAGE_MS = 2 * MINUTE;
const WRITTEN_IN_TURN = ['doctor', 'patient', 'doctor', 'patient', 'doctor'];

const msWithin = (spans, from = -Infinity, until = Infinity) =>
  spans.reduce(
    (sum, { startedAt, endedAt }) =>
      sum + Math.max(0, Math.min(endedAt, until) - Math.max(startedAt, from)),
    0,
  );

const countTurns = writers =>
  writers.reduce((turns, writer) => turns + (writer === WRITTEN_IN_TURN[turns] ? 1 : 0), 0);

const wasHeld = ({ hasOutcome, sounds, writers }) =>
  hasOutcome || msWithin(sounds) >= SOUND_MS || countTurns(writers) === WRITTEN_IN_TURN.length;

/**
 * The event that ends an appointment which the doctor did not, from what `gatherEvidence` found.
 * When it has to guess, it guesses for the patient.
 */
export function verdictOn(appointment, evidence) {
  const { status, startsAt, expectedAt, joinAttemptedAt } = appointment;
  const { outages, doctorStays, writers, wasLockedOut } = evidence;
  const closesAt = joinClosesAt(appointment);

  if (status === 'in_progress') return wasHeld(evidence) ? 'completed' : 'not_held';
  if (msWithin(outages, joinOpensAt(appointment), closesAt) >= OUTAGE_MS) return 'service_down';
  if (doctorStays.length === 0) return 'doctor_absent';

  const hasDoctorWaited =
    !expectedAt && msWithin(doctorStays, startsAt, closesAt) >= DOCTOR_WAIT_MS;
  const isExcused = joinAttemptedAt || writers.includes('patient') || wasLockedOut;
  return hasDoctorWaited && !isExcused ? 'patient_absent' : 'missed_each_other';
}

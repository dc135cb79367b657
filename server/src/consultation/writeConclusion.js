import { isDeepStrictEqual } from 'node:util';
import { DAY, dayOf, proseReader, shift } from '@nogoya/rules';
import { sql } from 'kysely';
import { conclusionOf } from '../appointments/conclusion.js';
import { findParties } from '../appointments/parties.js';
import { announceChange, notifyPatient } from '../appointments/transition.js';
import { changeOwnAppointment } from '../booking/action.js';
import { APPOINTMENT_DETAIL } from '../booking/appointmentDetail.js';
import { arrayOf, byId, day, fields, nullable, text } from '../platform/input/shapes.js';
import { tasksOfConclusion } from '../tasks/schedule.js';
import { addTasks, announceTasks, withdrawNoticeOf } from '../tasks/task.js';
import { cannotConclude, followUpPast, followUpTooFar } from './refusals.js';

const MOST_TESTS = 20;
const FOLLOW_UP_YEARS = 2;

const prose = (name, fr, en, limits) => proseReader({ name, label: { fr, en }, ...limits });
const readAdvice = prose('advice', 'Le conseil', 'The advice', { min: 1, max: 4000 });
const readSigns = prose('warning_signs', 'Le texte des signes d’alerte', 'The warning signs text', {
  max: 2000,
});
const readReferral = prose('referral', 'Le texte d’orientation', 'The referral', { max: 2000 });
const readTest = prose('test', 'Le nom d’un examen', 'The name of a test', {
  max: 200,
  oneLine: true,
});

const readConclusion = ({ advice, warningSigns, tests, referral, followUpOn = null }) => ({
  advice: readAdvice(advice),
  warningSigns: readSigns(warningSigns),
  tests: [...new Set(tests?.map(readTest))].filter(Boolean),
  referral: readReferral(referral),
  followUpOn,
});

function checkFollowUp(followUpOn, now) {
  if (followUpOn < dayOf(now)) throw followUpPast();
  if (followUpOn > dayOf(shift(now, FOLLOW_UP_YEARS * 366 * DAY)))
    throw followUpTooFar({ years: FOLLOW_UP_YEARS });
}

/** A task that the new version repeats stays as it is, done or not. */
async function replaceTasks(tx, appointment, conclusion) {
  const wanted = tasksOfConclusion(conclusion, tx.now);
  const known = await tx.db
    .selectFrom('tasks')
    .selectAll()
    .where(eb =>
      eb.and({
        patientId: appointment.patientId,
        appointmentId: appointment.id,
        prescriptionId: null,
      }),
    )
    .execute();
  const keyOf = ({ kind, test, dueOn }) => `${kind} ${test ?? dueOn}`;
  const notIn = tasks => task => !tasks.map(keyOf).includes(keyOf(task));

  for (const task of known.filter(notIn(wanted))) {
    await withdrawNoticeOf(tx, task);
    await tx.db.deleteFrom('tasks').where('id', '=', task.id).execute();
  }
  await addTasks(tx, appointment, wanted.filter(notIn(known)));
  announceTasks(tx, appointment.patientId);
}

/** The caller has locked the appointment. */
export async function saveConclusion(tx, appointment, typed) {
  const conclusion = readConclusion(typed);
  const { id: appointmentId, patientId } = appointment;
  const parties = await findParties(tx, appointment);
  if (!parties) throw cannotConclude();
  const last = await conclusionOf(tx, appointmentId);
  // A request that is repeated after a timeout is no update.
  if (last && isDeepStrictEqual({ ...last }, { ...last, ...conclusion })) return;
  const { followUpOn } = conclusion;
  if (followUpOn && followUpOn !== last?.followUpOn) checkFollowUp(followUpOn, tx.now);

  const version = (last?.version ?? 0) + 1;
  const tests = sql`${JSON.stringify(conclusion.tests)}::text::jsonb`;
  await tx.db
    .insertInto('conclusions')
    .values({
      ...conclusion,
      ...parties,
      tests,
      appointmentId,
      patientId,
      version,
      writtenAt: tx.now,
    })
    .execute();
  await replaceTasks(tx, appointment, conclusion);
  await notifyPatient(tx, appointment, 'conclusion', { version });
  announceChange(tx, appointment);
}

export default {
  method: 'PUT',
  url: '/clinic/appointments/:id/conclusion',
  summary: 'Writes the conclusion, or replaces it for the patient. Every version is kept',
  description: 'Open from the start of the consultation until its thread closes.',
  access: ['doctor'],
  params: byId,
  body: fields(
    { advice: text },
    {
      warningSigns: nullable(text),
      tests: nullable(arrayOf(text, { maxItems: MOST_TESTS })),
      referral: nullable(text),
      followUpOn: nullable(day),
    },
  ),
  response: APPOINTMENT_DETAIL,

  handle: (ctx, { params, body }) =>
    changeOwnAppointment(ctx, params.id, (tx, appointment) =>
      saveConclusion(tx, appointment, body),
    ),
};

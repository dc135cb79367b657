import { canReportProblem, MODES, PROBLEM_KINDS, proseReader, STATUSES } from '@nogoya/rules';
import { lockAppointment } from '../appointments/appointment.js';
import { refundAppointment } from '../appointments/money.js';
import { announceChange, notifyPatient } from '../appointments/transition.js';
import { changeOwnAppointment, patientAction } from '../booking/action.js';
import { PROBLEM } from '../booking/appointmentDetail.js';
import { pagedList } from '../platform/database/paging.js';
import {
  byId,
  fields,
  flag,
  instant,
  listOf,
  nullable,
  oneOf,
  pageQuery,
  record,
  text,
  uuid,
  whole,
} from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { problemAlreadyDecided, problemNotReportable } from './refusals.js';

const readAnswer = proseReader({
  name: 'answer',
  label: { fr: 'La réponse', en: 'The answer' },
  max: 500,
});

export const openProblem = ({ db, now }, appointmentId, kind) =>
  db
    .insertInto('problemReports')
    .values({ appointmentId, kind, status: 'open', reportedAt: now })
    .onConflict(conflict => conflict.doNothing())
    .execute();

const report = {
  ...patientAction('problem'),
  summary: 'Reports a problem, once, in the 7 days after a completed or missed appointment',
  body: fields({ kind: oneOf(PROBLEM_KINDS) }),
  handle: (ctx, { params: { id }, body: { kind } }) =>
    changeOwnAppointment(ctx, id, (tx, appointment) => {
      if (!canReportProblem(appointment, tx.now)) throw problemNotReportable();
      return openProblem(tx, id, kind);
    }),
};

const fetchPage = pagedList(
  { by: { reportedAt: instant, appointmentId: uuid }, direction: 'asc' },
  ({ db }) =>
    db
      .selectFrom('problemReports')
      .innerJoin('appointments', 'appointments.id', 'appointmentId')
      .innerJoin('patients', 'patients.id', 'patientId')
      .selectAll('problemReports')
      .select(['appointments.status as appointmentStatus', 'phone as patientPhone', 'doctorId'])
      .select(['mode', 'totalXof', 'startsAt', 'joinAttemptedAt', 'startedAt', 'completedAt'])
      .where('problemReports.status', '=', 'open'),
);

const queue = {
  method: 'GET',
  url: '/staff/problems',
  summary: 'The reports that await a decision, oldest first',
  access: ['staff'],
  query: pageQuery(),
  response: listOf(
    record({
      ...PROBLEM.properties,
      appointmentId: uuid,
      appointmentStatus: oneOf(STATUSES),
      doctorId: uuid,
      patientPhone: nullable(text),
      mode: oneOf(MODES),
      totalXof: whole,
      startsAt: instant,
      joinAttemptedAt: nullable(instant),
      startedAt: nullable(instant),
      completedAt: nullable(instant),
    }),
  ),
  handle: (ctx, { query }) => fetchPage(ctx, query),
};

const decide = {
  method: 'POST',
  url: '/staff/appointments/:id/problem',
  summary: 'Decides a report. Upholding it refunds the patient, who also reads the answer',
  access: ['staff'],
  params: byId,
  body: fields({ upheld: flag }, { answer: text }),
  response: PROBLEM,
  handle: (ctx, { params: { id }, body }) =>
    ctx.transaction(async tx => {
      const status = body.upheld ? 'upheld' : 'rejected';
      const decision = { status, answer: readAnswer(body.answer), decidedAt: tx.now };
      const appointment = await lockAppointment(tx, id);
      const problem = await tx.db
        .selectFrom('problemReports')
        .selectAll()
        .where('appointmentId', '=', id)
        .executeTakeFirstOrThrow(() => notFound());
      if (problem.status === status) return problem;
      if (problem.status !== 'open') throw problemAlreadyDecided();

      await tx.db
        .updateTable('problemReports')
        .set(decision)
        .where('appointmentId', '=', id)
        .execute();
      const refund = body.upheld && (await refundAppointment(tx, id, 'problem_upheld'));
      await notifyPatient(tx, appointment, 'problem_decided', { refund });
      announceChange(tx, appointment);
      return { ...problem, ...decision };
    }),
};

export default [report, queue, decide];

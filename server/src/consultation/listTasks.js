import { sql } from 'kysely';
import { APPOINTMENT, selectOwnAppointments } from '../appointments/appointment.js';
import { pagedList } from '../platform/database/paging.js';
import {
  day,
  instant,
  listOf,
  nullable,
  oneOf,
  pageQuery,
  record,
  text,
  uuid,
} from '../platform/input/shapes.js';
import { IS_MET } from '../tasks/task.js';

const TASK = record({
  id: uuid,
  kind: oneOf(['result', 'follow_up', 'renewal']),
  state: oneOf(['open', 'done', 'dismissed']),
  appointmentId: uuid,
  dependantId: nullable(uuid),
  personName: nullable(text),
  doctorId: uuid,
  doctor: APPOINTMENT.properties.doctor,
  test: { ...nullable(text), description: 'The test whose result is awaited' },
  dueOn: { ...nullable(day), description: 'The follow-up date, or the day the treatment runs out' },
  showsAt: { ...instant, description: 'From when it is worth putting before the patient' },
  lapsesAt: instant,
});

const fetchPage = pagedList(
  { by: { showsAt: instant, 'tasks.id': uuid }, direction: 'asc', size: 100 },
  ctx =>
    ctx
      .own('tasks')
      .innerJoin(selectOwnAppointments(ctx).as('visit'), 'visit.id', 'tasks.appointmentId')
      .selectAll('tasks')
      .select(['visit.doctor', 'visit.personName'])
      .select(sql`case when ${IS_MET} then 'done' else coalesce(closed_as, 'open') end`.as('state'))
      .where('lapsesAt', '>', ctx.now),
);

export default {
  method: 'GET',
  url: '/tasks',
  summary: 'What recent consultations left to do: results to send, and doctors to see again',
  access: ['patient'],
  query: pageQuery(),
  response: listOf(TASK),
  handle: (ctx, { query }) => fetchPage(ctx, query),
};

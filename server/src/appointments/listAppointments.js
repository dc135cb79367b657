import { PAST_STATUSES, STATUSES, UPCOMING_STATUSES } from '@nogoya/rules';
import { pagedList } from '../platform/database/paging.js';
import { instant, listOf, oneOf, pageQuery, uuid } from '../platform/input/shapes.js';
import { APPOINTMENT, selectOwnAppointments, showToDoctor } from './appointment.js';

const listWith = (statuses, direction) =>
  pagedList({ by: { startsAt: instant, id: uuid }, direction }, ctx =>
    selectOwnAppointments(ctx).where('status', 'in', statuses),
  );
const LISTS = {
  all: listWith(STATUSES, 'desc'),
  upcoming: listWith(UPCOMING_STATUSES, 'asc'),
  past: listWith(PAST_STATUSES, 'desc'),
};

export default {
  method: 'GET',
  url: '/appointments',
  summary: 'Lists the caller’s appointments: the upcoming soonest first, otherwise latest first',
  access: ['patient', 'doctor'],
  query: pageQuery({ when: oneOf(['upcoming', 'past']) }),
  response: listOf(APPOINTMENT),

  async handle(ctx, { query: { when = 'all', cursor } }) {
    const page = await LISTS[when](ctx, { cursor });
    if (ctx.caller.role === 'patient') return page;
    const shown = page.items.map(appointment => showToDoctor(ctx, appointment));
    return { ...page, items: await Promise.all(shown) };
  },
};

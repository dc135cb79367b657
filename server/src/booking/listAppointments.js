import { PAST_STATUSES, UPCOMING_STATUSES } from '@nogoya/rules';
import { fetchPage } from '../platform/paging.js';
import { listOf, oneOf, pageQuery } from '../platform/shapes.js';
import { APPOINTMENT, selectOwnAppointments, showToDoctor } from './appointment.js';

const STATUSES = { upcoming: UPCOMING_STATUSES, past: PAST_STATUSES };

export default {
  method: 'GET',
  url: '/appointments',
  summary: 'Lists the caller’s appointments: the upcoming soonest first, otherwise latest first',
  access: ['patient', 'doctor'],
  query: pageQuery({ when: oneOf(Object.keys(STATUSES)) }),
  response: listOf(APPOINTMENT),

  async handle(ctx, { query: { when, cursor } }) {
    const page = await fetchPage(
      selectOwnAppointments(ctx).$if(Boolean(when), own =>
        own.where('status', 'in', STATUSES[when]),
      ),
      { by: ['startsAt', 'id'], direction: when === 'upcoming' ? 'asc' : 'desc', cursor },
    );
    if (ctx.caller.role === 'patient') return page;
    return { ...page, items: await Promise.all(page.items.map(item => showToDoctor(ctx, item))) };
  },
};

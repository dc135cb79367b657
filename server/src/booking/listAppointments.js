import { PAST_STATUSES, UPCOMING_STATUSES } from '@nogoya/rules';
import { answerList, selectJson } from '../platform/json.js';
import { pagedStatement } from '../platform/paging.js';
import { listOf, oneOf, pageQuery } from '../platform/shapes.js';
import { APPOINTMENT, selectOwnAppointments, showToDoctor } from './appointment.js';

const STATUSES = { upcoming: UPCOMING_STATUSES, past: PAST_STATUSES };

const listIn = direction =>
  pagedStatement({ by: ['startsAt', 'id'], direction }, (ctx, { statuses }) =>
    ctx.db
      .selectFrom(selectOwnAppointments(ctx).as('own'))
      .select(selectJson(APPOINTMENT))
      .$if(Boolean(statuses), own => own.where('status', 'in', statuses)),
  );
const [soonestFirst, latestFirst] = ['asc', 'desc'].map(listIn);

export default {
  method: 'GET',
  url: '/appointments',
  summary: 'Lists the caller’s appointments: the upcoming soonest first, otherwise latest first',
  access: ['patient', 'doctor'],
  query: pageQuery({ when: oneOf(Object.keys(STATUSES)) }),
  response: listOf(APPOINTMENT),

  async handle(ctx, { query: { when, cursor } }, reply) {
    const list = when === 'upcoming' ? soonestFirst : latestFirst;
    const page = await list(ctx, { statuses: STATUSES[when], cursor });
    if (ctx.caller.role === 'patient') return answerList(reply, page);
    const shown = page.items.map(({ json }) => showToDoctor(ctx, JSON.parse(json)));
    return { ...page, items: await Promise.all(shown) };
  },
};

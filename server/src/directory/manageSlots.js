import { pagedList } from '../platform/database/paging.js';
import { fields, instant, listOf, oneOf, text, uuid } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { slotClashes, slotInPast } from './refusals.js';
import { addSlots, SLOT, SLOT_DURATIONS } from './slots.js';

export const reachableSlots = ctx =>
  (ctx.caller.role === 'staff' ? ctx.db.selectFrom('slots') : ctx.own('slots')).selectAll();

async function addSlot(ctx, { body: { doctorId = ctx.caller.id, startsAt, durationMin } }) {
  if (new Date(startsAt) <= ctx.now) throw slotInPast();
  await ctx.db
    .selectFrom('doctors')
    .select('id')
    .where('id', '=', doctorId)
    .executeTakeFirstOrThrow(() => notFound());
  const [slot] = await addSlots(ctx, [{ doctorId, startsAt, durationMin }]);
  if (!slot) throw slotClashes();
  return slot;
}

const fetchPage = pagedList(
  { by: { startsAt: instant, id: uuid }, direction: 'asc' },
  (ctx, { doctorId = ctx.caller.id }) =>
    reachableSlots(ctx).where('doctorId', '=', doctorId).where('startsAt', '>', ctx.now),
);

/** A doctor manages their own slots, and staff those of the doctor that they name. */
const slotRoutes = (prefix, role, naming) =>
  [
    {
      method: 'POST',
      url: `${prefix}/slots`,
      summary: 'Offers a slot',
      body: fields({ ...naming, startsAt: instant, durationMin: oneOf(SLOT_DURATIONS) }),
      handle: addSlot,
    },
    {
      method: 'GET',
      url: `${prefix}/slots`,
      summary: 'Lists a doctor’s future slots, in every state',
      query: fields(naming, { cursor: text }),
      response: listOf(SLOT),
      handle: (ctx, { query }) => fetchPage(ctx, query),
    },
  ].map(route => ({ access: [role], response: SLOT, ...route }));

export default [
  ...slotRoutes('/clinic', 'doctor', {}),
  ...slotRoutes('/staff', 'staff', { doctorId: uuid }),
];

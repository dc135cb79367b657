import { UPCOMING_STATUSES } from '@nogoya/rules';
import { callOff } from '../booking/callOff.js';
import { slotTaken } from '../booking/refusals.js';
import { fetchPage } from '../platform/paging.js';
import { notFound } from '../platform/refusals.js';
import { byId, fields, instant, listOf, oneOf, text, uuid } from '../platform/shapes.js';
import { readInstant } from './input.js';
import { slotClashes, slotInPast, slotSpent } from './refusals.js';
import { addSlots, refreshNextSlots, setSlot, SLOT, SLOT_DURATIONS } from './slots.js';

const reachableSlots = ctx =>
  (ctx.caller.role === 'staff' ? ctx.db.selectFrom('slots') : ctx.own('slots')).selectAll();

async function addSlot(ctx, { body: { doctorId = ctx.caller.id, startsAt, durationMin } }) {
  if (readInstant(startsAt) <= ctx.now) throw slotInPast();
  await ctx.db
    .selectFrom('doctors')
    .select('id')
    .where('id', '=', doctorId)
    .executeTakeFirstOrThrow(() => notFound());
  const [slot] = await addSlots(ctx, [{ doctorId, startsAt, durationMin }]);
  if (!slot) throw slotClashes();
  return slot;
}

const listSlots = (ctx, { query: { doctorId = ctx.caller.id, cursor } }) =>
  fetchPage(reachableSlots(ctx).where('doctorId', '=', doctorId).where('startsAt', '>', ctx.now), {
    by: ['startsAt', 'id'],
    direction: 'asc',
    cursor,
  });

const withdrawSlot = (ctx, { params: { id } }) =>
  ctx.transaction(async tx => {
    const thisSlot = reachableSlots(tx).where('id', '=', id);
    const { doctorId } = await thisSlot.executeTakeFirstOrThrow(() => notFound());
    const appointment = await tx.db
      .selectFrom('appointments')
      .selectAll()
      .where(eb => eb.and({ doctorId, slotId: id }))
      .where('status', 'in', UPCOMING_STATUSES)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (appointment) await callOff(tx, appointment);

    const slot = await thisSlot.forNoKeyUpdate().executeTakeFirstOrThrow();
    if (slot.status !== 'free') throw slot.status === 'held' ? slotTaken() : slotSpent();
    await setSlot(tx, id, 'withdrawn');
    await refreshNextSlots(tx, [doctorId]);
    return { ...slot, withdrawn: true };
  });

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
      handle: listSlots,
    },
    {
      method: 'POST',
      url: `${prefix}/slots/:id/withdraw`,
      summary: 'Stops offering a slot, and cancels its appointment with a refund',
      params: byId,
      handle: withdrawSlot,
    },
  ].map(route => ({ access: [role], response: SLOT, ...route }));

export default [
  ...slotRoutes('/clinic', 'doctor', {}),
  ...slotRoutes('/staff', 'staff', { doctorId: uuid }),
];

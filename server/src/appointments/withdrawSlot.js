import { UPCOMING_STATUSES } from '@nogoya/rules';
import { reachableSlots } from '../directory/manageSlots.js';
import { slotSpent } from '../directory/refusals.js';
import { refreshNextSlots, setSlot, SLOT } from '../directory/slots.js';
import { byId } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { callOff } from './callOff.js';
import { slotTaken } from './refusals.js';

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

export default Object.entries({ doctor: '/clinic', staff: '/staff' }).map(([role, prefix]) => ({
  method: 'POST',
  url: `${prefix}/slots/:id/withdraw`,
  summary: 'Stops offering a slot, and cancels its appointment with a refund',
  access: [role],
  params: byId,
  response: SLOT,
  handle: withdrawSlot,
}));

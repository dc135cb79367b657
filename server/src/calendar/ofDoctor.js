import { byId } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';

/** The same operation for a doctor's own calendar, and for staff on any. `handle` also gets its id. */
export const ofDoctor = ({ path, handle, ...operation }) => [
  {
    ...operation,
    url: `/clinic/${path}`,
    access: ['doctor'],
    handle: (ctx, request) => handle(ctx, ctx.caller.id, request),
  },
  {
    ...operation,
    url: `/staff/doctors/:id/${path}`,
    access: ['staff'],
    params: byId,
    async handle(ctx, request) {
      const { id } = await ctx.db
        .selectFrom('doctors')
        .select('id')
        .where('id', '=', request.params.id)
        .executeTakeFirstOrThrow(() => notFound());
      return handle(ctx, id, request);
    },
  },
];

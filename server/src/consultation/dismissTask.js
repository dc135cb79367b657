import { byId } from '../platform/input/shapes.js';
import { closeTask } from '../tasks/task.js';

export default {
  method: 'POST',
  url: '/tasks/:id/dismiss',
  summary: 'Takes a task off the list, with its notice, on every phone',
  access: ['patient'],
  params: byId,

  handle: (ctx, { params }) =>
    ctx.transaction(async tx => {
      const { id } = await tx.findOwn('tasks', params.id);
      await closeTask(tx, { id }, 'dismissed');
    }),
};

import { lockOwnProfile } from '../accounts/patient.js';
import { announceFamily } from '../accounts/person.js';
import { byId } from '../platform/input/shapes.js';
import { emptyDependants } from './deleteAccount.js';
import { eraseRecord } from './erasure.js';

export default {
  method: 'DELETE',
  url: '/dependants/:id',
  summary: 'Removes a dependant, by the same rules as deleting an account',
  access: ['patient'],
  params: byId,

  handle: (ctx, { params }) =>
    ctx.transaction(async tx => {
      await lockOwnProfile(tx);
      const { id, patientId } = await tx.findOwn('dependants', params.id, { lock: true });
      await eraseRecord(tx, { patientId, dependantId: id });
      await emptyDependants(tx).where('id', '=', id).execute();
      announceFamily(tx, patientId);
    }),
};

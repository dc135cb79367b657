import { logAccess } from '../accounts/accessLog.js';
import { byId } from '../platform/input/shapes.js';
import { PRESCRIPTION, toPrescription } from './prescription.js';

export default {
  method: 'GET',
  url: '/prescriptions/:id',
  summary: 'One prescription, for its patient or the doctor who issued it',
  access: ['patient', 'doctor'],
  params: byId,
  response: PRESCRIPTION,

  async handle(ctx, { params }) {
    const row = await ctx.findOwn('prescriptions', params.id);
    await logAccess(ctx, { action: 'prescription', patientId: row.patientId, subjectId: row.id });
    return toPrescription(ctx, row);
  },
};

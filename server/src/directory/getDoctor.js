import { byId } from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { DOCTOR, isListed, selectDoctors } from './doctor.js';

export default {
  method: 'GET',
  url: '/doctors/:id',
  summary: 'One listed doctor',
  access: ['patient', 'doctor', 'staff'],
  params: byId,
  response: DOCTOR,
  handle: (ctx, { params }) =>
    selectDoctors(ctx)
      .where(isListed)
      .where('doctors.id', '=', params.id)
      .executeTakeFirstOrThrow(() => notFound()),
};

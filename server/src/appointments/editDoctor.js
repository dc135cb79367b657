import { DOCTOR, DOCTOR_FIELDS, OPTIONAL_DOCTOR_FIELDS } from '../directory/doctor.js';
import { changeDoctor } from '../directory/manageDoctors.js';
import { byId, fields } from '../platform/input/shapes.js';
import { callOffInactiveDoctors } from './callOff.js';

export default {
  method: 'PATCH',
  url: '/staff/doctors/:id',
  summary: 'Changes a doctor',
  description:
    'Deactivating revokes their credentials and cancels their appointments with refunds.',
  access: ['staff'],
  params: byId,
  body: fields({}, { ...DOCTOR_FIELDS, ...OPTIONAL_DOCTOR_FIELDS }),
  response: DOCTOR,
  async handle(ctx, { params: { id }, body }) {
    const changed = await changeDoctor(ctx, id, body);
    if (body.active === false) await callOffInactiveDoctors.run(ctx);
    return changed;
  },
};

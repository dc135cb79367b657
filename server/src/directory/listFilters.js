import { arrayOf, record, text, uuid } from '../platform/shapes.js';
import { isListed, selectDoctors } from './doctor.js';

export default {
  method: 'GET',
  url: '/doctors/filters',
  summary: 'The specialties and hospitals that have a listed doctor',
  access: ['patient', 'doctor', 'staff'],
  response: record({
    specialties: arrayOf(text),
    hospitals: arrayOf(record({ id: uuid, name: text, city: text })),
  }),

  async handle(ctx) {
    const listed = selectDoctors(ctx).clearSelect().where(isListed);
    const [specialties, hospitals] = await Promise.all([
      listed.select('specialty').distinctOn('specialtyKey').execute(),
      listed.select(['hospitals.id', 'name', 'city']).distinct().execute(),
    ]);
    return { specialties: specialties.map(row => row.specialty), hospitals };
  },
};

import { arrayOf, record, text, uuid } from '../platform/shapes.js';
import { listedDoctors } from './listing.js';

const answers = new WeakMap();

const inKeyOrder = map => [...map.keys()].sort().map(key => map.get(key));

function filtersOf(doctors) {
  const [specialties, hospitals] = [new Map(), new Map()];
  for (const { specialtyKey, post } of doctors) {
    const { specialty, hospitalId: id, hospitalName: name, city } = JSON.parse(post);
    specialties.set(specialtyKey, specialty);
    hospitals.set(id, { id, name, city });
  }
  return { specialties: inKeyOrder(specialties), hospitals: inKeyOrder(hospitals) };
}

export default {
  method: 'GET',
  url: '/doctors/filters',
  summary: 'The specialties and hospitals that have a listed doctor',
  access: ['patient', 'doctor', 'staff'],
  response: record({
    specialties: arrayOf(text),
    hospitals: arrayOf(record({ id: uuid, name: text, city: text })),
  }),

  async handle(ctx, request, reply) {
    const doctors = await listedDoctors(ctx);
    if (!answers.has(doctors)) answers.set(doctors, JSON.stringify(filtersOf(doctors)));
    reply.type('application/json');
    return answers.get(doctors);
  },
};

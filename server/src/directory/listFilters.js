import { arrayOf, record, text, uuid } from '../platform/input/shapes.js';
import { listedDoctors } from './listing.js';

const answers = new WeakMap();

const inKeyOrder = map => [...map.keys()].sort().map(key => map.get(key));

function filtersOf(doctors) {
  const [specialties, hospitals] = [new Map(), new Map()];
  for (const { row } of doctors) {
    const { specialtyKey, specialty, hospitalId: id, hospitalName: name, city } = row;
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

  async handle(ctx) {
    const doctors = await listedDoctors(ctx);
    if (!answers.has(doctors)) answers.set(doctors, filtersOf(doctors));
    return answers.get(doctors);
  },
};

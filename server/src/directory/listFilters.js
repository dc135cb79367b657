import { arrayOf, record, text, uuid } from '../platform/input/shapes.js';
import { readListing } from './listing.js';

export default {
  method: 'GET',
  url: '/doctors/filters',
  summary: 'The specialties, hospitals and languages that have a listed doctor',
  access: ['patient', 'doctor', 'staff'],
  response: record({
    specialties: arrayOf(text),
    hospitals: arrayOf(record({ id: uuid, name: text, city: text })),
    languages: arrayOf(text),
  }),

  async handle(ctx) {
    const { index } = await readListing(ctx);
    return {
      specialties: index.oneForEach('specialtyKey').map(([, { row }]) => row.specialty),
      hospitals: index
        .oneForEach('hospitalId')
        .map(([id, { row }]) => ({ id, name: row.hospitalName, city: row.city })),
      languages: index
        .oneForEach('languageKey')
        .map(([key, { row, languageKeys }]) => row.languages[languageKeys.indexOf(key)]),
    };
  },
};

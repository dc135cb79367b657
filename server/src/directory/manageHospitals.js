import { pagedList } from '../platform/database/paging.js';
import { lineReader, readFields } from '../platform/input/readers.js';
import {
  byId,
  fields,
  flag,
  listOf,
  pageQuery,
  record,
  text,
  uuid,
  verbatim,
} from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';

const FIELDS = { name: text, city: text, region: text, accredited: flag };
const HOSPITAL = record({ id: uuid, ...FIELDS });
const READERS = {
  name: lineReader('name'),
  city: lineReader('city'),
  region: lineReader('region'),
};

export const addHospital = ({ db }, hospital) =>
  db
    .insertInto('hospitals')
    .values(readFields(READERS, hospital))
    .returningAll()
    .executeTakeFirstOrThrow();

export const changeHospital = ({ db }, id, changes) =>
  db
    .updateTable('hospitals')
    .set({ id, ...readFields(READERS, changes) })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound());

const fetchPage = pagedList({ by: { name: verbatim, id: uuid }, direction: 'asc' }, ({ db }) =>
  db.selectFrom('hospitals').selectAll(),
);

const list = {
  method: 'GET',
  url: '/staff/hospitals',
  summary: 'Lists the hospitals',
  access: ['staff'],
  query: pageQuery(),
  response: listOf(HOSPITAL),
  handle: (ctx, { query }) => fetchPage(ctx, query),
};

const add = {
  method: 'POST',
  url: '/staff/hospitals',
  summary: 'Adds a hospital',
  access: ['staff'],
  body: fields(FIELDS),
  response: HOSPITAL,
  handle: (ctx, { body }) => addHospital(ctx, body),
};

const change = {
  method: 'PATCH',
  url: '/staff/hospitals/:id',
  summary: 'Changes a hospital. Without accreditation its doctors take no new booking',
  access: ['staff'],
  params: byId,
  body: fields({}, FIELDS),
  response: HOSPITAL,
  handle: (ctx, { params, body }) => changeHospital(ctx, params.id, body),
};

export default [list, add, change];

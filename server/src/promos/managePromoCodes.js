import { readPromoCode } from '@nogoya/rules';
import { pagedList } from '../platform/database/paging.js';
import { whenDuplicate } from '../platform/database/postgres.js';
import { readFields } from '../platform/input/readers.js';
import {
  byId,
  fields,
  instant,
  listOf,
  oneOf,
  pageQuery,
  record,
  text,
  uuid,
  verbatim,
  whole,
} from '../platform/input/shapes.js';
import { notFound } from '../platform/refusals.js';
import { percentTooHigh, promoCodeTaken, promoDatesReversed } from './refusals.js';

const TERMS = { code: text, kind: oneOf(['percent', 'fixed']), value: { ...whole, minimum: 1 } };
const LIMITS = { validFrom: instant, validTo: instant, maxUses: whole, perPatientLimit: whole };
const PROMO_CODE = record({ id: uuid, ...TERMS, ...LIMITS, usedCount: whole });
const toDate = iso => new Date(iso);
const READERS = { code: readPromoCode, validFrom: toDate, validTo: toDate };

function readPromo(given) {
  const promo = readFields(READERS, given);
  if (promo.kind === 'percent' && promo.value > 100) throw percentTooHigh();
  if (promo.validTo < promo.validFrom) throw promoDatesReversed();
  return promo;
}

const fetchPage = pagedList({ by: { code: verbatim }, direction: 'asc' }, ({ db }) =>
  db.selectFrom('promoCodes').selectAll(),
);

const list = {
  method: 'GET',
  url: '/staff/promo-codes',
  summary: 'Lists the promo codes',
  access: ['staff'],
  query: pageQuery(),
  response: listOf(PROMO_CODE),
  handle: (ctx, { query }) => fetchPage(ctx, query),
};

const add = {
  method: 'POST',
  url: '/staff/promo-codes',
  summary: 'Adds a promo code',
  access: ['staff'],
  body: fields({ ...TERMS, ...LIMITS }),
  response: PROMO_CODE,
  handle: ({ db }, { body }) =>
    db
      .insertInto('promoCodes')
      .values(readPromo(body))
      .returningAll()
      .executeTakeFirstOrThrow()
      .catch(whenDuplicate(promoCodeTaken)),
};

const change = {
  method: 'PATCH',
  url: '/staff/promo-codes/:id',
  summary: 'Changes a code’s dates or limits. Its value never changes',
  access: ['staff'],
  params: byId,
  body: fields({}, LIMITS),
  response: PROMO_CODE,
  handle: (ctx, { params: { id }, body }) =>
    ctx.transaction(async ({ db }) => {
      const before = await db
        .selectFrom('promoCodes')
        .selectAll()
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(() => notFound());
      const after = readPromo({ ...before, ...body });
      await db.updateTable('promoCodes').set(after).where('id', '=', id).execute();
      return after;
    }),
};

export default [list, add, change];

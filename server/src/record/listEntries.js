import { DOCUMENT_TYPES, PAGE_SIZE, RECORD_KINDS, recordSearch } from '@nogoya/rules';
import { pagingBy } from '../platform/database/paging.js';
import { statement } from '../platform/database/statement.js';
import { flag, listOf, oneOf, pageQuery, text, uuid } from '../platform/input/shapes.js';
import { ENTRY, ORDER, selectEntries } from './entries.js';

const SEARCH_STEP = 500;

const readerOf = size => statement((ctx, filters) => selectEntries(ctx, size, filters));
const READERS = new Map([PAGE_SIZE, SEARCH_STEP].map(size => [size, readerOf(size)]));

const { readCursor, toPage } = pagingBy(ORDER);

const toEntry = row => Object.assign(row, row.own, { parts: row.parts ?? undefined });

/** Gives more than a page, when there is more. The rules judge the search, as they do on the phone. */
async function findEntries(ctx, { q, ...filters }, found = []) {
  const size = q ? SEARCH_STEP : PAGE_SIZE;
  const rows = await READERS.get(size)(ctx, filters);
  found.push(...rows.map(toEntry).filter(recordSearch(q)));
  if (found.length > PAGE_SIZE || rows.length <= size) return found;
  const { at, id } = rows.at(-1);
  return findEntries(ctx, { q, ...filters, after: { at, id } }, found);
}

export default {
  method: 'GET',
  url: '/record',
  summary: 'The timeline of consultations, prescriptions and documents, newest first',
  description:
    '`person` is "self" or the id of a dependant, and `type` keeps the documents of that type. An entry has the id of its appointment, prescription or document. With `grouped`, a consultation holds its prescriptions and documents as `parts`, and they are not listed beside it.',
  access: ['patient'],
  query: pageQuery({
    kind: oneOf(RECORD_KINDS),
    type: oneOf(DOCUMENT_TYPES),
    person: { anyOf: [uuid, { const: 'self' }] },
    q: { ...text, maxLength: 100 },
    grouped: flag,
  }),
  response: listOf(ENTRY),

  async handle(ctx, { query: { cursor, kind, type, person, q, grouped = false } }) {
    const only = type ? 'document' : kind;
    const isListed = each => !only || each === only;
    const entries = await findEntries(ctx, {
      q,
      type,
      kinds: Object.fromEntries(RECORD_KINDS.map(each => [each, isListed(each)])),
      isGrouped: grouped && isListed('consultation'),
      after: readCursor(cursor),
      isSelf: person === 'self',
      dependantId: person === 'self' ? undefined : person,
    });
    return toPage(entries);
  },
};

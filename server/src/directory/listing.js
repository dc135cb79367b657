import { searchKey, specialtyKey } from '@nogoya/rules';
import { searchWordsOf } from '@nogoya/rules/doctorSearch';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { statement } from '../platform/database/statement.js';
import { GAP_CHANNEL } from '../platform/socket/bus.js';
import { isListed, selectDoctors } from './doctor.js';
import { createSearchIndex } from './searchIndex.js';

const NEVER = Number.MAX_SAFE_INTEGER;

/** The doctors, or only those written after the snapshot `since`, and the snapshot now. */
const readChanges = statement((ctx, { since }) => {
  const changed = selectDoctors(ctx)
    .select(eb => isListed(eb).as('isListed'))
    // A restored backup holds the numbers of another server's transactions, which may lie ahead.
    .$if(Boolean(since), all =>
      all.where(sql`changed_in >= pg_snapshot_xmin(${since})
        and changed_in < pg_snapshot_xmax(pg_current_snapshot())
        and not pg_visible_in_snapshot(changed_in, ${since})`),
    );
  return sql`select snapshot::text, changed.*
    from pg_current_snapshot() as snapshot left join ${changed} as changed on true`;
});

/** For the few names that thousands of doctors share: of places, specialties and languages. */
function remembering(read) {
  const known = new Map();
  return name => known.get(name) ?? known.set(name, read(name)).get(name);
}

const spaced = name => ['', ...searchWordsOf(name)].join(' ');
const [keyOf, specialtyKeyOf, wordsOfPlace] = [searchKey, specialtyKey, spaced].map(remembering);

/** A search reads thousands of these, which is quick only while they all have one small shape. */
const toEntry = doctor => ({
  id: doctor.id,
  soonestMs: doctor.nextSlotAt?.getTime() ?? NEVER,
  hospitalId: doctor.hospitalId,
  specialtyKey: specialtyKeyOf(doctor.specialty),
  cityKey: keyOf(doctor.city),
  languageKeys: doctor.languages.map(keyOf),
  // One text, with a space before each word.
  words: [spaced(doctor.fullName), ...[doctor.hospitalName, doctor.city].map(wordsOfPlace)].join(
    '',
  ),
  row: doctor,
});

export const bySoonest = (a, b) => a.soonestMs - b.soonestMs || (a.id > b.id) - (a.id < b.id);

function placeIn(listing, doctor) {
  let [low, high] = [0, listing.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (bySoonest(listing[middle], doctor) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function emptyListing() {
  return { doctors: [], byId: new Map(), index: createSearchIndex() };
}

/** Puts the changed doctors in their places, and leaves the others as they are. */
function apply({ doctors, byId, index }, rows) {
  for (const before of rows.map(({ id }) => byId.get(id)).filter(Boolean)) {
    doctors.splice(placeIn(doctors, before), 1);
    byId.delete(before.id);
    index.remove(before);
  }
  // In order, so that a first reading only ever adds at the end.
  for (const doctor of rows
    .filter(row => row.isListed)
    .map(toEntry)
    .sort(bySoonest)) {
    doctors.splice(placeIn(doctors, doctor), 0, doctor);
    byId.set(doctor.id, doctor);
    index.add(doctor);
  }
}

function followDoctors(bus) {
  const inTurn = pLimit(1);
  let listing;
  let since;
  let hadGap = false;
  let nextRead;

  // What answers after a lost connection may be a standby, or a backup, with another history.
  bus.subscribe(GAP_CHANNEL, () => (hadGap = true));

  async function read(ctx) {
    nextRead = undefined;
    if (hadGap) [since, hadGap] = [undefined, false];
    const rows = await readChanges(ctx, { since });
    if (!since) listing = emptyListing();
    apply(listing, rows);
    since = rows[0].snapshot;
    return listing;
  }

  return ctx => (nextRead ??= inTurn(read, ctx));
}

const readers = new WeakMap();

/**
 * The listed `doctors`, soonest free slot first, with the same `byId` and their search `index`, from
 * this process's memory. It is never stale: each call waits for a query for changes that starts
 * after it, which calls that wait together share.
 */
export function readListing(ctx) {
  if (!readers.has(ctx.db)) readers.set(ctx.db, followDoctors(ctx.bus));
  return readers.get(ctx.db)(ctx);
}

import { sql } from 'kysely';
import pLimit from 'p-limit';
import { statement } from '../platform/database/statement.js';
import { GAP_CHANNEL } from '../platform/socket/bus.js';
import { isListed, selectDoctors } from './doctor.js';

const NEVER = Number.MAX_SAFE_INTEGER;
const LASTING = ['isListed', 'specialty', 'hospitalId', 'hospitalName', 'city', 'searchText'];

/** The doctors, or only those written after the snapshot `since`, and the snapshot now. */
const readChanges = statement((ctx, { since }) => {
  const changed = selectDoctors(ctx)
    .select(eb => ['searchText', 'specialtyKey', 'cityKey', isListed(eb).as('isListed')])
    // A restored backup holds the numbers of another server's transactions, which may lie ahead.
    .$if(Boolean(since), all =>
      all.where(sql`changed_in >= pg_snapshot_xmin(${since})
        and changed_in < pg_snapshot_xmax(pg_current_snapshot())
        and not pg_visible_in_snapshot(changed_in, ${since})`),
    );
  return sql`select snapshot::text, changed.*
    from pg_current_snapshot() as snapshot left join ${changed} as changed on true`;
});

/** A search reads thousands of these, which is quick only while they all have one small shape. */
const toEntry = doctor => ({
  id: doctor.id,
  soonestMs: doctor.nextSlotAt?.getTime() ?? NEVER,
  isListed: doctor.isListed,
  hospitalId: doctor.hospitalId,
  specialtyKey: doctor.specialtyKey,
  cityKey: doctor.cityKey,
  searchText: doctor.searchText,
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

/** Bookings move a doctor all the time, too often to sort the whole listing again. */
function move(listing, doctor, changes) {
  listing.splice(placeIn(listing, doctor), 1);
  listing.splice(placeIn(listing, Object.assign(doctor, changes)), 0, doctor);
}

function createListing(bus) {
  const byId = new Map();
  const inTurn = pLimit(1);
  let listing;
  let since;
  let hadGap = false;
  let nextRead;

  // What answers after a lost connection may be a standby, or a backup, with another history.
  bus.subscribe(GAP_CHANNEL, () => (hadGap = true));

  function apply(changes) {
    const isAsListed = doctor =>
      LASTING.every(field => byId.get(doctor.id)?.row[field] === doctor.row[field]);
    const keepsListing = listing && changes.every(isAsListed);
    for (const doctor of changes) {
      if (keepsListing && doctor.isListed) move(listing, byId.get(doctor.id), doctor);
      else byId.set(doctor.id, doctor);
    }
    if (!keepsListing)
      listing = [...byId.values()].filter(doctor => doctor.isListed).sort(bySoonest);
  }

  async function read(ctx) {
    nextRead = undefined;
    if (hadGap) [since, hadGap] = [undefined, false];
    const rows = await readChanges(ctx, { since });
    if (!since) {
      byId.clear();
      listing = undefined;
    }
    apply(rows.filter(({ id }) => id).map(toEntry));
    since = rows[0].snapshot;
    return listing;
  }

  return ctx => (nextRead ??= inTurn(read, ctx));
}

const listings = new WeakMap();

/**
 * The listed doctors, soonest free slot first, from this process's memory. It is never stale: each
 * call waits for a query for changes that starts after it, which calls that wait together share.
 * It is the same array for as long as no doctor's LASTING fields change.
 */
export function listedDoctors(ctx) {
  if (!listings.has(ctx.db)) listings.set(ctx.db, createListing(ctx.bus));
  return listings.get(ctx.db)(ctx);
}

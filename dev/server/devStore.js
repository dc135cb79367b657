import { sql } from 'kysely';

const SETUP_LOCK = 185;

/** Runs `work` in a transaction while no other dev process on the same database does. */
export const aloneAmongProcesses = (db, work) =>
  db.transaction().execute(async trx => {
    await sql`select pg_advisory_xact_lock(${SETUP_LOCK})`.execute(trx);
    return work(trx);
  });

/**
 * What the stand-ins remember, as JSON values by kind and key. It lives in the database, so it
 * is kept between runs and shared by several dev processes.
 */
export async function openDevStore(db) {
  await aloneAmongProcesses(db, trx =>
    sql`create schema if not exists dev;
      create table if not exists dev.entries (
        kind text, key text, value jsonb not null, position serial, primary key (kind, key)
      )`.execute(trx),
  );
  const ofKind = kind => db.selectFrom('dev.entries').select('value').where('kind', '=', kind);
  const asJson = value => sql`${JSON.stringify(value)}::text::jsonb`;

  return {
    put: (kind, key, value) =>
      db
        .insertInto('dev.entries')
        .values({ kind, key, value: asJson(value) })
        .onConflict(conflict =>
          conflict.columns(['kind', 'key']).doUpdateSet({ value: asJson(value) }),
        )
        .execute(),

    get: async (kind, key) => (await ofKind(kind).where('key', '=', key).executeTakeFirst())?.value,

    /** The values that hold every field of `match`, newest first. */
    async list(kind, match = {}, most = 200) {
      const rows = await ofKind(kind)
        .where('value', '@>', asJson(match))
        .orderBy('position', 'desc')
        .limit(most)
        .execute();
      return rows.map(row => row.value);
    },
  };
}

import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@nogoya/rules';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

const BROADCAST_CHANNEL = 'nogoya';
const RELISTEN_DELAY_MS = SECOND;
const CONNECT_TIMEOUT_MS = 8 * SECOND;

/** By PostgreSQL type id: counts are numbers, and a date stays a calendar date. */
export const COLUMN_PARSERS = {
  [pg.types.builtins.INT8]: Number,
  [pg.types.builtins.DATE]: String,
};

export const kyselyOver = pool =>
  new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

/** A database is `db` for queries, plus `broadcast` and `listen` to reach the other processes. */
export function openPostgres({ url, poolSize }, log) {
  const connection = {
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
  const noteLoss = err => log.warn({ err }, 'database connection lost');
  const pool = new pg.Pool({
    ...connection,
    max: poolSize,
    types: {
      getTypeParser: (id, format) => COLUMN_PARSERS[id] ?? pg.types.getTypeParser(id, format),
    },
  });
  pool.on('connect', client => client.on('error', noteLoss));
  pool.on('error', () => {}); // The client's own listener has logged it.

  let listener;
  let closed = false;

  async function connectListener(handlers) {
    const client = new pg.Client(connection);
    client.on('error', noteLoss);
    client.on('notification', ({ payload }) => handlers.onPayload(payload));
    listener = client;
    await client.connect();
    await client.query(`listen ${BROADCAST_CHANNEL}`);
    client.once('end', () => listenAgain(handlers));
  }

  async function listenAgain(handlers) {
    while (!closed) {
      try {
        await connectListener(handlers);
        return handlers.onGap();
      } catch (err) {
        noteLoss(err);
        await sleep(RELISTEN_DELAY_MS);
      }
    }
  }

  return {
    db: kyselyOver(pool),
    /** `onGap` is called when payloads may have been missed. */
    listen: connectListener,
    broadcast: payloads =>
      pool.query(`select pg_notify('${BROADCAST_CHANNEL}', unnest($1::text[]))`, [payloads]),
    async close() {
      closed = true;
      await listener?.end();
      await pool.end();
    },
  };
}

import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@nogoya/rules';
import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { PreparingClient } from './PreparingClient.js';

const BROADCAST_CHANNEL = 'nogoya';
const RELISTEN_DELAY_MS = SECOND;
const CONNECT_TIMEOUT_MS = 8 * SECOND;
const CONNECTION_LIFE_SECONDS = 1800;
const UNIQUE_VIOLATION = '23505';

/** By PostgreSQL type id: counts are numbers, and a date stays a calendar date. */
export const COLUMN_PARSERS = {
  [pg.types.builtins.INT8]: Number,
  [pg.types.builtins.DATE]: String,
};

export const whenDuplicate = refuse => error => {
  throw error.code === UNIQUE_VIOLATION ? refuse() : error;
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
    Client: PreparingClient,
    max: poolSize,
    // An idle connection is kept for its prepared statements.
    idleTimeoutMillis: 0,
    maxLifetimeSeconds: CONNECTION_LIFE_SECONDS,
    types: {
      getTypeParser: (id, format) => COLUMN_PARSERS[id] ?? pg.types.getTypeParser(id, format),
    },
  });
  pool.on('connect', client => client.on('error', noteLoss));
  pool.on('error', () => {}); // The client's own listener has logged it.

  const db = kyselyOver(pool);
  let listener;
  let closed = false;

  async function connectListener(handlers) {
    listener?.socket.destroy();
    const socket = new Socket();
    const client = new pg.Client({ ...connection, stream: () => socket });
    client.on('error', noteLoss);
    client.on('notification', ({ payload }) => handlers.onPayload(payload));
    listener = { client, socket };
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
    db,
    countWaiting: () => pool.waitingCount,
    /** `onGap` is called when payloads may have been missed. */
    listen: connectListener,
    /** For a connection that has died without a word. Another is then made. */
    dropListener: () => listener.socket.destroy(),
    broadcast: payloads =>
      sql`select pg_notify(${BROADCAST_CHANNEL}, unnest(${payloads}::text[]))`.execute(db),
    async close() {
      closed = true;
      await listener?.client.end();
      await pool.end();
    },
  };
}

/** An instant as the API writes it, for JSON that the database builds. */
export const isoText = column =>
  sql`to_char(${sql.ref(column)} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

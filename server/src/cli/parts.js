import { createGateways } from '../gateways/index.js';
import { systemClock as clock } from '../platform/clock.js';
import { createContext } from '../platform/context.js';
import { pendingMigrations } from '../platform/database/migrate.js';
import { openPostgres } from '../platform/database/postgres.js';
import { createKeys } from '../platform/keys.js';
import { createLog } from '../platform/log.js';
import { createMetrics } from '../platform/metrics.js';
import { createBus } from '../platform/socket/bus.js';

/** The server's parts in production: PostgreSQL, the real clock, and the gateways of the settings. */
export async function openParts(settings) {
  const log = createLog(settings.logLevel);
  const gateways = await createGateways(settings, clock);
  return { settings, clock, log, gateways, database: openPostgres(settings.database, log) };
}

export async function requireMigrated(db) {
  const pending = await pendingMigrations(db).catch(cause => {
    throw new Error(`The database of DATABASE_URL cannot be used: ${cause.message || cause.code}`);
  });
  if (pending.length > 0)
    throw new Error('The database is not up to date. Run `nogoya-server migrate`.');
}

/** Runs a command's `work` with the same context as a job has. */
export async function withContext(settings, work) {
  const { database, gateways, ...parts } = await openParts(settings);
  await requireMigrated(database.db);
  const bus = await createBus(database, parts.log);
  await work(
    createContext({
      ...parts,
      ...gateways,
      db: database.db,
      bus,
      metrics: createMetrics(),
      keys: createKeys(settings.secrets),
    })(),
  );
  await bus.close();
  await database.close();
}

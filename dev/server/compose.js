import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createServer } from '@nogoya/server';
import { createGateways } from '@nogoya/server/gateways/index.js';
import { migrate } from '@nogoya/server/platform/database/migrate.js';
import { openPostgres } from '@nogoya/server/platform/database/postgres.js';
import { createLog } from '@nogoya/server/platform/log.js';
import { readSettings } from '@nogoya/server/platform/settings.js';
import { startStandIns } from '../stand-ins/index.js';
import { openDevClock } from './devClock.js';
import { devRoutes } from './devRoutes.js';
import { openDevStore } from './devStore.js';
import { openEmbeddedDatabase } from './embeddedDatabase.js';
import { freePort } from './freePort.js';

const HOST = '127.0.0.1';

/**
 * Starts the real server with local stand-ins, on `databaseUrl` or else on PGlite.
 * Without a `folder` nothing outlives it. `env` overrides settings. `areas` adds dev areas, whose
 * `prepare(ctx)` runs before the server listens. With `frozenAt`, time and jobs move only by jumps.
 */
export async function startDevServer({
  port,
  folder,
  filesFolder,
  databaseUrl,
  frozenAt,
  env,
  areas = [],
  log = createLog('warn'),
} = {}) {
  const scratch = await mkdtemp(join(tmpdir(), 'nogoya-'));
  const database = databaseUrl
    ? openPostgres({ url: databaseUrl, poolSize: 10 }, log)
    : await openEmbeddedDatabase(folder && join(folder, 'database'));
  const store = await openDevStore(database.db);
  await migrate(database.db);
  const clock = await openDevClock(store, frozenAt);
  // A new database has had no outage, whatever past its appointments are given.
  await database.db
    .updateTable('heartbeat')
    .set({ at: clock.now() })
    .where('at', '=', new Date(0))
    .execute();

  const url = `http://${HOST}:${port || (await freePort())}`;
  const standIns = await startStandIns({ db: database.db, store, clock, serverUrl: url });
  const settings = readSettings({
    PUBLIC_URL: url,
    DATABASE_URL: databaseUrl ?? 'postgres://embedded',
    SECRETS: 'for-development-only-0123456789-abcdefghij',
    SUPPORT_PHONE: '+225 27 00 00 00 00',
    FILES_FOLDER: filesFolder ?? join(folder ?? scratch, 'files'),
    TURN_URLS: 'stun:unused',
    TURN_SECRET: 'for-development-only',
    ...standIns.env,
    ...env,
  });
  // Every caller is on this machine: they share one address, and a call needs no relay.
  settings.limitAddresses = env?.LIMIT_ADDRESSES === 'true';
  settings.sharedWithOthers = Boolean(databaseUrl) && !frozenAt;
  if (!env?.TURN_URLS) settings.turn.urls = [];

  const server = await createServer({
    settings,
    database,
    clock,
    log,
    gateways: { ...(await createGateways(settings, clock)), push: standIns.push },
    moreAreas: [{ routes: [...devRoutes(store), ...standIns.routes] }, ...areas],
  });
  clock.follow(server);
  for (const area of areas) await area.prepare?.(server.newContext());
  await server.app.listen({ host: HOST, port: Number(new URL(url).port) });
  if (!frozenAt) server.jobs.start();

  return {
    ...server,
    url,
    clock,
    store,
    standIns,
    async close() {
      await server.close();
      await standIns.close();
      await rm(scratch, { recursive: true });
    },
  };
}

import { afterAll, beforeAll } from 'vitest';
import { createTestDatabase } from './postgres.js';
import { startWorld } from './world.js';

/** A Monday morning. Time moves only when a test advances it. */
const FROZEN_AT = '2027-03-01T09:00:00Z';

/**
 * Gives a test file its own server on an empty database: PostgreSQL when TEST_DATABASE_URL is
 * set, PGlite otherwise. On PostgreSQL, `startTwin()` starts a second server on that database.
 */
export function serverUnderTest(options) {
  const world = {};
  const started = [];
  let database;

  async function start(more) {
    started.push(
      await startWorld({ frozenAt: FROZEN_AT, databaseUrl: database.url, ...options, ...more }),
    );
    return started.at(-1);
  }

  beforeAll(async () => {
    database = await createTestDatabase();
    Object.assign(world, await start());
    world.startTwin = () => start({ filesFolder: world.newContext().settings.files.folder });
  });

  afterAll(async () => {
    await Promise.all(started.map(server => server.close()));
    await database.drop();
  });

  return world;
}

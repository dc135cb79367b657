import pLimit from 'p-limit';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite, types } from '@electric-sql/pglite';
import { COLUMN_PARSERS, kyselyOver } from '@nogoya/server/platform/database/postgres.js';
import lockfile from 'proper-lockfile';

// Under node_modules, so that installing another PGlite discards it.
const IMAGE = fileURLToPath(
  new URL('../../node_modules/.cache/nogoya/empty-database.tar', import.meta.url),
);

/** Creating a database takes seconds, and loading a saved empty one far less. */
export async function emptyImage() {
  if (!existsSync(IMAGE)) {
    const pglite = await PGlite.create();
    const dump = await pglite.dumpDataDir('none');
    await pglite.close();
    const draft = `${IMAGE}.${randomUUID()}`;
    await mkdir(dirname(IMAGE), { recursive: true });
    await writeFile(draft, dump.stream());
    await rename(draft, IMAGE);
  }
  return new Blob([await readFile(IMAGE)]);
}

/** PGlite has one connection. This lends it out in turn, with the interface of a pg pool. */
function poolOf(pglite) {
  const inTurn = pLimit(1);

  async function query(text, parameters) {
    const result = parameters?.length
      ? await pglite.query(text, parameters)
      : (await pglite.exec(text)).at(-1);
    // Kysely reads rowCount only for a command that writes.
    return { rows: result.rows, rowCount: result.affectedRows ?? 0, command: 'UPDATE' };
  }

  return {
    connect: () =>
      new Promise(lend => inTurn(() => new Promise(release => lend({ query, release })))),
    countWaiting: () => inTurn.pendingCount,
    end: () => inTurn(() => pglite.close()),
  };
}

// PGlite has no lock of its own, and two processes on one folder lose rows.
async function lockFolder(folder) {
  await mkdir(folder, { recursive: true });
  return lockfile
    .lock(folder, { retries: { retries: 12, factor: 1 }, onCompromised: () => {} })
    .catch(() => {
      throw new Error(`Another Nogoya dev server is using ${folder}. Stop it first.`);
    });
}

/** The server's database on PGlite: in `folder`, or in memory without one. */
export async function openEmbeddedDatabase(folder) {
  const unlock = folder && (await lockFolder(folder));
  const isNew = !folder || !existsSync(join(folder, 'PG_VERSION'));
  const pool = poolOf(
    await PGlite.create({
      dataDir: folder,
      loadDataDir: isNew ? await emptyImage() : undefined,
      parsers: COLUMN_PARSERS,
      // As with pg, it is the database that refuses what is not a time.
      serializers: {
        [types.TIMESTAMPTZ]: value => (value instanceof Date ? value.toISOString() : String(value)),
      },
    }),
  );

  let hear;
  return {
    db: kyselyOver(pool),
    countWaiting: pool.countWaiting,
    // One process holds the database, and hears only itself.
    listen: async ({ onPayload }) => void (hear = onPayload),
    broadcast: async payloads => payloads.forEach(hear),
    async close() {
      await pool.end();
      await unlock?.();
    },
  };
}

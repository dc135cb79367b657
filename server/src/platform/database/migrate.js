import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';

const FOLDER = new URL('../../../migrations/', import.meta.url);

async function getMigrations() {
  const files = (await readdir(FOLDER)).filter(file => file.endsWith('.sql'));
  return Object.fromEntries(
    files.map(file => [
      file.replace('.sql', ''),
      { up: async db => sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(db) },
    ]),
  );
}

const migratorOf = db => new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } });

/** Applies what is pending, all or nothing, under a lock. Gives the names applied. */
export async function migrate(db) {
  const { error, results } = await migratorOf(db).migrateToLatest();
  if (error) throw error;
  return results.map(result => result.migrationName);
}

export const pendingMigrations = async db =>
  (await migratorOf(db).getMigrations()).filter(({ executedAt }) => !executedAt);

import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** Names a PostgreSQL server on which tests may create databases. Without it they use PGlite. */
export const { TEST_DATABASE_URL } = process.env;

export async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

export async function createScratchDatabase() {
  if (!TEST_DATABASE_URL) throw new Error('This needs PostgreSQL: run it under .ci/with-postgres.');
  const name = `nogoya_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  return {
    url: Object.assign(new URL(TEST_DATABASE_URL), { pathname: name }).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

/** With no PostgreSQL it has no `url`, and a server then starts on PGlite. */
export const createTestDatabase = async () =>
  TEST_DATABASE_URL ? createScratchDatabase() : { drop() {} };

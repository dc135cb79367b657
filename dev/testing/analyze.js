import { sql } from 'kysely';

/** Gathers the planner's statistics, for which PGlite has no autovacuum. */
export const analyze = ({ db }) => sql`analyze`.execute(db);

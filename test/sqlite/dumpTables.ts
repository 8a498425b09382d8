import { sql } from 'drizzle-orm';

import type { Database } from '../../src/database/database';

/** Returns the sorted rows of every table, as SQLite stores them. It finds the tables itself, so it misses no new one. */
export function dumpTables(database: Database): Record<string, string[]> {
  const tableNames = database
    .values<[string]>(sql`SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name`)
    .flat();
  return Object.fromEntries(
    tableNames.map((name) => [
      name,
      database
        .values(sql`SELECT * FROM ${sql.identifier(name)}`)
        .map((row) => JSON.stringify(row))
        .sort(),
    ]),
  );
}

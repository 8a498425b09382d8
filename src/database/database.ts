import { count, type SQL } from 'drizzle-orm';
import type { BaseSQLiteDatabase, SQLiteTable } from 'drizzle-orm/sqlite-core';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** Runs `write` in one synchronous transaction. Any throw rolls it back. */
export function runTransaction<Result>(database: Database, write: (database: Database) => Result): Result {
  // The driver has a single connection, so `database` is inside the transaction and keeps its prepared queries.
  return database.transaction(() => write(database));
}

export function countRows(database: Database, table: SQLiteTable, condition?: SQL): number {
  return database.select({ rowCount: count() }).from(table).where(condition).get()?.rowCount ?? 0;
}

/** Returns a getter that calls `prepare` once per database. Building SQL costs more than running a small query. */
export function definePreparedQuery<Query>(prepare: (database: Database) => Query): (database: Database) => Query {
  const queryByDatabase = new WeakMap<Database, Query>();
  return (database) => {
    const query = queryByDatabase.get(database) ?? prepare(database);
    queryByDatabase.set(database, query);
    return query;
  };
}

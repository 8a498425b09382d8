import type { Database } from '../../src/database/database';
import { initializeDatabase } from '../../src/database/initializeDatabase';
import { openSqliteConnection } from './openSqliteConnection';

/** An empty, migrated, in-memory database. */
export function createTestDatabase(): Promise<Database> {
  return initializeDatabase(openSqliteConnection());
}

import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqliteConnection } from './connection';
import type { Database } from './database';
import bundledMigrations from './migrations/migrations';
import { createStatementCache } from './statementCache';

export type MigrationSet = Parameters<typeof migrate>[1];

const BUSY_TIMEOUT_MILLISECONDS = 2000;

/** Fails, and so rolls back the migration that it follows, when any row references a missing parent. */
const FOREIGN_KEY_ASSERTION = [
  'CREATE TEMP TABLE foreign_key_assertion (violation_count integer CHECK (violation_count = 0));',
  'INSERT INTO foreign_key_assertion SELECT count(*) FROM pragma_foreign_key_check;',
  'DROP TABLE foreign_key_assertion;',
];

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`stored schema version (${storedVersion}) is greater than the supported version (${supportedVersion})`);
    this.name = 'NewerSchemaError';
  }
}

export class MigrationError extends Error {
  constructor(storedVersion: number, supportedVersion: number, cause: unknown) {
    super(`migration from schema version ${storedVersion} to ${supportedVersion} failed and was rolled back`, {
      cause,
    });
    this.name = 'MigrationError';
  }
}

/** Configures `connection` and applies pending migrations. The app, tests and scripts all use this routine. */
export async function initializeDatabase(
  connection: SqliteConnection,
  migrationSet: MigrationSet = bundledMigrations,
): Promise<Database> {
  // drizzle's signature asks for the whole SQLiteDatabase, but its driver calls only prepareSync.
  const database = drizzle(createStatementCache(connection) as unknown as SQLiteDatabase, { casing: 'snake_case' });
  const storedVersion = getSchemaVersion(database);
  const supportedVersion = migrationSet.journal.entries.length;
  if (storedVersion > supportedVersion) throw new NewerSchemaError(storedVersion, supportedVersion);

  connection.execSync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MILLISECONDS}; PRAGMA journal_mode = WAL;`);
  if (storedVersion < supportedVersion) {
    // With foreign keys on, a table rebuild would cascade-delete every child row.
    connection.execSync('PRAGMA foreign_keys = OFF;');
    await migrate(database, appendForeignKeyAssertion(migrationSet)).catch((cause: unknown) => {
      throw new MigrationError(storedVersion, supportedVersion, cause);
    });
  }
  connection.execSync('PRAGMA foreign_keys = ON;');
  return database;
}

/** The schema version is the number of applied migrations. */
function getSchemaVersion(database: Database): number {
  const migrationTables = database.all(sql`SELECT 1 FROM sqlite_master WHERE name = '__drizzle_migrations'`);
  return migrationTables.length === 0 ? 0 : database.all(sql`SELECT 1 FROM __drizzle_migrations`).length;
}

function appendForeignKeyAssertion({ journal, migrations }: MigrationSet): MigrationSet {
  const entries = Object.entries(migrations).map(([name, source]) => [
    name,
    [source, ...FOREIGN_KEY_ASSERTION].join('--> statement-breakpoint\n'),
  ]);
  return { journal, migrations: Object.fromEntries(entries) };
}

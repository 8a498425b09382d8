import type { SQLiteBindValue } from 'expo-sqlite';

/** The part of expo-sqlite's `SQLiteExecuteSyncResult` that drizzle reads. */
export type SqliteResult = {
  changes: number;
  lastInsertRowId: number;
  getAllSync(): unknown[];
  getFirstSync(): unknown;
};

export type SqliteStatement = {
  executeSync(parameters: SQLiteBindValue[]): SqliteResult;
  executeForRawResultSync(parameters: SQLiteBindValue[]): SqliteResult;
  finalizeSync(): void;
};

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export type SqliteConnection = {
  execSync(source: string): void;
  prepareSync(source: string): SqliteStatement;
  closeSync(): void;
};

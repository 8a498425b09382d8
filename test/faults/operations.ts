import type { SqliteConnection } from '../../src/database/connection';
import { initializeDatabase } from '../../src/database/initializeDatabase';
import { upsertPlans } from '../../src/database/plans';
import { createBackupText, restoreBackupFile } from '../backup/backupFiles';
import { SAMPLE_NOW } from '../backup/insertSampleRecords';
import { buildPlan } from '../builders';
import { buildLargeCalendar } from '../calendars';
import { importCalendar } from '../importCalendar';
import { createTestDatabase } from '../sqlite/createTestDatabase';
import { TABLE_REBUILD_MIGRATIONS } from './testMigrations';

/** The long writes that the process-kill tests interrupt. */
export const OPERATIONS = {
  async import(connection: SqliteConnection) {
    importCalendar(await initializeDatabase(connection), buildLargeCalendar(500), { today: '2025-05-12' });
  },
  async restore(connection: SqliteConnection) {
    const sourceDatabase = await createTestDatabase();
    upsertPlans(
      sourceDatabase,
      Array.from({ length: 500 }, () => buildPlan()),
    );
    restoreBackupFile(await initializeDatabase(connection), createBackupText(sourceDatabase, SAMPLE_NOW));
  },
  async migration(connection: SqliteConnection) {
    await initializeDatabase(connection, TABLE_REBUILD_MIGRATIONS);
  },
};

export type OperationName = keyof typeof OPERATIONS;

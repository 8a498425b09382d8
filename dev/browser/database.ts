import type { SqliteConnection } from '../../src/database/connection';
import { initializeDatabase } from '../../src/database/initializeDatabase';
import { openDeviceDatabase } from '../../src/device/database';
import type { Instant } from '../../src/domain/times';
import { openSampleDatabase } from '../openSampleDatabase';
import { EXECUTE_SQL_EVENT } from './events';
import type { PreviewOptions } from './previewOptions';

const OPEN_ERROR_MESSAGES: Partial<Record<string, string>> = {
  open: 'The database was not opened, because the query parameter fail is "open"',
  damaged: 'database disk image is malformed',
};

/** Each statement damages the database, so it runs only on a sample. */
const SAMPLE_FAULT_STATEMENTS: Partial<Record<string, string>> = {
  newer: "INSERT INTO __drizzle_migrations (hash) VALUES ('')",
  migration: 'DELETE FROM __drizzle_migrations',
  render: 'DELETE FROM period_times',
};

export async function openPreviewDatabase(
  { sample, fail = '' }: PreviewOptions,
  now: Instant,
): Promise<SqliteConnection> {
  const errorMessage = OPEN_ERROR_MESSAGES[fail];
  if (errorMessage !== undefined) throw new Error(errorMessage);

  const connection = await (sample === undefined ? openDeviceDatabase() : openSampleDatabase(sample, now));
  const faultStatement = SAMPLE_FAULT_STATEMENTS[fail];
  if (sample !== undefined && faultStatement !== undefined) connection.execSync(faultStatement);
  if (fail === 'write') {
    await initializeDatabase(connection);
    connection.execSync('PRAGMA query_only = ON');
  }
  document.addEventListener(EXECUTE_SQL_EVENT, (event) => connection.execSync((event as CustomEvent<string>).detail));
  return connection;
}

import type { SqliteConnection } from '../../src/database/connection';
import { initializeDatabase } from '../../src/database/initializeDatabase';
import { openDeviceDatabase } from '../../src/device/database';
import type { Instant } from '../../src/domain/times';
import { openSampleDatabase } from '../openSampleDatabase';
import type { PreviewOptions } from './previewOptions';

export async function openPreviewDatabase({ sample, fail }: PreviewOptions, now: Instant): Promise<SqliteConnection> {
  if (fail === 'open') {
    throw new Error('The database was not opened, because the query parameter fail is "open"');
  }
  const connection = await (sample === undefined ? openDeviceDatabase() : openSampleDatabase(sample, now));
  if (fail === 'write') {
    await initializeDatabase(connection);
    connection.execSync('PRAGMA query_only = ON');
  }
  return connection;
}

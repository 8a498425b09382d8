import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from '../src/database/connection';
import { initializeDatabase } from '../src/database/initializeDatabase';
import type { Instant } from '../src/domain/times';
import { loadSampleData } from './sample-data/loadSampleData';

/** Opens an in-memory database, so that a sample never replaces stored data. */
export async function openSampleDatabase(sampleName: string, now: Instant): Promise<SqliteConnection> {
  const connection = await openDatabaseAsync(':memory:', { useNewConnection: true });
  loadSampleData(await initializeDatabase(connection), sampleName, now);
  return connection;
}

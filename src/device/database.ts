import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from '../database/connection';

export const DATABASE_FILE_NAME = 'timetable.db';

export function openDeviceDatabase(): Promise<SqliteConnection> {
  return openDatabaseAsync(DATABASE_FILE_NAME);
}

import { openDatabaseAsync } from 'expo-sqlite';
import { openDeviceDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test("opens timetable.db in expo-sqlite's default directory", async () => {
  await openDeviceDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('timetable.db');
});

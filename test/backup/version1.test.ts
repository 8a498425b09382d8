/** The files in fixtures/version1 are what version 1 of the app wrote. Every later version must open them unchanged. */
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { countRecords } from '../../src/database/backup';
import { initializeDatabase } from '../../src/database/initializeDatabase';
import { findActiveTimetable } from '../../src/database/timetables';
import { listSessions } from '../../src/domain/sessions';
import { createTemporaryPath } from '../sqlite/createTemporaryPath';
import { createTestDatabase } from '../sqlite/createTestDatabase';
import { dumpTables } from '../sqlite/dumpTables';
import { openSqliteConnection } from '../sqlite/openSqliteConnection';
import { restoreBackupFile } from './backupFiles';

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/version1');

function openDatabaseFixture() {
  const filePath = createTemporaryPath();
  copyFileSync(join(FIXTURE_DIRECTORY, 'timetable.db'), filePath);
  return initializeDatabase(openSqliteConnection(filePath));
}

async function restoreBackupFixture() {
  const database = await createTestDatabase();
  restoreBackupFile(database, readFileSync(join(FIXTURE_DIRECTORY, 'backup.json')));
  return database;
}

describe.each([
  ['database', openDatabaseFixture],
  ['backup', restoreBackupFixture],
])('the version 1 %s', (_name, openFixture) => {
  test('keeps its records', async () => {
    expect(countRecords(await openFixture())).toEqual({
      timetables: 2,
      courses: 2,
      assignments: 2,
      plans: 2,
      attendanceRecords: 2,
    });
  });

  test('yields its sessions', async () => {
    const timetable = findActiveTimetable(await openFixture())!;

    expect(listSessions(timetable, { from: '2025-05-19', to: '2025-05-27' })).toMatchObject([
      { date: '2025-05-19', startTime: '10:40', room: 'B201', isCancelled: true },
      { date: '2025-05-21', startTime: '13:00', room: 'Lab 2', isCancelled: false },
      { date: '2025-05-27', startTime: '16:00', room: 'Hall 1', isCancelled: false },
    ]);
  });
});

test('the version 1 database and backup lead to the same rows', async () => {
  expect(dumpTables(await restoreBackupFixture())).toEqual(dumpTables(await openDatabaseFixture()));
});

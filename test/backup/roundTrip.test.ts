import { loadBackup } from '../../src/database/backup';
import { deleteAllData } from '../../src/database/deleteAllData';
import { createId } from '../../src/database/createId';
import { updatePreferences } from '../../src/database/preferences';
import { findActiveTimetable } from '../../src/database/timetables';
import type { Backup } from '../../src/domain/backup/backup';
import { readBackup } from '../../src/domain/backup/readBackup';
import { writeBackup } from '../../src/domain/backup/writeBackup';
import { addDays } from '../../src/domain/dates';
import { SAMPLE_CALENDAR } from '../calendars';
import { runRandomCommands } from '../faults/randomCommands';
import { importCalendar } from '../importCalendar';
import { SeededRandom } from '../SeededRandom';
import { createTestDatabase } from '../sqlite/createTestDatabase';
import { dumpTables } from '../sqlite/dumpTables';
import { createBackupText, restoreBackupFile } from './backupFiles';
import { insertSampleRecords, SAMPLE_NOW } from './insertSampleRecords';

const SEEDS = Array.from({ length: 20 }, (_, index) => 101 + index * 997);

async function createSampleDatabase() {
  const database = await createTestDatabase();
  insertSampleRecords(database);
  return database;
}

test.each(SEEDS)('backup, delete all and restore reproduces every row (seed %i)', async (seed) => {
  const database = await createSampleDatabase();
  runRandomCommands(database, SAMPLE_NOW, new SeededRandom(seed), 60);
  updatePreferences(database, { lastBackupAt: SAMPLE_NOW });
  const rowsBefore = dumpTables(database);
  const text = createBackupText(database, SAMPLE_NOW);

  deleteAllData(database);
  restoreBackupFile(database, text);

  expect(dumpTables(database)).toEqual(rowsBefore);
});

test('a restore keeps the order of courses and slots', async () => {
  const source = await createSampleDatabase();
  importCalendar(source, SAMPLE_CALENDAR, { today: '2025-05-12' });
  const database = await createTestDatabase();

  restoreBackupFile(database, createBackupText(source, SAMPLE_NOW));

  expect(findActiveTimetable(database)).toEqual(findActiveTimetable(source));
});

test('restoring the backup of an empty app removes every record', async () => {
  const emptyDatabase = await createTestDatabase();
  updatePreferences(emptyDatabase, { lastBackupAt: SAMPLE_NOW });
  const database = await createSampleDatabase();

  restoreBackupFile(database, createBackupText(emptyDatabase, SAMPLE_NOW));

  expect(dumpTables(database)).toEqual(dumpTables(emptyDatabase));
});

describe('the size limit', () => {
  /** 20,000 assignments, 15,000 plans and 30,000 attendance records. Every fourth assignment and plan has `memo`. */
  async function buildTenDegrees(memo: string): Promise<Backup> {
    const backup = loadBackup(await createSampleDatabase(), SAMPLE_NOW);
    const { assignments, plans, attendanceRecords } = backup.tables;
    const copyRow = <Row>(row: Row, length: number) =>
      Array.from({ length }, (_, index) => ({
        ...row,
        id: createId(),
        seriesId: index % 2 === 0 ? createId() : null,
        memo: index % 4 === 0 ? memo : null,
      }));
    const tables = {
      ...backup.tables,
      assignments: copyRow(assignments[0]!, 20_000),
      plans: copyRow(plans[0]!, 15_000),
      attendanceRecords: Array.from({ length: 30_000 }, (_, index) => ({
        ...attendanceRecords[0]!,
        scheduledDate: addDays('2000-01-01', index),
      })),
    };
    return { ...backup, tables };
  }

  test('ten times the data of a degree can be written and read', async () => {
    const result = writeBackup(await buildTenDegrees('m'.repeat(300)));

    expect(result.kind === 'written' && readBackup(new TextEncoder().encode(result.text)).kind).toBe('read');
  });

  test('data over the limit in bytes, though not in characters, is not written', async () => {
    expect(writeBackup(await buildTenDegrees('授'.repeat(300))).kind).toBe('tooLarge');
  });
});

test('data that a restore would refuse is not written', async () => {
  const backup = loadBackup(await createSampleDatabase(), SAMPLE_NOW);

  const result = writeBackup({ ...backup, tables: { ...backup.tables, periodTimes: [] } });

  expect(result).toMatchObject({ kind: 'invalidData', problem: { kind: 'invalidPeriods' } });
});

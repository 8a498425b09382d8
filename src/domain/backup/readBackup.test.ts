import { createBackupText } from '../../../test/backup/backupFiles';
import { insertSampleRecords, SAMPLE_NOW } from '../../../test/backup/insertSampleRecords';
import { SAMPLE_CALENDAR } from '../../../test/calendars';
import { createTestDatabase } from '../../../test/sqlite/createTestDatabase';
import { MAX_FILE_BYTES } from '../limits';
import type { BackupProblem, TableName } from './backup';
import { readBackup } from './readBackup';

let sampleText: string;

beforeAll(async () => {
  const database = await createTestDatabase();
  insertSampleRecords(database);
  sampleText = createBackupText(database, SAMPLE_NOW);
});

function readText(text: string) {
  return readBackup(new TextEncoder().encode(text));
}

function readChangedDocument(changes: object) {
  return readText(JSON.stringify({ ...JSON.parse(sampleText), ...changes }));
}

function readChangedRow(tableName: TableName, rowIndex: number, changes: Record<string, unknown>) {
  const { tables } = JSON.parse(sampleText);
  const { columns, rows } = tables[tableName];
  for (const [columnName, value] of Object.entries(changes)) rows[rowIndex][columns.indexOf(columnName)] = value;
  return readChangedDocument({ tables });
}

function buildRefusal(cause: string) {
  return { kind: 'refused', refusal: { cause } };
}

describe('the same backup is read from a file', () => {
  const formatText = (text: string) => JSON.stringify(JSON.parse(text), null, 2);

  test.each([
    ['with a BOM', (text: string) => `\uFEFF${text}`],
    ['that is pretty-printed', formatText],
    ['with CRLF and blank lines', (text: string) => `\r\n${formatText(text).replace(/\n/g, '\r\n\r\n')}\r\n`],
  ])('%s', (_description, rewrite) => {
    expect(readText(rewrite(sampleText))).toEqual({ ...readText(sampleText), kind: 'read' });
  });
});

describe('a refusal names the cause', () => {
  test.each([
    ['emptyFile', ''],
    ['emptyFile', '\uFEFF \r\n'],
    ['webPage', '\n<!DOCTYPE html><title>Sign in</title>'],
    ['calendarFile', SAMPLE_CALENDAR],
    ['notBackup', '{"name":"another app","version":1}'],
    ['notBackup', 'null'],
    ['notBackup', 'Monday,Statistics,B201'],
  ])('%s (case %#)', (cause, text) => {
    expect(readText(text)).toEqual(buildRefusal(cause));
  });

  test('truncatedFile, at every byte offset', () => {
    const bytes = new TextEncoder().encode(sampleText);

    for (let length = 1; length < bytes.length; length += 1) {
      expect(readBackup(bytes.subarray(0, length))).toEqual(buildRefusal('truncatedFile'));
    }
  });

  test.each(['utf16le', 'latin1'] as const)('notUtf8, for %s', (encoding) => {
    expect(readBackup(Buffer.from(sampleText, encoding))).toEqual(buildRefusal('notUtf8'));
  });

  test('newerVersion, whatever else the file holds', () => {
    expect(readChangedDocument({ version: 2, tables: null })).toEqual(buildRefusal('newerVersion'));
  });

  test('damagedFile, when a table is missing', () => {
    expect(readChangedDocument({ tables: {} })).toEqual(buildRefusal('damagedFile'));
  });

  test('fileTooLarge, one byte over the limit', () => {
    expect(readBackup(new Uint8Array(MAX_FILE_BYTES + 1))).toEqual(buildRefusal('fileTooLarge'));
  });
});

test('a backup of exactly the size limit is read', () => {
  const padding = ' '.repeat(MAX_FILE_BYTES - Buffer.byteLength(sampleText));

  expect(readText(sampleText + padding).kind).toBe('read');
});

describe('invalid data is refused with its table and row', () => {
  test.each<[string, TableName, number, Record<string, unknown>, BackupProblem['kind']]>([
    ['a course of a missing timetable', 'courses', 0, { timetableId: 9 }, 'missingParent'],
    ['a reference that is not an index', 'assignments', 0, { courseId: 'length' }, 'missingParent'],
    ['a record without a slot', 'attendanceRecords', 0, { slotId: null }, 'invalidValue'],
    ['a duplicate id', 'plans', 1, { id: 'shift' }, 'duplicate'],
    ['two records of one session', 'attendanceRecords', 1, { slotId: 0, scheduledDate: '2025-04-07' }, 'duplicate'],
    ['a slot past the last period', 'courseSlots', 0, { periodTo: 7 }, 'invalidPeriods'],
    [
      'a slot with periods and a custom time',
      'courseSlots',
      0,
      { startTime: '09:00', endTime: '10:00' },
      'invalidValue',
    ],
    ['a slot with a weekday and a date', 'courseSlots', 0, { date: '2025-05-12' }, 'invalidValue'],
    ['an exam centuries before its term', 'courseSlots', 3, { date: '1025-07-28' }, 'invalidValue'],
    ['a session moved by centuries', 'sessionOverrides', 1, { newDate: '9025-05-27' }, 'invalidValue'],
    ['a term without an end', 'timetables', 1, { termEnd: null }, 'invalidValue'],
    ['a term of 61 weeks', 'timetables', 1, { termEnd: '2026-06-01' }, 'invalidValue'],
    ['a timetable without days', 'timetables', 0, { days: [] }, 'invalidValue'],
    ['a date that does not exist', 'holidays', 0, { startDate: '2025-02-30' }, 'invalidValue'],
    ['a substitute day that follows itself', 'substituteDays', 0, { sourceDate: '2025-05-08' }, 'invalidValue'],
    ['a deadline past the year 9999', 'assignments', 0, { deadline: 9e15 }, 'invalidValue'],
    ['a plan that ends before its start', 'plans', 0, { endAt: 0 }, 'invalidValue'],
    ['a name of 61 code points', 'courses', 0, { name: '😀'.repeat(61) }, 'invalidValue'],
  ])('%s', (_description, tableName, rowIndex, changes, kind) => {
    expect(readChangedRow(tableName, rowIndex, changes)).toMatchObject({
      refusal: { problem: { kind, tableName, rowIndex } },
    });
  });

  test.each<[string, TableName, number, Record<string, unknown>, Partial<BackupProblem>]>([
    ['two active timetables', 'timetables', 0, { isActive: true }, { kind: 'activeTimetableCount' }],
    ['no active timetable', 'timetables', 1, { isActive: false }, { kind: 'activeTimetableCount' }],
    ['a gap in the period numbers', 'periodTimes', 5, { period: 8 }, { kind: 'invalidPeriods' }],
    ['overlapping periods', 'periodTimes', 1, { startTime: '10:00' }, { kind: 'invalidPeriods' }],
    ['a week list without a term', 'timetables', 1, { termStart: null, termEnd: null }, { tableName: 'courseSlots' }],
  ])('%s', (_description, tableName, rowIndex, changes, problem) => {
    expect(readChangedRow(tableName, rowIndex, changes)).toMatchObject({ refusal: { problem } });
  });
});

describe('a state that the app can store is accepted', () => {
  test.each<[string, TableName, number, Record<string, unknown>]>([
    ['a name of 60 code points', 'courses', 0, { name: '😀'.repeat(60) }],
    ['an imported name that was read back empty', 'courses', 1, { name: '' }],
    ['a term of 60 weeks', 'timetables', 1, { termEnd: '2026-05-31' }],
    ['a slot in the last period', 'courseSlots', 0, { periodTo: 6 }],
    ['a retired slot with an empty effective range', 'courseSlots', 2, { effectiveFrom: '2025-04-19' }],
    ['a week past the end of a shortened term', 'courseSlots', 1, { weekNumbers: [1, 30] }],
    ['an imported plan that ends in the year 9999', 'plans', 1, { endDate: '9999-12-31' }],
  ])('%s', (_description, tableName, rowIndex, changes) => {
    expect(readChangedRow(tableName, rowIndex, changes).kind).toBe('read');
  });
});

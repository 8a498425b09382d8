import { buildCourse, buildOverride, buildSlot, buildTimetable } from '../../test/builders';
import { createTestDatabase } from '../../test/sqlite/createTestDatabase';
import { toInstant } from '../domain/times';
import { recordAttendance } from './attendanceCommands';
import { findActiveTimetable, insertTimetable } from './timetables';

const KEY = { slotId: 'slot', scheduledDate: '2025-05-12' };
const NOW = toInstant('2025-05-12', '08:00');

async function createDatabaseWithSlot(slot = {}, timetable = {}) {
  const database = await createTestDatabase();
  insertTimetable(
    database,
    buildTimetable({ courses: [buildCourse({ slots: [buildSlot({ id: KEY.slotId, ...slot })] })], ...timetable }),
  );
  return database;
}

const listRecords = (database) => findActiveTimetable(database).attendanceRecords;

test('a session later today takes a record', async () => {
  const database = await createDatabaseWithSlot();

  recordAttendance(database, KEY, 'absent', NOW);

  expect(listRecords(database)).toEqual([{ ...KEY, status: 'absent' }]);
});

test('a session after today takes no record', async () => {
  const database = await createDatabaseWithSlot();

  expect(recordAttendance(database, { ...KEY, scheduledDate: '2025-05-19' }, 'attended', NOW).kind).toBe(
    'notRecordable',
  );
});

test('a session moved to a date after today takes no record', async () => {
  const database = await createDatabaseWithSlot({}, { overrides: [buildOverride({ ...KEY, newDate: '2025-05-13' })] });

  expect(recordAttendance(database, KEY, 'attended', NOW).kind).toBe('notRecordable');
});

test('a date on another weekday takes no record', async () => {
  const database = await createDatabaseWithSlot();

  expect(recordAttendance(database, { ...KEY, scheduledDate: '2025-05-09' }, 'attended', NOW).kind).toBe(
    'sessionNotFound',
  );
});

test('an exam takes no record', async () => {
  const database = await createDatabaseWithSlot({
    isExam: true,
    recurrence: { kind: 'oneDate', date: KEY.scheduledDate },
  });

  expect(recordAttendance(database, KEY, 'attended', NOW).kind).toBe('notRecordable');
});

test('a second status replaces the first', async () => {
  const database = await createDatabaseWithSlot({}, { attendanceRecords: [{ ...KEY, status: 'attended' }] });

  recordAttendance(database, KEY, 'absent', NOW);

  expect(listRecords(database)).toEqual([{ ...KEY, status: 'absent' }]);
});

test('a null status deletes the record', async () => {
  const database = await createDatabaseWithSlot({}, { attendanceRecords: [{ ...KEY, status: 'attended' }] });

  recordAttendance(database, KEY, null, NOW);

  expect(listRecords(database)).toEqual([]);
});
